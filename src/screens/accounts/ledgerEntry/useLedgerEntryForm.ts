import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import { ledgerEntryFormSchema, type LedgerEntryFormValues } from './ledgerEntryForm.model';

interface LedgerEntryFormOptions {
  customerId: string;
  isOpeningBalance: boolean;
  onSaved: () => void;
}

export function useLedgerEntryForm({
  customerId,
  isOpeningBalance,
  onSaved,
}: LedgerEntryFormOptions): ValidatedForm<LedgerEntryFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: ledgerEntryFormSchema,
    defaultValues: { side: 'debit', amount: '', isOpeningBalance, note: '' },
    onSubmit: async (entry) => {
      await saveMutations({
        name: 'addLedgerEntry',
        input: { ...entry, id: createId(), customerId },
      });
      showToast(t('accounts.manualEntry.saved'));
      onSaved();
    },
  });
}
