import { z } from 'zod';
import { noteSchema, quantitySchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';

export const ADJUSTMENT_MODES = ['count', 'decrease', 'increase'] as const;
export type AdjustmentMode = (typeof ADJUSTMENT_MODES)[number];

/** A count may find 0 and is its own reason; any other adjustment needs a quantity and a reason. */
export const adjustmentFormSchema = z
  .object({ mode: z.enum(ADJUSTMENT_MODES), qty: quantitySchema, note: noteSchema })
  .refine(({ mode, qty }) => mode === 'count' || qty !== 0, {
    path: ['qty'],
    error: () => t('validation.zero'),
  })
  .refine(({ mode, note }) => mode === 'count' || note !== '', {
    path: ['note'],
    error: () => t('stock.adjustment.reasonRequired'),
  });

export type AdjustmentFormValues = z.input<typeof adjustmentFormSchema>;

/** A count gives its difference from `displayedQty`, the quantity that the person saw. */
export function getAdjustmentDelta(
  { mode, qty }: { mode: AdjustmentMode; qty: number },
  displayedQty: number,
): number {
  return { count: qty - displayedQty, decrease: -qty, increase: qty }[mode];
}
