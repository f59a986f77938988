import {
  collectionFormSchema,
  settleCollection,
  toCollectionFormValues,
} from './collectionForm.model';

const CASH = { method: 'cash', shouldKeepChange: false };

describe('settleCollection', () => {
  it('leaves the rest of the debt after a part payment', () => {
    expect(settleCollection(60_000, { ...CASH, amount: 30_000 })).toEqual({
      paid: 30_000,
      change: 0,
      remainingDebt: 30_000,
      advance: 0,
    });
  });

  it('gives cash above the debt back as change', () => {
    expect(settleCollection(45_050, { ...CASH, amount: 50_000 })).toEqual({
      paid: 45_050,
      change: 4950,
      remainingDebt: 0,
      advance: 0,
    });
  });

  it('keeps the change as an advance on request', () => {
    const tender = { ...CASH, amount: 50_000, shouldKeepChange: true };

    expect(settleCollection(45_050, tender)).toMatchObject({
      paid: 50_000,
      change: 0,
      advance: 4950,
    });
  });

  it('gives no change for a card payment', () => {
    const tender = { ...CASH, amount: 50_000, method: 'card' };

    expect(settleCollection(45_000, tender)).toMatchObject({
      paid: 50_000,
      change: 0,
      advance: 5000,
    });
  });

  it('adds the whole amount to the advance of a customer with no debt', () => {
    expect(settleCollection(-10_000, { ...CASH, amount: 20_000 })).toMatchObject({
      paid: 20_000,
      change: 0,
      advance: 30_000,
    });
  });
});

describe('collectionFormSchema', () => {
  it('reads back the values of a draft', () => {
    const draft = { customerId: 'ayla', amount: 125_050, method: 'transfer', note: 'Ocak' };

    expect(collectionFormSchema.parse(toCollectionFormValues(draft))).toMatchObject(draft);
  });

  it('requires a customer', () => {
    const { error } = collectionFormSchema.safeParse(toCollectionFormValues({ amount: 100 }));

    expect(error.issues).toMatchObject([{ message: 'Ödemeyi yapan müşteriyi seçin.' }]);
  });

  it.each([
    ['', 'Tutarı yazın.'],
    ['0', 'Sıfırdan büyük bir değer yazın.'],
    ['-5', 'Eksi değer yazmayın.'],
    ['100.000.001', 'En fazla ₺100.000.000 yazın.'],
  ])('refuses the amount "%s"', (amount, message) => {
    const values = { ...toCollectionFormValues({ customerId: 'ayla' }), amount };

    expect(collectionFormSchema.safeParse(values).error.issues).toMatchObject([{ message }]);
  });
});
