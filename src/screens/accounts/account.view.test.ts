import {
  formatBalanceWithoutDeposits,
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

describe('formatBalanceWithoutDeposits', () => {
  it.each([
    [50_000, 30_000, '₺500,00 kapora hariç: ₺300,00 borç'],
    [50_000, 0, '₺500,00 kapora hariç: Borcu yok'],
    [0, 30_000, null],
  ])(
    'formats deposits of %i beside a balance of %i',
    (openDepositTotal, balanceWithoutDeposits, expectedText) => {
      expect(formatBalanceWithoutDeposits({ openDepositTotal, balanceWithoutDeposits })).toBe(
        expectedText,
      );
    },
  );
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
