import type { MutationDraft } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { t } from '../../../i18n';
import { useSaveMutations } from '../../../store/hooks';

export function useSaveSetting(onSaved: () => void): (draft: MutationDraft) => Promise<void> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return async (draft) => {
    await saveMutations(draft);
    showToast(t('common.saved'));
    onSaved();
  };
}
