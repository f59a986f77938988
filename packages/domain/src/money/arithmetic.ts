/** Quantities are integer thousandths of a unit. */
export const QUANTITY_SCALE = 1000;

/** Amounts are integer kuruş. */
export const KURUS_PER_LIRA = 100;

/** Returns `dividend / divisor` rounded half away from zero. `divisor` must be positive. */
export function divideHalfUp(dividend: bigint, divisor: bigint): bigint {
  const sign = dividend < 0n ? -1n : 1n;
  return (sign * (sign * dividend * 2n + divisor)) / (divisor * 2n);
}

/** Returns `value × numerator / denominator`, rounded half up, with no floating-point error. */
export function multiplyByRatio(value: number, numerator: number, denominator: number): number {
  return Number(divideHalfUp(BigInt(value) * BigInt(numerator), BigInt(denominator)));
}

/** Returns `-value`, and 0 rather than -0. */
export function negateValue(value: number): number {
  return 0 - value;
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function toQuantity(unitCount: number): number {
  return Math.round(unitCount * QUANTITY_SCALE);
}

export function toKurus(lira: number): number {
  return Math.round(lira * KURUS_PER_LIRA);
}
