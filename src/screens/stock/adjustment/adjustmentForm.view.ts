import { quantitySchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatSignedUnits, formatUnits } from '../stockItem.view';
import {
  getAdjustmentDelta,
  type AdjustmentFormValues,
  type AdjustmentMode,
} from './adjustmentForm.model';

const REASONS_BY_MODE = {
  count: [],
  decrease: ['damaged', 'lost', 'shopUse', 'supplierReturn'],
  increase: ['found', 'salvaged', 'entryError'],
} as const;

export function listSuggestedReasons(mode: AdjustmentMode): string[] {
  return REASONS_BY_MODE[mode].map((reason) => t(`stock.adjustment.reasons.${reason}`));
}

/** Words what saving would do, once the typed quantity is valid. */
export function formatAdjustmentHint(
  { mode, qty: qtyText }: Pick<AdjustmentFormValues, 'mode' | 'qty'>,
  displayedQty: number,
): string | undefined {
  const { data: qty } = quantitySchema.safeParse(qtyText);
  if (qty === undefined) return undefined;
  const delta = getAdjustmentDelta({ mode, qty }, displayedQty);
  return mode === 'count'
    ? t('stock.adjustment.difference', { units: formatSignedUnits(delta) })
    : t('stock.resultingStock', { units: formatUnits(displayedQty + delta) });
}
