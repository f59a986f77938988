import { formatSaleTitle, toSaleCardView } from './sale.view';

const sale = { number: 312, total: 60_000, paid: 60_000, returnedTotal: 0, payMethod: 'cash' };

it.each([
  [312, 'Satış #312'],
  [null, 'Satış · No bekleniyor'],
])('titles a sale numbered %s "%s"', (number, expected) => {
  expect(formatSaleTitle({ number })).toBe(expected);
});

it.each([
  [{}, 'Nakit', 'success'],
  [{ payMethod: 'mixed', paid: 10_000 }, 'Karma', 'warning'],
  [{ returnedTotal: 10_000 }, 'Kısmi iade', 'danger'],
  [{ returnedTotal: 60_000 }, 'İade edildi', 'danger'],
])('gives a sale with %j the badge "%s"', (overrides, label, tone) => {
  expect(toSaleCardView({ ...sale, ...overrides }, '10:24').badge).toEqual({ label, tone });
});
