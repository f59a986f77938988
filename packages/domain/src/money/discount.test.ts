import * as fc from 'fast-check';
import { discountArbitrary, linePricingArbitrary, PROPERTY_SEED } from '../../test/arbitraries.ts';
import {
  allocateAmount,
  getDiscountAmount,
  priceLines,
  resolveTotalDiscount,
  sumGrossBeforeDiscount,
} from './discount.ts';
import { sumLineAmounts } from './lineAmounts.ts';

function assertForAnyDocument(checkDocument) {
  const linesArbitrary = fc.array(linePricingArbitrary, { minLength: 1 });
  fc.assert(fc.property(linesArbitrary, discountArbitrary, checkDocument), {
    seed: PROPERTY_SEED,
    numRuns: 500,
  });
}

describe('getDiscountAmount', () => {
  it.each([
    ['percent', 1250, 1251],
    ['amount', 2000, 2000],
    ['amount', 20_000, 10_004],
    ['total', 10_000, 4],
    ['total', 20_000, 0],
  ])('turns the %s %d on a total of 10004 into %d', (kind, value, expected) => {
    expect(getDiscountAmount({ kind, value }, 10_004)).toBe(expected);
  });
});

describe('resolveTotalDiscount', () => {
  it('does not give away a line that the phone had not seen', () => {
    const seenLine = { qty: 1000, unitPrice: 110_000, vatRate: 20 };
    const unseenLine = { qty: 1000, unitPrice: 50_000, vatRate: 20 };

    const discount = resolveTotalDiscount({ kind: 'total', value: 120_000 }, [seenLine]);

    expect(sumLineAmounts(priceLines([seenLine, unseenLine], discount)).gross).toBe(180_000);
  });
});

describe('allocateAmount', () => {
  it('gives the leftover kuruş to the largest remainder', () => {
    expect(allocateAmount(10, [1, 2, 4])).toEqual([1, 3, 6]);
  });

  it('breaks a tie in favour of the lower index', () => {
    expect(allocateAmount(100, [1, 1, 1])).toEqual([34, 33, 33]);
  });

  it('allocates nothing when every weight is 0', () => {
    expect(allocateAmount(0, [0, 0])).toEqual([0, 0]);
  });
});

describe('priceLines', () => {
  it('splits a discount of 175 over 1,200 at 20% and 550 at 10% as 120 and 55', () => {
    const lines = [
      { qty: 1000, unitPrice: 120_000, vatRate: 20, priceIncludesVat: true },
      { qty: 1000, unitPrice: 55_000, vatRate: 10, priceIncludesVat: true },
    ];

    expect(priceLines(lines, { kind: 'amount', value: 17_500 })).toMatchObject([
      { discount: 12_000, vat: 18_000, gross: 108_000 },
      { discount: 5500, vat: 4500, gross: 49_500 },
    ]);
  });

  it('makes the total of 480 net at 10% exactly 500.00', () => {
    const lines = [{ qty: 1000, unitPrice: 48_000, vatRate: 10 }];

    expect(priceLines(lines, { kind: 'total', value: 50_000 })).toMatchObject([
      { net: 45_455, vat: 4545, gross: 50_000 },
    ]);
  });

  it('allocates exactly the discount given', () => {
    assertForAnyDocument((lines, discount) => {
      const fullGross = sumGrossBeforeDiscount(lines);
      const givenAmount = getDiscountAmount(discount, fullGross);

      expect(sumLineAmounts(priceLines(lines, discount))).toMatchObject({
        discount: givenAmount,
        gross: fullGross - givenAmount,
      });
    });
  });

  it('never discounts a line below zero', () => {
    assertForAnyDocument((lines, discount) => {
      const amounts = priceLines(lines, discount).flatMap(({ net, vat }) => [net, vat]);

      expect(Math.min(...amounts)).toBeGreaterThanOrEqual(0);
    });
  });
});
