import type { Entry } from '../mutations/entries.ts';

export const LEDGER_REF_TYPES = ['sale', 'work_order', 'payment', 'manual'] as const;

/** A movement of a customer's account. A return is a negative entry that refers to its sale. */
export interface LedgerEntry extends Entry {
  customerId: string;
  /** Positive for debt, negative for a payment. */
  amount: number;
  refType: (typeof LEDGER_REF_TYPES)[number];
  refId: string | null;
  isOpeningBalance: boolean;
}
