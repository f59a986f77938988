import { multiplyByRatio, sumBy } from './arithmetic.ts';
import { calculateLineAmounts, type LineAmounts, type LinePricing } from './lineAmounts.ts';

export const DISCOUNT_KINDS = ['percent', 'amount', 'total'] as const;

/** 100%, in hundredths of a percent. */
export const FULL_PERCENT = 10_000;

export interface Discount {
  kind: (typeof DISCOUNT_KINDS)[number];
  /** Hundredths of a percent, the gross amount to deduct, or the gross total to reach. */
  value: number;
}

/** Returns the gross amount that `discount` deducts, limited to `0…grossTotal`. */
export function getDiscountAmount(discount: Discount, grossTotal: number): number {
  const amountByKind = {
    percent: multiplyByRatio(grossTotal, discount.value, FULL_PERCENT),
    amount: discount.value,
    total: grossTotal - discount.value,
  };
  return Math.min(Math.max(amountByKind[discount.kind], 0), grossTotal);
}

/** Splits `amount` in proportion to `weights` by largest remainder; ties go to the lower index. */
export function allocateAmount(amount: number, weights: readonly number[]): number[] {
  const totalWeight = BigInt(sumBy(weights, (weight) => weight));
  if (totalWeight === 0n) return weights.map(() => 0);

  const shares = weights.map((weight, index) => {
    const product = BigInt(amount) * BigInt(weight);
    return { index, value: Number(product / totalWeight), remainder: product % totalWeight };
  });
  const unallocatedAmount = amount - sumBy(shares, (share) => share.value);
  const sharesByRemainder = [...shares].sort(
    (left, right) => Number(right.remainder - left.remainder) || left.index - right.index,
  );
  for (const share of sharesByRemainder.slice(0, unallocatedAmount)) share.value += 1;
  return shares.map((share) => share.value);
}

export function sumGrossBeforeDiscount(lines: readonly LinePricing[]): number {
  return sumBy(lines, (line) => calculateLineAmounts(line).gross);
}

/**
 * Turns "make the total X" into the amount that it deducts from `lines`, so that a line added later,
 * or meanwhile on another phone, still raises the total.
 */
export function resolveTotalDiscount(
  discount: Discount | null,
  lines: readonly LinePricing[],
): Discount | null {
  if (discount?.kind !== 'total') return discount;
  return { kind: 'amount', value: getDiscountAmount(discount, sumGrossBeforeDiscount(lines)) };
}

/** Returns `lines` with their amounts, after allocating the document's `discount` to them. */
export function priceLines<Line extends LinePricing>(
  lines: readonly Line[],
  discount?: Discount | null,
): (Line & LineAmounts)[] {
  const discountAmount = discount ? getDiscountAmount(discount, sumGrossBeforeDiscount(lines)) : 0;
  const grossAmounts = lines.map((line) => calculateLineAmounts(line).gross);
  const lineDiscounts = allocateAmount(discountAmount, grossAmounts);
  return lines.map((line, index) => ({
    ...line,
    ...calculateLineAmounts(line, lineDiscounts[index]),
  }));
}
