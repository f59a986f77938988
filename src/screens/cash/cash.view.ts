import { getSignedAmount, toShopDay, type ShopDay } from '@tezgah/domain';
import Undo from 'lucide-react-native/icons/undo-2';
import type { BadgeProps, SectionTitleProps } from '../../components/common';
import type { ListRowProps } from '../../components/list';
import type { CashMoveRow } from '../../database/queries/cashMoveList.queries';
import { t } from '../../i18n';
import {
  formatAmount,
  formatCashCategory,
  formatDocumentNumber,
  formatRelativeDay,
  formatSignedAmount,
  formatTime,
  joinParts,
  truncateNote,
} from '../../i18n/format';
import { toVoidedRowView } from '../entries/entry.view';
import { getCashCategoryIcon } from './categories/cashCategory.view';

export function getTodayChangeBadge(change: number): BadgeProps {
  const label = t('cash.todayChange', { amount: formatSignedAmount(change) });
  if (change === 0) return { label, tone: 'neutral' };
  return { label, tone: change > 0 ? 'success' : 'danger' };
}

/** `Yemek`, `Satış #312`, `Kapora #1048` or `İptal: Yemek`. */
export function formatCashMoveTitle(move: CashMoveRow): string {
  const name = move.isDeposit ? t('accounts.entries.deposit') : formatCashCategory(move.category);
  const title =
    move.documentNumber === null ? name : `${name} ${formatDocumentNumber(move.documentNumber)}`;
  return move.reversalOfId ? t('accounts.entries.reversal', { title }) : title;
}

export function toCashMoveRowView(move: CashMoveRow): ListRowProps {
  const tone = move.direction === 'in' ? 'success' : 'danger';
  const row: ListRowProps = {
    icon: move.reversalOfId ? Undo : getCashCategoryIcon(move.category),
    tone: move.reversalOfId ? 'neutral' : tone,
    title: formatCashMoveTitle(move),
    subtitle: joinParts(
      formatTime(move.at),
      t(`common.payMethods.${move.method}`),
      move.customerName ?? move.stockItem?.name ?? truncateNote(move.note),
    ),
    value: formatSignedAmount(getSignedAmount(move)),
    valueColor: tone,
    valueCaption: formatAmount(move.balance),
  };
  return move.isVoided ? toVoidedRowView(row) : row;
}

export function getCashMoveSection(move: CashMoveRow, today: ShopDay): SectionTitleProps {
  return {
    title: formatRelativeDay(toShopDay(move.at), today),
    detail: formatSignedAmount(move.dayChange),
  };
}
