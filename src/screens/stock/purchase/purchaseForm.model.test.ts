import {
  createPurchaseFormSchema,
  previewPurchaseAmounts,
  toPurchaseFormValues,
  toPurchaseInput,
} from './purchaseForm.model';

const item = { id: 'item', buyPrice: 45_455, vatRate: 10 };

function createValues(overrides) {
  return { ...toPurchaseFormValues(item, true), qty: '2', ...overrides };
}

function parseValues(overrides, expenseLimit = null) {
  return createPurchaseFormSchema(item, expenseLimit).safeParse(createValues(overrides));
}

function getInput(overrides) {
  return toPurchaseInput(parseValues(overrides).data, item);
}

it('changes neither the buy price nor the cash box by default', () => {
  expect(getInput()).toEqual({ stockItemId: 'item', qty: 2000, note: null });
});

it('updates the buy price to the net of a changed price', () => {
  expect(getInput({ unitPrice: '550' }).buyPrice).toBe(50_000);
});

it('keeps the buy price when the update is switched off', () => {
  expect(getInput({ unitPrice: '550', shouldUpdateBuyPrice: false }).buyPrice).toBeUndefined();
});

it('pays a net price with its VAT', () => {
  const values = {
    unitPrice: '500',
    priceIncludesVat: false,
    isPaidFromCashBox: true,
    method: 'card',
  };

  expect(getInput(values).payment).toEqual({ amount: 110_000, method: 'card' });
});

it('names the expense limit that a payment exceeds', () => {
  expect(
    parseValues({ unitPrice: '500,01', isPaidFromCashBox: true }, 100_000).error.issues,
  ).toMatchObject([
    { path: ['method'], message: 'Kasadan tek seferde en fazla ₺1.000,00 ödeyebilirsiniz.' },
  ]);
});

it('applies no limit to a purchase that the cash box does not pay', () => {
  expect(parseValues({ unitPrice: '9.000' }, 100_000).success).toBe(true);
});

it.each([
  ['qty', ''],
  ['qty', '0'],
  ['unitPrice', ''],
  ['unitPrice', '0'],
  ['unitPrice', '-1'],
])('refuses to pay for the %s "%s"', (fieldName, text) => {
  expect(parseValues({ [fieldName]: text, isPaidFromCashBox: true }).error.issues).toMatchObject([
    { path: [fieldName] },
  ]);
});

it('previews no total and no price change while the price is blank', () => {
  expect(previewPurchaseAmounts(createValues({ unitPrice: '' }), item)).toEqual({
    buyPrice: 45_455,
    total: 0,
  });
});
