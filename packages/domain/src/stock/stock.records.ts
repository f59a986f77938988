import type { Instant } from '../calendar/shopDay.ts';
import type { VatRate } from '../money/lineAmounts.ts';
import type { Entry } from '../mutations/entries.ts';

export interface StockItem {
  id: string;
  name: string;
  barcode: string | null;
  /** `toBarcodeKey(barcode)`, which a scan is matched against. */
  barcodeKey: string | null;
  /** Always net. */
  buyPrice: number;
  sellPrice: number;
  /** Whether `sellPrice` is gross. */
  priceIncludesVat: boolean;
  vatRate: VatRate;
  /** The sum of the item's stock moves. */
  qty: number;
  minQty: number;
  updatedAt: Instant;
  deleted: boolean;
}

export function isLowStock(item: Pick<StockItem, 'qty' | 'minQty'>): boolean {
  return item.qty <= item.minQty;
}

export const STOCK_MOVE_REASONS = ['sale', 'work_order', 'purchase', 'adjust', 'return'] as const;

export interface StockMove extends Entry {
  stockItemId: string;
  delta: number;
  reason: (typeof STOCK_MOVE_REASONS)[number];
  /** The work order or the sale, also for a return; the item itself for its opening quantity. */
  refId: string | null;
}
