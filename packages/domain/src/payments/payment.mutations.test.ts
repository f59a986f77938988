import {
  addWorkOrderLine,
  createCustomer,
  createSale,
  createStockItem,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
  recordPayment,
  recordPurchase,
  refundWorkOrder,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getCustomerBalance, listCashAmounts, listFlagKinds } from '../../test/readers.ts';

let shop;
let workOrder;
let customerId;

beforeEach(async () => {
  shop = createMemoryShop();
  workOrder = await createWorkOrder(shop);
  customerId = workOrder.customerId;
});

async function getPaidAmount() {
  return (await shop.getRecord('workOrders', workOrder.id)).paid;
}

describe('recordPayment', () => {
  it('posts a deposit to the order, the account and the cash box', async () => {
    await payWorkOrder(shop, workOrder, 50_000);

    expect(await getPaidAmount()).toBe(50_000);
    expect(await getCustomerBalance(shop, customerId)).toBe(-50_000);
    expect(await listCashAmounts(shop)).toEqual([50_000]);
  });

  it('posts a payment with no order as a collection', async () => {
    await recordPayment(shop, { customerId, amount: 30_000, method: 'transfer' });

    expect(await shop.listRecords('cashMoves')).toMatchObject([
      { category: 'collection', method: 'transfer' },
    ]);
    expect(await listFlagKinds(shop)).toEqual([]);
  });

  it('posts one cash move and one ledger entry when a payment of 300 is saved twice', async () => {
    const input = { id: createTestId(), customerId, amount: 30_000 };
    await recordPayment(shop, input);

    await expect(recordPayment(shop, input)).rejects.toMatchObject({ code: 'already_exists' });

    expect(await listCashAmounts(shop)).toEqual([30_000]);
    expect(await shop.listRecords('ledgerEntries')).toMatchObject([{ amount: -30_000 }]);
  });

  it('stands, with a flag, on an order that was closed meanwhile', async () => {
    await shop.saveMutation('cancelWorkOrder', { id: workOrder.id });

    await payWorkOrder(shop, workOrder, 50_000);

    expect(await getPaidAmount()).toBe(50_000);
    expect(await listFlagKinds(shop)).toEqual(['payment_on_closed_order']);
  });

  it('stands on the account, with a flag, when its order is missing', async () => {
    const payment = await payWorkOrder(shop, { id: createTestId(), customerId }, 50_000);

    expect(payment.workOrderId).toBeNull();
    expect(await getCustomerBalance(shop, customerId)).toBe(-50_000);
    expect(await listFlagKinds(shop)).toEqual(['payment_without_order']);
  });

  it("refuses another customer's order", async () => {
    const otherCustomer = await createCustomer(shop);

    await expect(
      payWorkOrder(shop, { id: workOrder.id, customerId: otherCustomer.id }, 100),
    ).rejects.toMatchObject({ code: 'invalid_input' });
  });
});

describe('recordRefund', () => {
  it('takes a deposit back from the order, the account and the cash box', async () => {
    await payWorkOrder(shop, workOrder, 50_000);

    await refundWorkOrder(shop, workOrder, 20_000);

    expect(await getPaidAmount()).toBe(30_000);
    expect(await getCustomerBalance(shop, customerId)).toBe(-30_000);
    expect(await listCashAmounts(shop)).toEqual([50_000, -20_000]);
  });

  it('stands as debt, with a flag, when the deposit was already refunded', async () => {
    await payWorkOrder(shop, workOrder, 50_000);
    await refundWorkOrder(shop, workOrder, 50_000);

    await refundWorkOrder(shop, workOrder, 50_000);

    expect(await getCustomerBalance(shop, customerId)).toBe(50_000);
    expect(await listFlagKinds(shop)).toEqual(['excess_refund']);
  });

  it.each([
    [30_000, []],
    [150_000, ['paid_changed']],
  ])(
    'of %d from 150000 paid for a delivered order of 120000 raises the flags %j',
    async (amount, expected) => {
      await addWorkOrderLine(shop, workOrder);
      await payWorkOrder(shop, workOrder, 150_000);
      await deliverWorkOrder(shop, workOrder);

      await refundWorkOrder(shop, workOrder, amount);

      expect(await listFlagKinds(shop)).toEqual(expected);
    },
  );
});

describe('voidPayment', () => {
  it('reverses a payment once however often it is repeated', async () => {
    const { id } = await payWorkOrder(shop, workOrder, 50_000);

    await shop.saveMutation('voidPayment', { id });
    await shop.saveMutation('voidPayment', { id });

    expect(await getPaidAmount()).toBe(0);
    expect(await getCustomerBalance(shop, customerId)).toBe(0);
    expect(await listCashAmounts(shop)).toEqual([50_000, -50_000]);
  });

  it('restores the deposit when its refund is voided', async () => {
    await payWorkOrder(shop, workOrder, 50_000);
    const { id } = await refundWorkOrder(shop, workOrder, 50_000);

    await shop.saveMutation('voidPayment', { id });

    expect(await getPaidAmount()).toBe(50_000);
  });

  it('puts a sale on account when its payment is voided', async () => {
    await createSale(shop, { customerId });
    const [{ id }] = await shop.listRecords('payments');

    await shop.saveMutation('voidPayment', { id });

    expect(await shop.listRecords('sales')).toMatchObject([{ paid: 0, payMethod: 'account' }]);
    expect(await getCustomerBalance(shop, customerId)).toBe(120_000);
  });

  it("keeps the debit of a sale that has the payment's id", async () => {
    const { id } = await createSale(shop, { customerId, payments: [] });
    await recordPayment(shop, { id, customerId, amount: 100 });

    await shop.saveMutation('voidPayment', { id });

    expect(await getCustomerBalance(shop, customerId)).toBe(120_000);
  });

  it("keeps the cash move of a purchase that has the payment's id", async () => {
    const payment = { amount: 5000, method: 'cash' };
    const { id } = await recordPurchase(shop, await createStockItem(shop), { payment });
    await recordPayment(shop, { id, customerId, amount: 100 });

    await shop.saveMutation('voidPayment', { id });

    expect(await listCashAmounts(shop)).toEqual([-5000, 100, -100]);
  });

  it('refuses the payment of a sale with no customer', async () => {
    await createSale(shop);
    const [{ id }] = await shop.listRecords('payments');

    await expect(shop.saveMutation('voidPayment', { id })).rejects.toMatchObject({
      code: 'not_voidable',
    });
  });

  it("refuses a technician the owner's payment", async () => {
    const { id } = await payWorkOrder(shop, workOrder, 50_000);

    await expect(shop.technician.saveMutation('voidPayment', { id })).rejects.toMatchObject({
      code: 'void_not_allowed',
    });
  });
});
