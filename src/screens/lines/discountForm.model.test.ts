import { createDiscountFormSchema } from './discountForm.model';

const schema = createDiscountFormSchema(52_800);

describe('the discount form', () => {
  it.each([
    ['percent', '12,5', 1250],
    ['amount', '28', 2800],
    ['total', '500', 50_000],
  ])('parses the %s %s', (kind, value, expected) => {
    expect(schema.parse({ kind, value }).discount).toEqual({ kind, value: expected });
  });

  it('takes a blank value as no discount', () => {
    expect(schema.parse({ kind: 'total', value: '' }).discount).toBeNull();
  });

  it.each([
    ['percent', '100,01', 'En fazla %100 yazın.'],
    ['amount', '528,01', 'En fazla ₺528,00 yazın.'],
    ['total', '600', 'En fazla ₺528,00 yazın.'],
    ['amount', '-1', 'Eksi değer yazmayın.'],
  ])('refuses the %s %s', (kind, value, message) => {
    expect(schema.safeParse({ kind, value }).error.issues).toMatchObject([
      { path: ['value'], message },
    ]);
  });
});
