import { multiplyByRatio } from '../money/arithmetic.ts';

export interface ProfitSummary {
  /** Net, after discounts and returns. */
  turnover: number;
  /** The cost that the sold lines were saved with. */
  cost: number;
  grossProfit: number;
  /** Excludes stock purchases, refunds and the owner's withdrawals. */
  expenses: number;
  netProfit: number;
}

export function calculateProfit({
  turnover,
  cost,
  expenses,
}: Pick<ProfitSummary, 'turnover' | 'cost' | 'expenses'>): ProfitSummary {
  const grossProfit = turnover - cost;
  return { turnover, cost, grossProfit, expenses, netProfit: grossProfit - expenses };
}

/** Returns the change in whole percent, or null when `previousValue` is not positive. */
export function getChangePercent(currentValue: number, previousValue: number): number | null {
  if (previousValue <= 0) return null;
  return multiplyByRatio(currentValue - previousValue, 100, previousValue);
}
