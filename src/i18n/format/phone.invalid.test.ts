import * as fc from 'fast-check';
import { PROPERTY_SEED } from '../../../packages/domain/test/arbitraries';
import { formatPhone, parsePhone } from './phone';

const FRAGMENTS = [
  '0',
  '00',
  '+',
  '+90',
  '532',
  '1112233',
  '216',
  '49',
  ' ',
  '(',
  ')',
  '-',
  'x',
  ';ext=',
  'tel:',
  '٣',
];

const textArbitrary = fc.oneof(
  fc.string({ unit: fc.constantFrom(...FRAGMENTS), maxLength: 5 }),
  fc.string({ unit: 'binary' }),
);

it('answers any text with null or a number that survives being shown and typed again', () => {
  const texts = fc.sample(textArbitrary, { seed: PROPERTY_SEED, numRuns: 5000 });

  const phones = texts.map(parsePhone).filter((phone) => phone !== null);

  expect(phones).not.toEqual([]);
  expect(phones.map(formatPhone).map(parsePhone)).toEqual(phones);
});

it.each(['9', '(', '+90 '])('refuses 500,000 repetitions of "%s"', (fragment) => {
  expect(parsePhone(fragment.repeat(500_000))).toBeNull();
});
