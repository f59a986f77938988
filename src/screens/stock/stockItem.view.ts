import { isLowStock, QUANTITY_SCALE, type StockItem } from '@tezgah/domain';
import type { BadgeProps } from '../../components/common';
import type { RecordCardView } from '../../components/list';
import { t } from '../../i18n';
import { formatAmount, formatQuantity, joinParts } from '../../i18n/format';

type StockLevel = Pick<StockItem, 'qty' | 'minQty'>;

/** The level bar is full at this multiple of the minimum level. */
const FULL_LEVEL_FACTOR = 4;

export function formatUnits(qty: number): string {
  return t('stock.units', { quantity: formatQuantity(qty) });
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
