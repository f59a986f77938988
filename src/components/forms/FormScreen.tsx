import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../common';
import { Screen, ScreenContent, ScreenFooter, type ScreenFrameProps } from '../layout';
import { useDiscardGuard } from './useDiscardGuard';
import type { FormSubmission } from './useValidatedForm';

interface FormScreenProps extends ScreenFrameProps {
  form: FormSubmission;
  /** Overrides for the save button, which is a write action by default. */
  submitButton?: Partial<ButtonProps>;
  /** Shown at the left of the save button. */
  footerLeading?: ReactNode;
}

/** A screen of inputs with a pinned save button. Leaving with unsaved changes asks first. */
export function FormScreen({
  form,
  submitButton,
  footerLeading,
  children,
  ...frameProps
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();
  const leaveForm = useDiscardGuard(form);
  usePreventRemove(form.isDirty, ({ data }) => leaveForm(() => navigation.dispatch(data.action)));

  return (
    <Screen variant="form" {...frameProps}>
      <ScreenContent>{children}</ScreenContent>
      <ScreenFooter>
        {footerLeading}
        <Button
          label={t('common.save')}
          onPress={form.submitForm}
          isLoading={form.isSubmitting}
          isWriteAction
          isFlexible
          {...submitButton}
        />
      </ScreenFooter>
    </Screen>
  );
}
