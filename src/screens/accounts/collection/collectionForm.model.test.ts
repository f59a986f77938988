import {
  collectionFormSchema,
  settleCollection,
  toCollectionFormValues,
} from './collectionForm.model';

const CASH = { method: 'cash', shouldKeepChange: false };

function createAccount(balance, openDepositTotal = 0) {
  return { balance, openDepositTotal };
}

describe('settleCollection', () => {
  it('leaves the rest of the debt after a part payment', () => {
    expect(settleCollection(createAccount(60_000), { ...CASH, amount: 30_000 })).toEqual({
      paid: 30_000,
      change: 0,
      resultingAccount: createAccount(30_000),
    });
  });

  it('gives cash above the debt back as change', () => {
    expect(settleCollection(createAccount(45_050), { ...CASH, amount: 50_000 })).toEqual({
      paid: 45_050,
      change: 4950,
      resultingAccount: createAccount(0),
    });
  });

  it("gives change on a debt that an open order's deposit exceeds", () => {
    expect(settleCollection(createAccount(-20_000, 50_000), { ...CASH, amount: 40_000 })).toEqual({
      paid: 30_000,
      change: 10_000,
      resultingAccount: createAccount(-50_000, 50_000),
    });
  });

  it('keeps the change as an advance on request', () => {
    const tender = { ...CASH, amount: 50_000, shouldKeepChange: true };

    expect(settleCollection(createAccount(45_050), tender)).toMatchObject({
      paid: 50_000,
      change: 0,
      resultingAccount: createAccount(-4950),
    });
  });

  it('gives no change for a card payment', () => {
    const tender = { ...CASH, amount: 50_000, method: 'card' };

    expect(settleCollection(createAccount(45_000), tender)).toMatchObject({
      paid: 50_000,
      change: 0,
      resultingAccount: createAccount(-5000),
    });
  });

  it('adds the whole amount to the advance of a customer with no debt', () => {
    expect(settleCollection(createAccount(-10_000), { ...CASH, amount: 20_000 })).toMatchObject({
      paid: 20_000,
      change: 0,
      resultingAccount: createAccount(-30_000),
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
