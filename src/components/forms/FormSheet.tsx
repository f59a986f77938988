import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Button, type ButtonProps } from '../common';
import { Sheet, type SheetProps } from '../layout';
import { useDiscardGuard } from './useDiscardGuard';
import type { FormSubmission } from './useValidatedForm';

interface FormSheetProps extends Omit<SheetProps, 'isSwipeable' | 'footer'> {
  form: FormSubmission;
  /** Overrides for the save button, which is a write action by default. */
  submitButton?: Partial<ButtonProps>;
  /** Shown under the inputs. */
  secondaryButton?: ButtonProps;
}

/** A sheet of inputs with a save button. Closing it with unsaved changes asks first. */
export function FormSheet({
  form,
  submitButton,
  secondaryButton,
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const leaveForm = useDiscardGuard(form);
  const saveButton = (
    <Button
      label={t('common.save')}
      onPress={form.submitForm}
      isLoading={form.isSubmitting}
      isWriteAction
      {...submitButton}
    />
  );
  return (
    <Sheet
      {...sheetProps}
      isSwipeable={!form.isDirty}
      footer={saveButton}
      onClose={() => leaveForm(onClose)}
    >
      {children}
      {secondaryButton && <Button variant="secondary" {...secondaryButton} />}
    </Sheet>
  );
}
