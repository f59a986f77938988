import type { Line } from '../lines/line.records.ts';
import { multiplyByRatio, negateValue, sumBy } from '../money/arithmetic.ts';
import { removeVat, type LineAmounts } from '../money/lineAmounts.ts';

export interface ReturnAmounts extends LineAmounts {
  cost: number;
}

/** Returns how much of the sale line `saleLineId` the given `returnLines` have returned. */
export function getReturnedQuantity(saleLineId: string, returnLines: readonly Line[]): number {
  const matchingLines = returnLines.filter((line) => line.returnedLineId === saleLineId);
  return negateValue(sumBy(matchingLines, (line) => line.qty));
}

function prorateAmounts(saleLine: Line, qty: number): ReturnAmounts {
  const gross = multiplyByRatio(saleLine.gross, qty, saleLine.qty);
  const net = removeVat(gross, saleLine.vatRate);
  return {
    discount: multiplyByRatio(saleLine.discount, qty, saleLine.qty),
    net,
    vat: gross - net,
    gross,
    cost: multiplyByRatio(saleLine.cost, qty, saleLine.qty),
  };
}

/**
 * Returns the positive amounts of returning `qty` more of `saleLine` after `returnedQty`. They are
 * differences of cumulative shares, so partial returns add up to the sale line exactly.
 */
export function calculateReturnAmounts(
  saleLine: Line,
  returnedQty: number,
  qty: number,
): ReturnAmounts {
  const before = prorateAmounts(saleLine, returnedQty);
  const after = prorateAmounts(saleLine, returnedQty + qty);
  return {
    discount: after.discount - before.discount,
    net: after.net - before.net,
    vat: after.vat - before.vat,
    gross: after.gross - before.gross,
    cost: after.cost - before.cost,
  };
}

export function getTotalAfterReturns(sale: { total: number; returnedTotal: number }): number {
  return sale.total - sale.returnedTotal;
}
