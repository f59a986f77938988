import {
  getPeriodRange,
  toShopDay,
  type Customer,
  type DayRange,
  type Instant,
  type StockItem,
} from '@tezgah/domain';
import type { Dashboard } from '../../../database/queries/dashboard.queries';
import type { AccountSummary } from '../../../database/queries/ledger.queries';
import type { Report } from '../../../database/queries/report.queries';
import { t } from '../../../i18n';
import { formatAmount, formatCount, formatDayRange, joinParts } from '../../../i18n/format';
import { formatBalanceBreakdown } from '../../accounts/account.view';
import { toFigureViews } from '../../dashboard/dashboard.view';
import { formatDocumentCounts } from '../../reports/report.view';
import { formatUnits, getLevelBadge } from '../../stock/stockItem.view';
import type { CommandFields } from '../command.model';

export type ReportMetric = 'turnover' | 'gross_profit' | 'net_profit' | 'expenses' | 'top_items';
export type DashboardMetric = 'cash_balance' | 'receivables' | 'low_stock' | 'open_orders';

export interface AnswerView {
  label: string;
  /** Absent for a figure of this moment. */
  period?: string;
  value?: string;
  caption?: string;
}

const FIGURE_BY_METRIC = {
  turnover: 'turnover',
  gross_profit: 'grossProfit',
  net_profit: 'netProfit',
  expenses: 'expenses',
} as const;

/** With no spoken period, turnover covers the day of `askedAt`, and other metrics its month. */
export function getQuestionRange(
  { metric, startDate, endDate }: CommandFields<'report_query'>,
  askedAt: Instant,
): DayRange {
  if (startDate && endDate) return { startDate, endDate };
  return getPeriodRange(metric === 'turnover' ? 'day' : 'month', toShopDay(askedAt));
}

export function toReportAnswer(metric: ReportMetric, report: Report): AnswerView {
  const period = formatDayRange(report.range);
  if (metric === 'top_items') {
    const caption = report.topItems.length === 0 ? t('assistant.answer.noSales') : undefined;
    return { label: t('reports.sections.topItems'), period, caption };
  }
  const figure = FIGURE_BY_METRIC[metric];
  const salesCaption = joinParts(t('assistant.answer.excludingVat'), formatDocumentCounts(report));
  return {
    label: t(`reports.figures.${figure}`),
    period,
    value: formatAmount(report[figure]),
    caption: metric === 'expenses' ? undefined : salesCaption,
  };
}

export function toDashboardAnswer(metric: DashboardMetric, dashboard: Dashboard): AnswerView {
  const { cash, receivables, lowStock } = toFigureViews(dashboard);
  const { open, ready, overdue } = dashboard.orderCounts;
  const answerByMetric = {
    cash_balance: cash,
    receivables,
    low_stock: lowStock,
    open_orders: {
      label: t('assistant.answer.openOrders'),
      value: formatCount(open),
      caption: t('assistant.answer.orderCounts', { readyCount: ready, overdueCount: overdue }),
    },
  };
  return answerByMetric[metric];
}

export function toBalanceAnswer({ name, balance }: Customer, summary?: AccountSummary): AnswerView {
  const side = balance > 0 ? 'debt' : 'advance';
  return {
    label: name,
    value: formatAmount(Math.abs(balance)),
    caption: joinParts(
      t(`assistant.answer.${balance === 0 ? 'settled' : side}`),
      summary && formatBalanceBreakdown(summary),
    ),
  };
}

export function toStockAnswer(item: StockItem): AnswerView {
  return { label: item.name, value: formatUnits(item.qty), caption: getLevelBadge(item)?.label };
}
