import type { Instant } from '../calendar/shopDay.ts';
import { PAYMENT_METHODS } from '../payments/payment.records.ts';

export const PAY_METHODS = [...PAYMENT_METHODS, 'account', 'mixed'] as const;
export type PayMethod = (typeof PAY_METHODS)[number];

export interface Sale {
  id: string;
  /** Null until the server assigns it. */
  number: number | null;
  customerId: string | null;
  /** Gross, after the discount and before any return. */
  total: number;
  payMethod: PayMethod;
  /** What was paid at the sale; refunds do not reduce it. */
  paid: number;
  /** The gross total of the sale's returns. */
  returnedTotal: number;
  at: Instant;
  memberId: string;
}

export interface SaleReturn {
  id: string;
  saleId: string;
  /** The gross value of the returned lines, as a positive amount. */
  total: number;
  /** Null when the return was credited to the customer's account. */
  refundId: string | null;
  at: Instant;
  memberId: string;
}
