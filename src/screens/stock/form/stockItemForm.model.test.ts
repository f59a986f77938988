import { stockItemFormSchema, toStockItemFormValues } from './stockItemForm.model';

function parseValues(overrides) {
  const values = {
    ...toStockItemFormValues({}, false),
    name: 'Cam',
    sellPrice: '150',
    buyPrice: '100',
  };
  return stockItemFormSchema.safeParse({ ...values, ...overrides });
}

it('takes a blank barcode as none, and blank quantities as 0', () => {
  expect(parseValues({ barcode: ' ' }).data).toMatchObject({ barcode: null, qty: 0, minQty: 0 });
});

it('stores a gross buy price as net', () => {
  expect(parseValues({ buyPrice: '120', buyPriceIncludesVat: true }).data.buyPrice).toBe(10_000);
});

it('stores a gross sell price as typed', () => {
  expect(parseValues({ sellPrice: '99,99', priceIncludesVat: true }).data).toMatchObject({
    sellPrice: 9999,
    priceIncludesVat: true,
  });
});

it("starts both switches of a new item from the shop's default", () => {
  expect(toStockItemFormValues({}, true)).toMatchObject({
    priceIncludesVat: true,
    buyPriceIncludesVat: true,
  });
});

it.each([1, 8333, 45_455, 123_456_789])('saves untouched prices of %d kuruş unchanged', (price) => {
  const item = {
    name: 'Cam',
    buyPrice: price,
    sellPrice: price,
    priceIncludesVat: true,
    vatRate: 10,
    minQty: 1500,
  };

  expect(stockItemFormSchema.parse(toStockItemFormValues(item, true))).toMatchObject(item);
});

it.each([
  ['name', ' ', 'Bu alanı doldurun.'],
  ['sellPrice', '', 'Tutarı yazın.'],
  ['sellPrice', '100.000.001', 'En fazla ₺100.000.000 yazın.'],
  ['buyPrice', '-5', 'Eksi değer yazmayın.'],
  ['qty', '-1', 'Eksi değer yazmayın.'],
])('refuses the %s "%s"', (fieldName, text, message) => {
  expect(parseValues({ [fieldName]: text }).error.issues).toMatchObject([
    { path: [fieldName], message },
  ]);
});
