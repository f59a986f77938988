import { adjustmentFormSchema, getAdjustmentDelta } from './adjustmentForm.model';

it.each([
  ['count', -2000],
  ['decrease', -3000],
  ['increase', 3000],
])('turns a %s of 3 against a stock of 5 into the delta %d', (mode, expected) => {
  expect(getAdjustmentDelta({ mode, qty: 3000 }, 5000)).toBe(expected);
});

it('accepts a count of 0 with no reason', () => {
  expect(adjustmentFormSchema.safeParse({ mode: 'count', qty: '0', note: '' }).success).toBe(true);
});

it.each([
  ['qty', { mode: 'count', qty: '', note: '' }],
  ['qty', { mode: 'increase', qty: '0', note: 'Bulundu' }],
  ['note', { mode: 'decrease', qty: '1', note: ' ' }],
])('refuses the %s of %j', (fieldName, values) => {
  expect(adjustmentFormSchema.safeParse(values).error.issues).toMatchObject([
    { path: [fieldName] },
  ]);
});
