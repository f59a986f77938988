import { toClosingMutations, toSurplusFormValues, toTenderMutations } from './settlement.model';

const ORDER = { id: 'order', customerId: 'ayla', total: 120_000, paid: 0 };
const REFUND = { disposition: 'refund', method: 'card' };
const createId = () => 'id';

it('records each part of a split payment before the delivery', () => {
  const payments = [
    { method: 'cash', amount: 20_000 },
    { method: 'card', amount: 70_000 },
  ];

  expect(toTenderMutations(ORDER, { payments, shouldPostRemainder: true }, createId)).toMatchObject(
    [
      { name: 'recordPayment', input: { workOrderId: 'order', method: 'cash', amount: 20_000 } },
      { name: 'recordPayment', input: { workOrderId: 'order', method: 'card', amount: 70_000 } },
      {
        name: 'deliverWorkOrder',
        input: { expectedTotal: 120_000, expectedPaid: 90_000, shouldPostRemainder: true },
      },
    ],
  );
});

it('refunds only the overpaid amount at delivery', () => {
  expect(
    toClosingMutations({ ...ORDER, paid: 150_000 }, 'delivery', REFUND, createId),
  ).toMatchObject([
    { name: 'deliverWorkOrder' },
    { name: 'recordRefund', input: { amount: 30_000, method: 'card' } },
  ]);
});

it('refunds the whole deposit at cancellation', () => {
  expect(
    toClosingMutations({ ...ORDER, paid: 50_000 }, 'cancellation', REFUND, createId),
  ).toMatchObject([
    { name: 'cancelWorkOrder' },
    { name: 'recordRefund', input: { amount: 50_000 } },
  ]);
});

it('records no refund for a deposit that is kept as an advance', () => {
  const advance = { disposition: 'advance', method: 'cash' };

  expect(toClosingMutations({ ...ORDER, paid: 50_000 }, 'cancellation', advance, createId)).toEqual(
    [{ name: 'cancelWorkOrder', input: { id: 'order' } }],
  );
});

it('records no refund when nothing was paid', () => {
  expect(toClosingMutations(ORDER, 'cancellation', REFUND, createId)).toEqual([
    { name: 'cancelWorkOrder', input: { id: 'order' } },
  ]);
});

it('proposes a refund by the method of the last payment that stands', () => {
  const payments = [
    { kind: 'payment', method: 'card', voidedAt: null },
    { kind: 'payment', method: 'transfer', voidedAt: '2027-01-08T07:00:00.000Z' },
  ];

  expect(toSurplusFormValues({ payments })).toEqual({ disposition: 'refund', method: 'card' });
});
