import { sumBy } from '../money/arithmetic.ts';
import { PAYMENT_METHODS, type PaymentMethod } from './payment.records.ts';

/** The amount that the customer hands over by each method. */
export type Tender = Partial<Record<PaymentMethod, number>>;

export interface Settlement {
  /** The payments to record: one for each method used, less the change. */
  payments: { method: PaymentMethod; amount: number }[];
  paid: number;
  change: number;
  /** What stays unpaid. */
  remainder: number;
  /** What card and transfer pay above the amount due; no change is given for it. */
  advance: number;
}

export function settleTender(amountDue: number, tender: Tender): Settlement {
  const { cash = 0, card = 0, transfer = 0 } = tender;
  const recordedCash = Math.min(cash, Math.max(amountDue - card - transfer, 0));
  const amountByMethod = { cash: recordedCash, card, transfer };
  const payments = PAYMENT_METHODS.filter((method) => amountByMethod[method] > 0).map((method) => ({
    method,
    amount: amountByMethod[method],
  }));
  const paid = sumBy(payments, (payment) => payment.amount);
  return {
    payments,
    paid,
    change: cash - recordedCash,
    remainder: Math.max(amountDue - paid, 0),
    advance: Math.max(paid - amountDue, 0),
  };
}
