import type { AccountBalance } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import type { SaleDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import { useSaveMutations } from '../../../store/hooks';
import {
  createReturnFormSchema,
  listReturnableLines,
  toReturnDraft,
  toReturnFormValues,
  type ReturnFormValues,
} from './returnForm.model';

export function useReturnForm(
  sale: SaleDetail,
  account: AccountBalance | null,
  onSaved: () => void,
): ValidatedForm<ReturnFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: createReturnFormSchema(listReturnableLines(sale)),
    defaultValues: toReturnFormValues(sale, account),
    onSubmit: async (output) => {
      await saveMutations(toReturnDraft(sale, output));
      showToast(t('sales.return.saved'));
      onSaved();
    },
  });
}
