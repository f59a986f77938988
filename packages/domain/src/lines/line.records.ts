import type { Instant } from '../calendar/shopDay.ts';
import type { LineAmounts, VatRate } from '../money/lineAmounts.ts';

export const LINE_KINDS = ['part', 'labour'] as const;
export const LINE_REF_TYPES = ['work_order', 'sale', 'sale_return'] as const;

export interface LineInput {
  id: string;
  kind: (typeof LINE_KINDS)[number];
  stockItemId?: string | null;
  description: string;
  qty: number;
  unitPrice: number;
  /** Always net. */
  unitCost: number;
  vatRate: VatRate;
  priceIncludesVat?: boolean;
}

/** A line of a work order, sale or return. A return's quantity and amounts are negative. */
export interface Line extends Required<LineInput>, LineAmounts {
  refType: (typeof LINE_REF_TYPES)[number];
  refId: string;
  /** The index of the line in its document. */
  position: number;
  /** `qty × unitCost`. */
  cost: number;
  /** The sale line that a return line refunds. */
  returnedLineId: string | null;
  /** When the line counts towards turnover; null until its work order is delivered. */
  postedAt: Instant | null;
  updatedAt: Instant;
  deleted: boolean;
}
