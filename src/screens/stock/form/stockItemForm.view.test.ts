import { formatBuyPriceHint, formatSellPriceHint } from './stockItemForm.view';

it.each([
  ['100', 'Müşteri ₺120,00 öder'],
  ['abc', 'Müşteri ₺0,00 öder'],
])('words what the customer pays for the net price "%s"', (sellPrice, expected) => {
  expect(formatSellPriceHint({ sellPrice, vatRate: 20, priceIncludesVat: false })).toBe(expected);
});

it('words the net cost of a gross buy price', () => {
  expect(formatBuyPriceHint({ buyPrice: '500', vatRate: 10, buyPriceIncludesVat: true })).toBe(
    'Maliyet: KDV hariç ₺454,55',
  );
});
