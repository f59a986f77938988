import { t } from '../../i18n';
import { useAction, useConfirmation } from '../feedback';
import type { FormSubmission } from './useValidatedForm';

/** Returns a function that calls its `onLeave`, after asking if the form has unsaved changes. */
export function useDiscardGuard(form: FormSubmission): (onLeave: () => void) => void {
  const askConfirmation = useConfirmation();
  const [leaveForm] = useAction(async (onLeave: () => void) => {
    const canLeave =
      !form.isDirty ||
      form.isCommitted() ||
      (await askConfirmation({
        title: t('common.discard.title'),
        message: t('common.discard.message'),
        confirmLabel: t('common.discard.confirm'),
        cancelLabel: t('common.discard.cancel'),
        isDestructive: true,
      }));
    if (canLeave) onLeave();
  });
  return leaveForm;
}
