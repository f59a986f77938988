import * as fc from 'fast-check';
import { FULL_PERCENT, VAT_RATES } from '../src/index.ts';

/** Every property runs from this seed, so that a failure repeats. */
export const PROPERTY_SEED = 20_260_302;

export const amountArbitrary = fc.integer({ min: 1, max: 500_000 });

/** Whole units and fractions alike. */
export const quantityArbitrary = fc.oneof(
  fc.constantFrom(1000, 2000, 3000),
  fc.integer({ min: 1, max: 9999 }),
);

export const vatRateArbitrary = fc.constantFrom(...VAT_RATES);

export const linePricingArbitrary = fc.record({
  qty: quantityArbitrary,
  unitPrice: fc.nat(500_000),
  unitCost: fc.nat(500_000),
  vatRate: vatRateArbitrary,
  priceIncludesVat: fc.boolean(),
});

export const discountArbitrary = fc.oneof(
  fc.record({ kind: fc.constant('percent'), value: fc.nat(FULL_PERCENT) }),
  fc.record({ kind: fc.constantFrom('amount', 'total'), value: amountArbitrary }),
);
