import { useEffect } from 'react';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { createTrackingToken } from '../../../platform/createTrackingToken';
import { useSaveAttachments } from '../../attachments/useSaveAttachments';
import {
  intakeSchema,
  toIntakeAttachments,
  toIntakeFormValues,
  toIntakeMutations,
  type IntakeDraft,
  type IntakeFormValues,
} from './intake.model';

export function useIntakeForm(
  draft: IntakeDraft,
  onSaved: (workOrderId: string) => void,
): ValidatedForm<IntakeFormValues> {
  const saveAttachments = useSaveAttachments();
  const showToast = useToast();
  const form = useValidatedForm({
    schema: intakeSchema,
    defaultValues: toIntakeFormValues(draft),
    onSubmit: async (intake) => {
      const workOrderId = createId();
      const trackingToken = createTrackingToken();
      const drafts = toIntakeMutations(intake, { workOrderId, trackingToken }, createId);
      await saveAttachments(toIntakeAttachments(intake, workOrderId), drafts);
      showToast(t('intake.saved'));
      onSaved(workOrderId);
    },
  });

  // An input with an error takes the focus; a missing choice cannot, and may be scrolled out of view.
  const { errors, submitCount } = form.formState;
  const choiceError = errors.customer?.selection?.message ?? errors.deviceSelection?.message;
  useEffect(() => {
    if (submitCount > 0 && choiceError) showToast(choiceError, 'error');
  }, [choiceError, submitCount, showToast]);

  return form;
}
