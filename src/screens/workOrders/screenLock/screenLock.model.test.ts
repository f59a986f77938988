import { extendPattern, getDotCenter, screenLockSchema } from './screenLock.model';

it.each([
  ['', '1', '1'],
  ['1', '3', '123'],
  ['21', '3', '213'],
  ['1', '6', '16'],
  ['12', '1', '12'],
])('extends the pattern "%s" by the dot %s to "%s"', (pattern, dot, expected) => {
  expect(extendPattern(pattern, getDotCenter(dot))).toBe(expected);
});

it.each([
  ['pin', '12a4'],
  ['password', ''],
  ['pattern', '1'],
  ['pattern', '121'],
])('refuses the %s "%s"', (kind, secret) => {
  expect(screenLockSchema.safeParse({ kind, secret }).success).toBe(false);
});

it('keeps the spaces of a password', () => {
  expect(screenLockSchema.parse({ kind: 'password', secret: ' a b ' }).secret).toBe(' a b ');
});
