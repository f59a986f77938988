import type { StockItem } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { usePlatform } from '../../../platform/adapters';
import { createId } from '../../../platform/createId';
import { useLazyStockItemByBarcodeQuery } from '../../../store/endpoints/stock.endpoints';
import { useSaveMutations } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import {
  stockItemFormSchema,
  toStockItemFormValues,
  type StockItemFormValues,
} from './stockItemForm.model';

export interface StockItemFormOptions {
  /** The item to edit or, with no `id`, the initial values of a new one. */
  draft: Partial<StockItem>;
  onSaved: (stockItemId: string) => void;
}

export function useStockItemForm({
  draft,
  onSaved,
}: StockItemFormOptions): ValidatedForm<StockItemFormValues> {
  const { business } = useShop();
  const { playHaptic } = usePlatform();
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const [findItemByBarcode] = useLazyStockItemByBarcodeQuery();

  const form: ValidatedForm<StockItemFormValues> = useValidatedForm({
    schema: stockItemFormSchema,
    defaultValues: toStockItemFormValues(draft, business.pricesIncludeVat),
    onSubmit: async ({ qty, ...details }) => {
      const id = draft.id ?? createId();
      const itemWithBarcode = details.barcode
        ? await findItemByBarcode(details.barcode).unwrap()
        : null;
      if (itemWithBarcode && itemWithBarcode.id !== id) return refuseBarcode(itemWithBarcode);

      await saveMutations(
        draft.id
          ? { name: 'updateStockItem', input: { ...details, id } }
          : { name: 'createStockItem', input: { ...details, id, qty } },
      );
      showToast(t('stock.form.saved'));
      return onSaved(id);
    },
  });

  function refuseBarcode({ name }: StockItem): false {
    const message = t('stock.form.duplicateBarcode', { name });
    playHaptic('error');
    form.setError('barcode', { message }, { shouldFocus: true });
    return false;
  }

  return form;
}
