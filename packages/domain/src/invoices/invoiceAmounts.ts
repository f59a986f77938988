import { divideHalfUp, KURUS_PER_LIRA, QUANTITY_SCALE, sumBy } from '../money/arithmetic.ts';
import { calculateLineAmounts } from '../money/lineAmounts.ts';
import type { InvoiceLine } from './invoice.records.ts';

/** Enough for `qty × price` to round to the line's amount at the largest quantity. */
const UNIT_PRICE_DECIMAL_COUNT = 8;
const UNIT_PRICE_STEPS_PER_KURUS = BigInt(10 ** UNIT_PRICE_DECIMAL_COUNT / KURUS_PER_LIRA);

function formatDecimal(scaledValue: bigint | number, decimalCount: number): string {
  const digits = String(scaledValue).padStart(decimalCount + 1, '0');
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** Returns a non-negative amount of kuruş as lira in the tax authority's form: `1250.50`. */
export function toDecimalAmount(amount: number): string {
  return formatDecimal(amount, 2);
}

/** An invoice states discounts net, whereas a line stores its discount gross. */
export function getNetDiscount(line: InvoiceLine): number {
  return calculateLineAmounts(line).net - line.net;
}

export function sumNetDiscounts(lines: readonly InvoiceLine[]): number {
  return sumBy(lines, getNetDiscount);
}

export function sumNetBeforeDiscount(lines: readonly InvoiceLine[]): number {
  return sumBy(lines, (line) => calculateLineAmounts(line).net);
}

/** Returns the net unit price in lira, with two to eight decimals: `83.33333333`. */
export function toDecimalNetUnitPrice(line: InvoiceLine): string {
  if (!line.priceIncludesVat) return toDecimalAmount(line.unitPrice);
  const scaledNet = BigInt(calculateLineAmounts(line).net) * UNIT_PRICE_STEPS_PER_KURUS;
  const scaledPrice = divideHalfUp(scaledNet * BigInt(QUANTITY_SCALE), BigInt(line.qty));
  return formatDecimal(scaledPrice, UNIT_PRICE_DECIMAL_COUNT).replace(/0{1,6}$/, '');
}
