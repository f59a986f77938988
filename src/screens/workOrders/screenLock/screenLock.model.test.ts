import { screenLockSchema } from './screenLock.model';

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
