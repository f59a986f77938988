import {
  calculateProfit,
  getComparisonRange,
  sumBy,
  type DayRange,
  type ProfitSummary,
  type ShopDay,
} from '@tezgah/domain';
import type { Executor } from '../database';
import {
  listCollectionTotals,
  listExpenseTotals,
  sumOtherIncome,
  type CollectionTotal,
  type ExpenseTotal,
} from './reportCash.queries';
import {
  countDocuments,
  listStatusCounts,
  listTechnicianTotals,
  type DocumentCounts,
  type StatusCount,
  type TechnicianTotal,
} from './reportDocuments.queries';
import {
  getTurnoverSeries,
  listTopItems,
  listVatTotals,
  sumPostedLines,
  type TopItem,
  type TurnoverSeries,
  type VatTotal,
} from './reportTurnover.queries';

export interface PeriodProfit extends ProfitSummary {
  range: DayRange;
  expenseTotals: ExpenseTotal[];
}

export interface Report extends PeriodProfit, DocumentCounts {
  /** The comparable previous period; null for a range that has not started. */
  comparison: PeriodProfit | null;
  series: TurnoverSeries;
  otherIncome: number;
  collections: number;
  collectionTotals: CollectionTotal[];
  vat: number;
  vatTotals: VatTotal[];
  topItems: TopItem[];
  technicianTotals: TechnicianTotal[];
  statusCounts: StatusCount[];
}

async function getPeriodProfit(executor: Executor, range: DayRange): Promise<PeriodProfit> {
  const lineTotals = await sumPostedLines(executor, range);
  const expenseTotals = await listExpenseTotals(executor, range);
  const expenses = sumBy(expenseTotals, (total) => total.amount);
  return { range, expenseTotals, ...calculateProfit({ ...lineTotals, expenses }) };
}

export async function getReport(
  executor: Executor,
  { range, today }: { range: DayRange; today: ShopDay },
): Promise<Report> {
  const comparisonRange = getComparisonRange(range, today);
  const collectionTotals = await listCollectionTotals(executor, range);
  const vatTotals = await listVatTotals(executor, range);
  return {
    ...(await getPeriodProfit(executor, range)),
    ...(await countDocuments(executor, range)),
    comparison: comparisonRange && (await getPeriodProfit(executor, comparisonRange)),
    series: await getTurnoverSeries(executor, range),
    otherIncome: await sumOtherIncome(executor, range),
    collections: sumBy(collectionTotals, (total) => total.amount),
    collectionTotals,
    vat: sumBy(vatTotals, (total) => total.vat),
    vatTotals,
    topItems: await listTopItems(executor, range),
    technicianTotals: await listTechnicianTotals(executor, range),
    statusCounts: await listStatusCounts(executor, range),
  };
}
