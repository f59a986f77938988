import type { ShopDay } from '@tezgah/domain';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Undo from 'lucide-react-native/icons/undo-2';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ListRowProps } from '../../../components/list';
import type { StockMoveRow } from '../../../database/queries/stockMove.queries';
import { t } from '../../../i18n';
import {
  formatAmount,
  formatDocumentTitle,
  formatQuantity,
  formatRelativeDateTime,
  joinParts,
  truncateNote,
} from '../../../i18n/format';
import { formatSignedUnits, formatUnits } from '../stockItem.view';

const TILE_BY_KIND = {
  opening: { icon: Package, tone: 'neutral' },
  purchase: { icon: PackagePlus, tone: 'success' },
  reversal: { icon: Undo, tone: 'neutral' },
  adjust: { icon: ClipboardCheck, tone: 'info' },
  sale: { icon: ShoppingBag, tone: 'accent' },
  return: { icon: Undo, tone: 'warning' },
  work_order: { icon: Wrench, tone: 'accent' },
} satisfies Record<string, Pick<ListRowProps, 'icon' | 'tone'>>;

function getMoveKind(move: StockMoveRow): keyof typeof TILE_BY_KIND {
  if (move.reversalOfId !== null) return 'reversal';
  return move.refId === move.stockItemId ? 'opening' : move.reason;
}

/** Returns the screen of the sale or work order that caused `move`, if one did. */
export function getMoveSource({
  reason,
  refId: id,
}: StockMoveRow): { routeName: 'SaleDetail' | 'WorkOrderDetail'; id: string } | null {
  if (id === null || reason === 'adjust') return null;
  return { routeName: reason === 'work_order' ? 'WorkOrderDetail' : 'SaleDetail', id };
}

export function formatStockMoveTitle(move: StockMoveRow): string {
  const kind = getMoveKind(move);
  if (kind === 'work_order') return formatDocumentTitle(kind, move.workOrderNumber);
  if (kind === 'sale') return formatDocumentTitle(kind, move.saleNumber);
  if (kind === 'return') return formatDocumentTitle('sale_return', move.saleNumber);
  return joinParts(
    t(`stock.moves.kinds.${kind}`),
    move.reversalId !== null && t('accounts.voided'),
  );
}

export function toStockMoveRowView(move: StockMoveRow, today: ShopDay): ListRowProps {
  return {
    ...TILE_BY_KIND[getMoveKind(move)],
    title: formatStockMoveTitle(move),
    subtitle: joinParts(formatRelativeDateTime(move.at, today), truncateNote(move.note)),
    value: formatSignedUnits(move.delta),
    valueColor: move.delta > 0 ? 'success' : undefined,
    valueCaption: t('stock.moves.remaining', { quantity: formatQuantity(move.balance) }),
  };
}

/** Words what voiding `purchase` does to the item's `currentQty` and to the cash box. */
export function formatVoidOutcome({ delta, payment }: StockMoveRow, currentQty: number): string {
  const sentences = [
    t('stock.voiding.stockOutcome', { units: formatUnits(currentQty - delta) }),
    payment && t('stock.voiding.cashOutcome', { amount: formatAmount(payment.amount) }),
    t('stock.voiding.priceOutcome'),
  ];
  return sentences.filter(Boolean).join(' ');
}
