import { formatResultingBalance, toDocumentPaymentView } from './payment.view';

it.each([
  [150_000, 'Toplam borcu ₺1.500,00 olacak'],
  [-5000, '₺50,00 avansı kalacak'],
  [0, 'Borcu kalmayacak'],
])('words a resulting balance of %i as "%s"', (balance, expected) => {
  expect(formatResultingBalance(balance)).toBe(expected);
});

describe('toDocumentPaymentView', () => {
  const at = '2027-01-08T06:05:00.000Z';
  const payment = { kind: 'payment', method: 'cash', amount: 30_000, at, voidedAt: null };

  it('shows a refund as a negative amount', () => {
    expect(toDocumentPaymentView({ ...payment, kind: 'refund' }, '2027-01-08')).toMatchObject({
      title: 'Geri ödeme · Nakit',
      subtitle: 'Bugün 09:05',
      value: '−₺300,00',
    });
  });

  it('marks a voided payment in words', () => {
    expect(toDocumentPaymentView({ ...payment, voidedAt: at }, '2027-01-08').subtitle).toBe(
      'Bugün 09:05 · İptal edildi',
    );
  });
});
