import {
  calculateLineAmounts,
  isLowStock,
  QUANTITY_SCALE,
  type LineAmounts,
  type StockItem,
} from '@tezgah/domain';
import type { BadgeProps } from '../../components/common';
import type { RecordCardView } from '../../components/list';
import { t } from '../../i18n';
import { formatAmount, formatQuantity, joinParts } from '../../i18n/format';

type StockLevel = Pick<StockItem, 'qty' | 'minQty'>;

/** The level bar is full at this multiple of the minimum level. */
const FULL_LEVEL_FACTOR = 4;

export function formatUnits(qty: number): string {
  const messageKey = Math.abs(qty) === QUANTITY_SCALE ? 'stock.unit' : 'stock.units';
  return t(messageKey, { quantity: formatQuantity(qty) });
}

/** `+3 adet`, or `−1 adet`. */
export function formatSignedUnits(delta: number): string {
  return `${delta > 0 ? '+' : ''}${formatUnits(delta)}`;
}

/** Returns the amounts of selling one unit. */
export function getUnitAmounts({
  sellPrice,
  vatRate,
  priceIncludesVat,
}: Pick<StockItem, 'sellPrice' | 'vatRate' | 'priceIncludesVat'>): LineAmounts {
  return calculateLineAmounts({
    qty: QUANTITY_SCALE,
    unitPrice: sellPrice,
    vatRate,
    priceIncludesVat,
  });
}

/** An item above its minimum level has no badge. */
export function getLevelBadge(level: StockLevel): BadgeProps | undefined {
  if (level.qty < 0) return { label: t('stock.levels.negative'), tone: 'danger' };
  if (level.qty === 0) return { label: t('stock.levels.out'), tone: 'danger' };
  return isLowStock(level) ? { label: t('stock.levels.low'), tone: 'warning' } : undefined;
}

export function getLevelRatio({ qty, minQty }: StockLevel): number {
  return qty / (Math.max(minQty, QUANTITY_SCALE) * FULL_LEVEL_FACTOR);
}

export function toStockItemCardView(item: StockItem): RecordCardView {
  return {
    title: item.name,
    amount: formatAmount(item.sellPrice),
    metadata: joinParts(
      item.barcode,
      item.minQty > 0 && t('stock.minimum', { quantity: formatQuantity(item.minQty) }),
    ),
    badge: getLevelBadge(item),
  };
}

/** `iPhone 13 ekran · Stokta 5 adet`. */
export function formatItemStock({ name, qty }: StockItem): string {
  return joinParts(name, t('stock.unitsInStock', { units: formatUnits(qty) }));
}
