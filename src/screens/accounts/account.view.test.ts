import {
  formatAccountLine,
  formatBalanceBreakdown,
  formatTotalOwedBreakdown,
  toBalanceView,
  toLedgerRowView,
  toPaymentRowView,
} from './account.view';

const TODAY = '2027-01-08';
const PAYMENT = {
  kind: 'payment',
  method: 'cash',
  amount: 100_000,
  at: '2027-01-08T07:24:00.000Z',
  note: null,
  voidedAt: null,
  isDeposit: false,
};
const ENTRY = {
  ...PAYMENT,
  payment: PAYMENT,
  amount: -100_000,
  balance: -70_000,
  reversalOfId: null,
};

describe('toBalanceView', () => {
  it.each([
    [150_000, 'Borcu', '₺1.500,00'],
    [-70_000, 'Avansı', '₺700,00'],
    [0, 'Borcu yok', '₺0,00'],
  ])('words a balance of %i as "%s"', (balance, label, amount) => {
    expect(toBalanceView(balance)).toMatchObject({ label, amount });
  });
});

describe('formatBalanceBreakdown', () => {
  it.each([
    [30_000, 50_000, '₺800,00 veresiye − ₺500,00 kapora'],
    [-20_000, 50_000, '₺300,00 veresiye − ₺500,00 kapora'],
    [-50_000, 50_000, 'Tamamı kapora'],
    [-70_000, 50_000, '₺200,00 fazla ödeme + ₺500,00 kapora'],
    [30_000, 0, null],
  ])('splits a balance of %i with deposits of %i', (balance, openDepositTotal, expectedText) => {
    expect(formatBalanceBreakdown({ balance, openDepositTotal })).toBe(expectedText);
  });
});

describe('formatAccountLine', () => {
  it('puts the breakdown under the ledger balance', () => {
    expect(formatAccountLine('Ayla Kaya', { balance: -20_000, openDepositTotal: 50_000 })).toBe(
      'Ayla Kaya · ₺200,00 avans\n₺300,00 veresiye − ₺500,00 kapora',
    );
  });
});

describe('formatTotalOwedBreakdown', () => {
  it('counts a deposit only up to the debt that it offsets', () => {
    expect(
      formatTotalOwedBreakdown(100_000, [{ balance: -20_000, openDepositTotal: 50_000 }]),
    ).toContain('₺1.300,00 veresiye − ₺300,00 kapora = ₺1.000,00 alacak');
  });

  it('is null when the customers with deposits owe nothing', () => {
    expect(
      formatTotalOwedBreakdown(100_000, [{ balance: -50_000, openDepositTotal: 50_000 }]),
    ).toBeNull();
  });
});

describe('toLedgerRowView', () => {
  it('words the running balance under the signed amount', () => {
    expect(toLedgerRowView(ENTRY, TODAY)).toMatchObject({
      value: '−₺1.000,00',
      valueCaption: '₺700,00 avans',
    });
  });

  it('says in words that an entry is voided', () => {
    expect(toLedgerRowView({ ...ENTRY, isVoided: true }, TODAY).subtitle).toBe(
      'İptal edildi · Bugün 10:24',
    );
  });
});

describe('toPaymentRowView', () => {
  it('shows a refund as a negative amount of its sale', () => {
    const refund = { ...PAYMENT, kind: 'refund', saleId: 'sale', documentNumber: 312 };

    expect(toPaymentRowView(refund, TODAY)).toMatchObject({
      value: '−₺1.000,00',
      valueCaption: 'Satış #312',
    });
  });
});
