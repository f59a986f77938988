import { formatResultingBalance } from './payment.view';

it.each([
  [150_000, 'Toplam borcu ₺1.500,00 olacak'],
  [-5000, '₺50,00 avansı kalacak'],
  [0, 'Borcu kalmayacak'],
])('words a resulting balance of %i as "%s"', (balance, expected) => {
  expect(formatResultingBalance(balance)).toBe(expected);
});
