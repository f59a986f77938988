import { toAccountPostingView, toPaymentRow } from './settlement.view';

describe('toAccountPostingView', () => {
  it.each([
    ['delivered', 50_000, { label: 'Veresiye yazıldı', value: '₺700,00' }],
    ['delivered', 150_000, { label: 'Avans olarak kaldı', value: '₺300,00' }],
    ['cancelled', 50_000, { label: 'Avans olarak kaldı', value: '₺500,00' }],
  ])('words a %s order of 1,200 lira with %i kuruş paid', (status, paid, expected) => {
    expect(toAccountPostingView({ status, total: 120_000, paid })).toMatchObject(expected);
  });

  it.each([
    ['ready', 50_000],
    ['delivered', 120_000],
    ['cancelled', 0],
  ])('shows nothing for a %s order of 1,200 lira with %i kuruş paid', (status, paid) => {
    expect(toAccountPostingView({ status, total: 120_000, paid })).toBeNull();
  });
});

describe('toPaymentRow', () => {
  const at = '2027-01-08T06:05:00.000Z';
  const payment = { kind: 'payment', method: 'cash', amount: 30_000, at, voidedAt: null };

  it('shows a refund as a negative amount', () => {
    expect(toPaymentRow({ ...payment, kind: 'refund' }, '2027-01-08')).toMatchObject({
      title: 'İade · Nakit',
      value: '−₺300,00',
    });
  });

  it('marks a voided payment in words', () => {
    expect(toPaymentRow({ ...payment, voidedAt: at }, '2027-01-08').subtitle).toBe(
      'Bugün 09:05 · İptal edildi',
    );
  });
});
