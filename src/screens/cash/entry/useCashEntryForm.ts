import { DIRECTION_BY_CASH_ENTRY_KIND, type CashCategory } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import {
  createCashEntrySchema,
  toCashEntryFormValues,
  type CashEntryDraft,
  type CashEntryFormValues,
} from './cashEntryForm.model';

interface CashEntryFormOptions {
  draft: CashEntryDraft;
  categories: CashCategory[];
  expenseLimit: number | null;
  onSaved: () => void;
}

export function useCashEntryForm({
  draft,
  categories,
  expenseLimit,
  onSaved,
}: CashEntryFormOptions): ValidatedForm<CashEntryFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: createCashEntrySchema(categories, expenseLimit),
    defaultValues: toCashEntryFormValues(draft, categories),
    onSubmit: async (entry) => {
      await saveMutations({ name: 'addCashEntry', input: { ...entry, id: createId() } });
      showToast(t(`cash.entry.saved.${DIRECTION_BY_CASH_ENTRY_KIND[entry.kind]}`));
      onSaved();
    },
  });
}
