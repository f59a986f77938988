import type { MutationDraft } from '@tezgah/domain';
import { useAction, useConfirmation, useToast } from '../components/feedback';
import { useSaveMutations } from '../store/hooks';

interface ConfirmedSave {
  title: string;
  message: string;
  /** Names the outcome, such as "Delete customer". */
  confirmLabel: string;
  draft: MutationDraft;
  successMessage: string;
  onSaved?: () => void;
}

/** Returns the function that asks once before a destructive change, then saves it. */
export function useConfirmedSave(): (save: ConfirmedSave) => void {
  const askConfirmation = useConfirmation();
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const [confirmAndSave] = useAction(
    async ({ draft, successMessage, onSaved, ...question }: ConfirmedSave) => {
      if (!(await askConfirmation({ ...question, isDestructive: true }))) return;
      await saveMutations(draft);
      showToast(successMessage);
      onSaved?.();
    },
  );
  return confirmAndSave;
}
