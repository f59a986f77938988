import type { Instant } from '../calendar/shopDay.ts';

export const PAYMENT_METHODS = ['cash', 'card', 'transfer'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_KINDS = ['payment', 'refund'] as const;

export interface PaymentInput {
  id: string;
  /** Always positive. */
  amount: number;
  method: PaymentMethod;
}

/** Money that a customer handed over, or got back. */
export interface Payment extends PaymentInput {
  kind: (typeof PAYMENT_KINDS)[number];
  customerId: string | null;
  workOrderId: string | null;
  saleId: string | null;
  note: string | null;
  at: Instant;
  memberId: string;
  voidedAt: Instant | null;
}
