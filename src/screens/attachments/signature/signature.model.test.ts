import { formatPathCommand, signatureSchema } from './signature.model';

it('refuses a signature of taps alone', () => {
  expect(signatureSchema.safeParse({ path: 'M10 10M20 20' }).success).toBe(false);
});

it('moves a point outside the pad onto its edge', () => {
  expect(formatPathCommand('L', { x: -8, y: 20 })).toBe('L0 20');
});
