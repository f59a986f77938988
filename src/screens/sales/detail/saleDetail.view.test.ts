import { toReturnRowView } from './saleDetail.view';

const TODAY = '2027-01-08';
const at = '2027-01-08T07:24:00.000Z';
const refund = { id: 'refund', kind: 'refund', method: 'cash', amount: 5000, at, voidedAt: null };
const saleReturn = {
  refundId: 'refund',
  total: 5000,
  at,
  lines: [{ qty: -1500, description: 'Kablo' }],
};

describe('toReturnRowView', () => {
  it('names the returned quantities', () => {
    expect(toReturnRowView(saleReturn, [refund], TODAY)).toMatchObject({
      title: '1,5 × Kablo',
      valueCaption: undefined,
    });
  });

  it('shows a return whose refund was voided as credited', () => {
    const payments = [{ ...refund, voidedAt: at }];

    expect(toReturnRowView(saleReturn, payments, TODAY).valueCaption).toBe('Hesaba işlendi');
  });
});
