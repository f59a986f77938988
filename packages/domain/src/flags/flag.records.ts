import type { Instant } from '../calendar/shopDay.ts';

export const FLAG_KINDS = [
  'payment_on_closed_order',
  'payment_without_order',
  'excess_refund',
  'total_changed',
  'paid_changed',
  'customer_restored',
  'excess_return',
  'negative_stock',
  'duplicate_barcode',
] as const;
export type FlagKind = (typeof FLAG_KINDS)[number];

export const FLAG_REF_TYPES = ['work_order', 'customer', 'sale', 'stock_item'] as const;

/** Tells the owner that a change was accepted although it was based on stale data. */
export interface Flag {
  id: string;
  kind: FlagKind;
  refType: (typeof FLAG_REF_TYPES)[number];
  refId: string;
  at: Instant;
  resolvedAt: Instant | null;
}
