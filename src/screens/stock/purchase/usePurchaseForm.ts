import { getExpenseLimit, type StockItem } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import {
  createPurchaseFormSchema,
  toPurchaseFormValues,
  toPurchaseInput,
  type PurchaseFormValues,
} from './purchaseForm.model';

export function usePurchaseForm(
  item: StockItem,
  onSaved: () => void,
): ValidatedForm<PurchaseFormValues> {
  const { business, member } = useShop();
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: createPurchaseFormSchema(item, getExpenseLimit(member, business)),
    defaultValues: toPurchaseFormValues(item, business.pricesIncludeVat),
    onSubmit: async (purchase) => {
      const input = { ...toPurchaseInput(purchase, item), id: createId() };
      await saveMutations({ name: 'recordPurchase', input });
      showToast(t('stock.purchase.saved'));
      onSaved();
    },
  });
}
