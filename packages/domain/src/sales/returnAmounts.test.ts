import * as fc from 'fast-check';
import {
  discountArbitrary,
  linePricingArbitrary,
  PROPERTY_SEED,
  quantityArbitrary,
} from '../../test/arbitraries.ts';
import { priceDocumentLines } from '../lines/documentLines.ts';
import { sumBy } from '../money/arithmetic.ts';
import { sumLineAmounts } from '../money/lineAmounts.ts';
import { calculateReturnAmounts } from './returnAmounts.ts';

const sumValues = (values) => sumBy(values, (value) => value);

function calculatePartialReturns(saleLine, quantities) {
  return quantities.map((qty, index) =>
    calculateReturnAmounts(saleLine, sumValues(quantities.slice(0, index)), qty),
  );
}

it('returns 100.00 in thirds as 33.33, 33.34 and 33.33', () => {
  const saleLine = { qty: 3000, vatRate: 20, gross: 10_000, discount: 0, cost: 0 };

  const returns = calculatePartialReturns(saleLine, [1000, 1000, 1000]);

  expect(returns.map(({ gross }) => gross)).toEqual([3333, 3334, 3333]);
});

it('adds any partial returns up to the sale line exactly', () => {
  const quantitiesArbitrary = fc.array(quantityArbitrary, { minLength: 1 });
  fc.assert(
    fc.property(
      linePricingArbitrary,
      discountArbitrary,
      quantitiesArbitrary,
      (pricing, discount, quantities) => {
        const [saleLine] = priceDocumentLines(
          [{ ...pricing, qty: sumValues(quantities) }],
          discount,
        );

        const returns = calculatePartialReturns(saleLine, quantities);

        expect(saleLine).toMatchObject({
          ...sumLineAmounts(returns),
          cost: sumBy(returns, ({ cost }) => cost),
        });
      },
    ),
    { seed: PROPERTY_SEED, numRuns: 500 },
  );
});
