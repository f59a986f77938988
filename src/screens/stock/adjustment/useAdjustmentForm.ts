import type { StockItem } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { useSaveMutations } from '../../../store/hooks';
import { useNegativeStockWarning } from '../useNegativeStockWarning';
import {
  adjustmentFormSchema,
  getAdjustmentDelta,
  type AdjustmentFormValues,
} from './adjustmentForm.model';

export function useAdjustmentForm(
  { id: stockItemId, qty: displayedQty }: StockItem,
  onSaved: () => void,
): ValidatedForm<AdjustmentFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const confirmDeductions = useNegativeStockWarning();
  return useValidatedForm({
    schema: adjustmentFormSchema,
    defaultValues: { mode: 'count', qty: '', note: '' },
    onSubmit: async ({ mode, qty, note }) => {
      if (mode === 'decrease' && !(await confirmDeductions([{ stockItemId, qty }]))) return false;

      const delta = getAdjustmentDelta({ mode, qty }, displayedQty);
      if (delta !== 0) {
        const input = { stockItemId, delta, note: note || t('stock.adjustment.modes.count') };
        await saveMutations({ name: 'adjustStock', input });
      }
      showToast(t(delta === 0 ? 'stock.adjustment.unchanged' : 'stock.adjustment.saved'));
      return onSaved();
    },
  });
}
