import * as fc from 'fast-check';
import { PROPERTY_SEED } from '../../test/arbitraries.ts';
import { MAX_AMOUNT, MAX_QUANTITY } from '../limits.ts';
import { parseAmount, parseQuantity } from './parseNumber.ts';

const FRAGMENTS = ['0', '1', '9', '000', '.', ',', '-', '−', '+', ' ', 'e', 'x', '₺', 'TL', '٣'];

const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS) }),
  fc.string({ unit: 'binary' }),
);

describe.each([
  ['parseAmount', parseAmount, MAX_AMOUNT],
  ['parseQuantity', parseQuantity, MAX_QUANTITY],
])('%s', (_name, parseNumber, maxValue) => {
  it('answers any text with an error or an integer within the limit', () => {
    const property = fc.property(textArbitrary, fc.constantFrom(',', '.'), (text, separator) => {
      const { value, error } = parseNumber(text, separator);

      expect(Number.isInteger(value) && Math.abs(value) <= maxValue).toBe(error === undefined);
    });

    fc.assert(property, { seed: PROPERTY_SEED, numRuns: 2000 });
  });

  it.each([
    ['digits', '9'.repeat(2_000_000), 'too_large'],
    ['digits before a letter', `${'9'.repeat(2_000_000)}x`, 'invalid'],
    ['decimals', `0,${'9'.repeat(2_000_000)}`, 'too_precise'],
    ['groups', `1${'.000'.repeat(500_000)}`, 'too_large'],
    ['spaces', `1${' '.repeat(2_000_000)}x`, 'invalid'],
  ])('refuses 2 MB of %s', (_description, text, error) => {
    expect(parseNumber(text)).toEqual({ error });
  });
});
