import { lineFormSchema, previewLineGross, toLineFormValues } from './lineForm.model';

function createValues(overrides = {}) {
  const values = toLineFormValues({ kind: 'part', description: 'Kablo', unitPrice: 1005 }, false);
  return { ...values, ...overrides };
}

describe('the line form', () => {
  it('starts a new line with one unit and the shop’s VAT default', () => {
    expect(toLineFormValues({ kind: 'labour' }, true)).toMatchObject({
      qty: '1',
      vatRate: 20,
      priceIncludesVat: true,
    });
  });

  it('gives an edited line back unchanged', () => {
    const line = {
      description: 'Kablo',
      qty: 1_000_500,
      unitPrice: 125_050,
      unitCost: 9990,
      vatRate: 1,
      priceIncludesVat: false,
    };

    expect(lineFormSchema.parse(toLineFormValues({ ...line, kind: 'part' }, true))).toEqual(line);
  });

  it('takes a blank cost as zero', () => {
    expect(lineFormSchema.parse(createValues()).unitCost).toBe(0);
  });

  it('refuses a quantity of zero', () => {
    expect(lineFormSchema.safeParse(createValues({ qty: '0' })).error.issues).toMatchObject([
      { path: ['qty'], message: 'Sıfırdan büyük bir değer yazın.' },
    ]);
  });

  it('previews the gross amount', () => {
    expect(previewLineGross(createValues({ vatRate: 10 }))).toBe(1106);
  });

  it('has no preview without a price', () => {
    expect(previewLineGross(createValues({ unitPrice: '' }))).toBeNull();
  });
});
