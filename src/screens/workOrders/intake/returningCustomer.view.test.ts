import { toPastOrderRow } from './returningCustomer.view';

const ORDER = {
  number: 1048,
  total: 120_000,
  createdAt: '2027-01-07T09:00:00.000Z',
  device: { type: 'phone', brand: 'Apple', model: 'iPhone 13' },
};

it.each([
  ['delivered', '#1048 · Dün · ₺1.200,00'],
  ['cancelled', '#1048 · Dün'],
])('describes a %s order as "%s"', (status, expected) => {
  expect(toPastOrderRow({ ...ORDER, status }, '2027-01-08').subtitle).toBe(expected);
});
