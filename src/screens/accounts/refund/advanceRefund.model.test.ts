import { createAdvanceRefundSchema, getRefundableAdvance } from './advanceRefund.model';

describe('getRefundableAdvance', () => {
  it.each([
    { balance: -70_000, openDepositTotal: 0, expectedAmount: 70_000 },
    { balance: -70_000, openDepositTotal: 50_000, expectedAmount: 20_000 },
    { balance: -70_000, openDepositTotal: 100_000, expectedAmount: 0 },
    { balance: 30_000, openDepositTotal: 0, expectedAmount: 0 },
  ])(
    'gives $expectedAmount for a balance of $balance with deposits of $openDepositTotal',
    ({ balance, openDepositTotal, expectedAmount }) => {
      expect(getRefundableAdvance({ balance, openDepositTotal })).toBe(expectedAmount);
    },
  );
});

describe('createAdvanceRefundSchema', () => {
  it('refuses one kuruş above the advance', () => {
    const values = { amount: '200,01', method: 'cash', note: '' };

    expect(createAdvanceRefundSchema(20_000).safeParse(values).error.issues).toMatchObject([
      { path: ['amount'], message: 'En fazla ₺200,00 iade edebilirsiniz.' },
    ]);
  });
});
