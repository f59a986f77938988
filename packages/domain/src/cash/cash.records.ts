import type { Instant } from '../calendar/shopDay.ts';
import type { Entry } from '../mutations/entries.ts';
import type { PaymentMethod } from '../payments/payment.records.ts';

/** The kinds of movement that a user enters. Only `expense` reduces net profit. */
export const CASH_ENTRY_KINDS = ['expense', 'purchase', 'withdrawal', 'income', 'capital'] as const;
export type CashEntryKind = (typeof CASH_ENTRY_KINDS)[number];

export const CASH_MOVE_KINDS = [
  ...CASH_ENTRY_KINDS,
  'payment',
  'refund',
  'count_difference',
] as const;
export type CashMoveKind = (typeof CASH_MOVE_KINDS)[number];

export const CASH_DIRECTIONS = ['in', 'out'] as const;
export type CashDirection = (typeof CASH_DIRECTIONS)[number];

export const DIRECTION_BY_CASH_ENTRY_KIND: Record<CashEntryKind, CashDirection> = {
  expense: 'out',
  purchase: 'out',
  withdrawal: 'out',
  income: 'in',
  capital: 'in',
};

/** The categories of a new business. Their names are keys that the app translates. */
export const DEFAULT_CASH_CATEGORIES = [
  { name: 'meals', kind: 'expense' },
  { name: 'rent', kind: 'expense' },
  { name: 'utilities', kind: 'expense' },
  { name: 'wages', kind: 'expense' },
  { name: 'transport', kind: 'expense' },
  { name: 'supplies', kind: 'expense' },
  { name: 'taxes', kind: 'expense' },
  { name: 'other_expense', kind: 'expense' },
  { name: 'stock_purchase', kind: 'purchase' },
  { name: 'owner_withdrawal', kind: 'withdrawal' },
  { name: 'other_income', kind: 'income' },
  { name: 'owner_deposit', kind: 'capital' },
] as const;

/** A default category, or one that a handler assigns. */
export type BuiltInCashCategory =
  | (typeof DEFAULT_CASH_CATEGORIES)[number]['name']
  | 'sale'
  | 'work_order'
  | 'collection'
  | 'refund'
  | 'count_difference';

export interface CashCategory {
  id: string;
  name: string;
  kind: CashEntryKind;
  deleted: boolean;
}

export const CASH_REF_TYPES = ['payment', 'purchase', 'day_close'] as const;

/** A reversal keeps the `kind` and `category` of the move that it voids. */
export interface CashMove extends Entry {
  /** Always positive; `direction` gives the sign. */
  amount: number;
  direction: CashDirection;
  method: PaymentMethod;
  kind: CashMoveKind;
  /** A `BuiltInCashCategory`, or the name of one of the shop's own categories. */
  category: string;
  /** Null for an entry that a user added in the cash box. */
  refType: (typeof CASH_REF_TYPES)[number] | null;
  refId: string | null;
}

/** The sum of all cash moves by method. Its id is the business's. */
export interface CashBox extends Record<PaymentMethod, number> {
  id: string;
  /** The part of `cash` that day closes have posted. */
  countAdjustment: number;
  /** The time of the latest day close. */
  countedAt: Instant | null;
}

export interface DayClose {
  id: string;
  /** The cash balance at the time of the count, with earlier moves that have arrived since. */
  expectedCash: number;
  countedCash: number;
  note: string | null;
  at: Instant;
  memberId: string;
}
