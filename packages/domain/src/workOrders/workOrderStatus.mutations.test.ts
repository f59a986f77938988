import {
  addWorkOrderLine,
  createStockItem,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
  refundWorkOrder,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getCustomerBalance, getStockQuantity, listFlagKinds } from '../../test/readers.ts';

let shop;
let workOrder;

beforeEach(async () => {
  shop = createMemoryShop();
  workOrder = await createWorkOrder(shop);
});

function saveOnOrder(name, input = {}) {
  return shop.saveMutation(name, { id: workOrder.id, ...input });
}

function deliverAsPaid(expectedTotal) {
  return saveOnOrder('deliverWorkOrder', { expectedTotal, shouldPostRemainder: false });
}

async function getStatus() {
  return (await shop.getRecord('workOrders', workOrder.id)).status;
}

describe('setWorkOrderStatus', () => {
  it('records one event however often a change is repeated', async () => {
    await saveOnOrder('setWorkOrderStatus', { status: 'ready' });
    await saveOnOrder('setWorkOrderStatus', { status: 'ready' });

    expect(await shop.listRecords('workOrderEvents')).toMatchObject([
      { kind: 'created' },
      { kind: 'status_changed', status: 'ready' },
    ]);
  });

  it('refuses to go back', async () => {
    await saveOnOrder('setWorkOrderStatus', { status: 'repairing' });

    await expect(saveOnOrder('setWorkOrderStatus', { status: 'diagnosing' })).rejects.toMatchObject(
      { code: 'invalid_status_change' },
    );
  });

  it('keeps an order ready when an earlier "repairing" arrives last', async () => {
    shop.setTime('2026-03-02T11:00Z');
    await saveOnOrder('setWorkOrderStatus', { status: 'ready' });
    shop.setTime('2026-03-02T10:00Z');

    await saveOnOrder('setWorkOrderStatus', { status: 'repairing' });

    expect(await getStatus()).toBe('ready');
  });

  it('refuses a closed order', async () => {
    await saveOnOrder('cancelWorkOrder');

    await expect(saveOnOrder('setWorkOrderStatus', { status: 'ready' })).rejects.toMatchObject({
      code: 'order_closed',
    });
  });
});

describe('deliverWorkOrder', () => {
  it('is refused while one kuruş is unpaid', async () => {
    await addWorkOrderLine(shop, workOrder);
    await payWorkOrder(shop, workOrder, 119_999);

    await expect(deliverAsPaid(120_000)).rejects.toMatchObject({ code: 'payment_required' });
  });

  it.each([
    ['voided', (payment) => shop.saveMutation('voidPayment', { id: payment.id }), 120_000],
    ['partly refunded', () => refundWorkOrder(shop, workOrder, 20_000), 20_000],
    ['taken again', () => payWorkOrder(shop, workOrder, 120_000), -120_000],
  ])(
    'stands with a flag when its payment was %s on another phone',
    async (_change, changePayment, expectedBalance) => {
      await addWorkOrderLine(shop, workOrder);
      await changePayment(await payWorkOrder(shop, workOrder, 120_000));

      await saveOnOrder('deliverWorkOrder', {
        expectedTotal: 120_000,
        expectedPaid: 120_000,
        shouldPostRemainder: false,
      });

      expect(await getCustomerBalance(shop, workOrder.customerId)).toBe(expectedBalance);
      expect(await listFlagKinds(shop)).toEqual(['paid_changed']);
    },
  );

  it('posts the remainder to the account once however often it is repeated', async () => {
    await addWorkOrderLine(shop, workOrder);

    await deliverWorkOrder(shop, workOrder);
    await deliverWorkOrder(shop, workOrder);

    expect(await getCustomerBalance(shop, workOrder.customerId)).toBe(120_000);
  });

  it('settles 1,100 net at 20% for 1,200 with a discount of 120 and a balance of 0', async () => {
    await addWorkOrderLine(shop, workOrder, { unitPrice: 110_000 });
    await saveOnOrder('setWorkOrderDiscount', { discount: { kind: 'total', value: 120_000 } });
    await payWorkOrder(shop, workOrder, 120_000);

    await deliverAsPaid(120_000);

    expect(await shop.listRecords('lines')).toMatchObject([{ discount: 12_000, net: 100_000 }]);
    expect(await getCustomerBalance(shop, workOrder.customerId)).toBe(0);
  });

  it("dates Monday's deposit on Monday, and the rest and the turnover on Wednesday", async () => {
    const [monday, wednesday] = ['2026-03-02T10:00:00.000Z', '2026-03-04T10:00:00.000Z'];
    shop.setTime(monday);
    await addWorkOrderLine(shop, workOrder, { unitPrice: 300_000, priceIncludesVat: true });
    await payWorkOrder(shop, workOrder, 50_000);
    shop.setTime(wednesday);
    await payWorkOrder(shop, workOrder, 250_000);

    await deliverAsPaid(300_000);

    expect(await shop.listRecords('cashMoves')).toMatchObject([
      { amount: 50_000, at: monday },
      { amount: 250_000, at: wednesday },
    ]);
    expect(await shop.listRecords('lines')).toMatchObject([{ net: 250_000, postedAt: wednesday }]);
    expect(await getCustomerBalance(shop, workOrder.customerId)).toBe(0);
  });

  it.each([
    ['raised', 150_000, 60_000],
    ['lowered', 50_000, -60_000],
  ])(
    'stands, with the difference on the account, when another phone %s the total',
    async (_change, unitPrice, expectedBalance) => {
      await addWorkOrderLine(shop, workOrder, { unitPrice });
      await payWorkOrder(shop, workOrder, 120_000);

      await deliverAsPaid(120_000);

      expect(await getCustomerBalance(shop, workOrder.customerId)).toBe(expectedBalance);
      expect(await listFlagKinds(shop)).toEqual(['total_changed']);
    },
  );

  it('is refused after a cancellation', async () => {
    await saveOnOrder('cancelWorkOrder');

    await expect(deliverAsPaid(0)).rejects.toMatchObject({ code: 'order_closed' });
  });
});

describe('cancelWorkOrder', () => {
  it('restocks the parts once however often it is repeated', async () => {
    const stockItem = await createStockItem(shop, { qty: 5000 });
    await addWorkOrderLine(shop, workOrder, { stockItemId: stockItem.id, qty: 2000 });

    await saveOnOrder('cancelWorkOrder');
    await saveOnOrder('cancelWorkOrder');

    expect(await getStockQuantity(shop, stockItem)).toBe(5000);
  });

  it('keeps a deposit as an advance', async () => {
    await addWorkOrderLine(shop, workOrder);
    await payWorkOrder(shop, workOrder, 50_000);

    await saveOnOrder('cancelWorkOrder');

    expect(await getCustomerBalance(shop, workOrder.customerId)).toBe(-50_000);
  });

  it('lets the deposit be refunded with no flag', async () => {
    await payWorkOrder(shop, workOrder, 50_000);
    await saveOnOrder('cancelWorkOrder');

    await refundWorkOrder(shop, workOrder, 50_000);

    expect(await getCustomerBalance(shop, workOrder.customerId)).toBe(0);
    expect(await listFlagKinds(shop)).toEqual([]);
  });

  it('is refused after a delivery', async () => {
    await deliverAsPaid(0);

    await expect(saveOnOrder('cancelWorkOrder')).rejects.toMatchObject({ code: 'order_closed' });
  });
});
