import { formatAdjustmentHint } from './adjustmentForm.view';

it.each([
  ['count', '7', 'Fark: +2 adet'],
  ['decrease', '6', 'Yeni stok: −1 adet'],
  ['increase', '', undefined],
])('words a %s of "%s" against a stock of 5 as %s', (mode, qty, expected) => {
  expect(formatAdjustmentHint({ mode, qty }, 5000)).toBe(expected);
});
