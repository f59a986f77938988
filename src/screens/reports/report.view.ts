import { getChangePercent } from '@tezgah/domain';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { Slice } from '../../components/charts';
import type { BadgeProps } from '../../components/common';
import type { Report } from '../../database/queries/report.queries';
import type { ExpenseTotal } from '../../database/queries/reportCash.queries';
import type {
  DocumentCounts,
  StatusCount,
  TechnicianTotal,
} from '../../database/queries/reportDocuments.queries';
import type { TopItem } from '../../database/queries/reportTurnover.queries';
import { t } from '../../i18n';
import {
  formatAmount,
  formatCashCategory,
  formatCount,
  formatDayRange,
  formatPercent,
} from '../../i18n/format';
import type { ColorName } from '../../theme/tokens';
import { formatUnits } from '../stock/stockItem.view';
import { TONE_BY_STATUS } from '../workOrders/workOrder.view';

/** The colours of the largest expense categories; any further ones are neutral. */
const CATEGORY_COLORS: ColorName[] = ['primary', 'info', 'success', 'purple', 'danger'];

export interface ComparisonView {
  caption: string;
  /** Null when the previous value gives no percentage. */
  badge: BadgeProps | null;
}

export interface RankingRow {
  name: string;
  caption: string;
  /** Sets the length of the row's bar. */
  value: number;
  valueText: string;
}

export function formatDocumentCounts({ deliveryCount, saleCount }: DocumentCounts): string {
  return `${t('reports.deliveryCount', { deliveryCount })}, ${t('reports.saleCount', { saleCount })}`;
}

function getChangeBadge(percent: number): BadgeProps {
  const magnitude = formatPercent(Math.abs(percent));
  if (percent > 0) return { label: `+${magnitude}`, tone: 'success', icon: TrendingUp };
  if (percent < 0) return { label: `−${magnitude}`, tone: 'danger', icon: TrendingDown };
  return { label: magnitude, tone: 'neutral' };
}

export function toComparisonView(
  report: Report,
  figure: 'turnover' | 'netProfit',
): ComparisonView | null {
  const { comparison } = report;
  if (!comparison) return null;
  const percent = getChangePercent(report[figure], comparison[figure]);
  return {
    caption: t('reports.previousValue', {
      range: formatDayRange(comparison.range),
      amount: formatAmount(comparison[figure]),
    }),
    badge: percent === null ? null : getChangeBadge(percent),
  };
}

export function toTopItemRow({ name, qty, turnover }: TopItem): RankingRow {
  return { name, caption: formatUnits(qty), value: turnover, valueText: formatAmount(turnover) };
}

export function toTechnicianRow({ name, orderCount, turnover }: TechnicianTotal): RankingRow {
  return {
    name: name ?? t('reports.unassigned'),
    caption: formatAmount(turnover),
    value: orderCount,
    valueText: t('reports.deliveryCount', { deliveryCount: orderCount }),
  };
}

export function toExpenseSlice({ category, amount }: ExpenseTotal, index: number): Slice {
  return {
    label: formatCashCategory(category),
    value: amount,
    valueText: formatAmount(amount),
    color: CATEGORY_COLORS[index] ?? 'neutral',
  };
}

export function toStatusSlice({ status, orderCount }: StatusCount): Slice {
  return {
    label: t(`workOrders.statuses.${status}`),
    value: orderCount,
    valueText: formatCount(orderCount),
    // Ready and delivered share a tone, and would merge into one slice.
    color: status === 'delivered' ? 'primary' : TONE_BY_STATUS[status],
  };
}
