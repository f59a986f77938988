import * as fc from 'fast-check';
import { PROPERTY_SEED, vatRateArbitrary } from '../../test/arbitraries.ts';
import { MAX_AMOUNT } from '../limits.ts';
import { addVat, calculateLineAmounts, removeVat, sumByVatRate } from './lineAmounts.ts';

describe('calculateLineAmounts', () => {
  it('totals 3 × 100.00 gross at 20% as 300.00, not 299.99', () => {
    const line = { qty: 3000, unitPrice: 10_000, vatRate: 20, priceIncludesVat: true };

    expect(calculateLineAmounts(line)).toEqual({
      discount: 0,
      net: 25_000,
      vat: 5000,
      gross: 30_000,
    });
  });

  it('rounds the VAT of 10.05 net at 10% up to 1.01', () => {
    const line = { qty: 1000, unitPrice: 1005, vatRate: 10 };

    expect(calculateLineAmounts(line)).toEqual({ discount: 0, net: 1005, vat: 101, gross: 1106 });
  });

  it('rounds the price of a fractional quantity before adding VAT', () => {
    const line = { qty: 1500, unitPrice: 333, vatRate: 20 };

    expect(calculateLineAmounts(line)).toEqual({ discount: 0, net: 500, vat: 100, gross: 600 });
  });

  it('takes a discount off the gross amount of a net line', () => {
    const line = { qty: 1000, unitPrice: 110_000, vatRate: 20 };

    expect(calculateLineAmounts(line, 12_000)).toEqual({
      discount: 12_000,
      net: 100_000,
      vat: 20_000,
      gross: 120_000,
    });
  });
});

it('recovers any net amount from its gross amount', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_AMOUNT }), vatRateArbitrary, (net, vatRate) => {
      expect(removeVat(addVat(net, vatRate), vatRate)).toBe(net);
    }),
    { seed: PROPERTY_SEED, numRuns: 2000 },
  );
});

it('sums lines by VAT rate, lowest rate first', () => {
  const lines = [
    { vatRate: 20, discount: 0, net: 100, vat: 20, gross: 120 },
    { vatRate: 1, discount: 5, net: 100, vat: 1, gross: 101 },
    { vatRate: 20, discount: 7, net: 50, vat: 10, gross: 60 },
  ];

  expect(sumByVatRate(lines)).toEqual([
    { vatRate: 1, discount: 5, net: 100, vat: 1, gross: 101 },
    { vatRate: 20, discount: 7, net: 150, vat: 30, gross: 180 },
  ]);
});
