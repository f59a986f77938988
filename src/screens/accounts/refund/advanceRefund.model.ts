import { getBalanceWithoutDeposits, PAYMENT_METHODS, type AccountBalance } from '@tezgah/domain';
import { z } from 'zod';
import { allowEmpty, noteSchema, positiveAmountSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';

const refundSchema = z.object({
  amount: positiveAmountSchema,
  method: z.enum(PAYMENT_METHODS),
  note: allowEmpty(noteSchema),
});

export type AdvanceRefundFormValues = z.input<typeof refundSchema>;

/** Leaves out the deposits of open orders: refunded here, they would still count as paid there. */
export function getRefundableAdvance(account: AccountBalance): number {
  return Math.max(-getBalanceWithoutDeposits(account), 0);
}

export function createAdvanceRefundSchema(refundableAdvance: number): typeof refundSchema {
  return refundSchema.extend({
    amount: positiveAmountSchema.refine((amount) => amount <= refundableAdvance, {
      error: () => t('accounts.refund.tooLarge', { amount: formatAmount(refundableAdvance) }),
    }),
  });
}
