import { divideHalfUp, multiplyByRatio, negateValue, toKurus, toQuantity } from './arithmetic.ts';

it.each([
  [14, 10, 1],
  [15, 10, 2],
  [25, 10, 3],
  [-14, 10, -1],
  [-15, 10, -2],
  [0, 10, 0],
])('rounds %d / %d half away from zero to %d', (dividend, divisor, expected) => {
  expect(Number(divideHalfUp(BigInt(dividend), BigInt(divisor)))).toBe(expected);
});

it('multiplies exactly where the product exceeds 2^53', () => {
  expect(multiplyByRatio(9_999_999_999, 999_999_999, 1_999_999_998)).toBe(5_000_000_000);
});

it('negates 0 to 0, not -0', () => {
  expect(negateValue(0)).toBe(0);
});

it('converts lira to kuruş with no floating-point residue', () => {
  expect(toKurus(19.99)).toBe(1999);
});

it('converts units to thousandths with no floating-point residue', () => {
  expect(toQuantity(1.005)).toBe(1005);
});
