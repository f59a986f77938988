import { useConfirmation } from '../../components/feedback';
import type { StockDeduction, StockShortage } from '../../database/queries/stock.queries';
import { t } from '../../i18n';
import { formatQuantity } from '../../i18n/format';
import { useLazyStockShortagesQuery } from '../../store/endpoints/stock.endpoints';

function formatShortage({ name, qty, remainingQty }: StockShortage): string {
  return t('stock.negativeWarning.shortage', {
    name,
    quantity: formatQuantity(qty),
    remainingQuantity: formatQuantity(remainingQty),
  });
}

/**
 * Returns the function that resolves to whether `deductions` may be saved. It asks first if they
 * would leave an item below zero. For an edited line, the deduction is the increase of its `qty`.
 */
export function useNegativeStockWarning(): (
  deductions: readonly StockDeduction[],
) => Promise<boolean> {
  const askConfirmation = useConfirmation();
  const [listShortages] = useLazyStockShortagesQuery();
  return async (deductions) => {
    const shortages = await listShortages(deductions).unwrap();
    if (shortages.length === 0) return true;
    return askConfirmation({
      title: t('stock.negativeWarning.title'),
      message: shortages.map(formatShortage).join('\n'),
      confirmLabel: t('stock.negativeWarning.confirm'),
    });
  };
}
