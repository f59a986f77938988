import {
  addWorkOrderLine,
  closeDay,
  createSale,
  createStockItem,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
  refundWorkOrder,
  returnFirstSaleLine,
} from '../../packages/domain/test/builders';
import { expectInvariants, readMoneyRecords } from '../../packages/domain/test/invariants';
import {
  getCashTotal,
  getCustomerBalance,
  getStockQuantity,
  listCashAmounts,
  listFlagKinds,
} from '../../packages/domain/test/readers';
import { listOutbox } from '../../src/database/queries/outbox.queries';
import { openClient } from '../support/testClient';
import { createServerShop } from '../support/testServer';

let phoneA;
let phoneB;
let workOrder;

beforeEach(async () => {
  const { owner, technician } = await createServerShop();
  [phoneA, phoneB] = [await openClient(technician), await openClient(owner)];
  workOrder = await createWorkOrder(phoneA);
});

/** Phone A's changes reach the server first. */
async function syncPhones() {
  for (const phone of [phoneA, phoneB, phoneA]) {
    phone.network.reconnect();
    await phone.syncNow();
  }
}

/**
 * Makes each change on its own offline phone, then syncs. The phones must end with the same
 * consistent records, and with no rejections but `expectedErrorCodes`.
 */
async function mergeOfflineChanges(changeOnA, changeOnB = changeOnA, expectedErrorCodes = []) {
  await syncPhones();
  phoneA.network.disconnect();
  phoneB.network.disconnect();
  await changeOnA(phoneA);
  await changeOnB(phoneB);
  await syncPhones();

  const rejections = await Promise.all(
    [phoneA, phoneB].map((phone) =>
      phone.runQuery(listOutbox, 'rejected', { limit: 40, offset: 0 }),
    ),
  );
  expect(rejections.flat().map(({ errorCode }) => errorCode)).toEqual(expectedErrorCodes);
  expect(await readMoneyRecords(phoneA)).toEqual(await readMoneyRecords(phoneB));
  await expectInvariants(phoneA);
}

function cancelOrder(phone) {
  return phone.saveMutation('cancelWorkOrder', { id: workOrder.id });
}

/** Takes 1,200 lira and delivers the order as paid. */
async function payAndDeliver(phone) {
  await payWorkOrder(phone, workOrder, 120_000);
  await phone.saveMutation('deliverWorkOrder', {
    id: workOrder.id,
    expectedTotal: 120_000,
    shouldPostRemainder: false,
  });
}

function getMergedOrder() {
  return phoneA.getRecord('workOrders', workOrder.id);
}

describe('two offline phones on one order', () => {
  it('keep both payments', async () => {
    await mergeOfflineChanges(
      (phone) => payWorkOrder(phone, workOrder, 30_000),
      (phone) => payWorkOrder(phone, workOrder, 50_000),
    );

    expect(await getMergedOrder()).toMatchObject({ paid: 80_000 });
    expect(await getCashTotal(phoneA)).toBe(80_000);
  });

  it('keep both refunds of one deposit, with a flag', async () => {
    await payWorkOrder(phoneA, workOrder, 50_000);

    await mergeOfflineChanges((phone) => refundWorkOrder(phone, workOrder, 50_000));

    expect(await listCashAmounts(phoneA)).toEqual([50_000, -50_000, -50_000]);
    expect(await listFlagKinds(phoneB)).toEqual(['excess_refund']);
  });

  it('keep both added parts', async () => {
    const stockItem = await createStockItem(phoneA, { qty: 5000 });

    await mergeOfflineChanges((phone) =>
      addWorkOrderLine(phone, workOrder, { stockItemId: stockItem.id }),
    );

    expect(await getMergedOrder()).toMatchObject({ total: 240_000 });
    expect(await getStockQuantity(phoneA, stockItem)).toBe(3000);
  });

  it('restock once for a double cancellation', async () => {
    const stockItem = await createStockItem(phoneA, { qty: 5000 });
    await addWorkOrderLine(phoneA, workOrder, { stockItemId: stockItem.id, qty: 2000 });

    await mergeOfflineChanges(cancelOrder);

    expect(await getStockQuantity(phoneA, stockItem)).toBe(5000);
  });

  it('debit once for a double delivery', async () => {
    await addWorkOrderLine(phoneA, workOrder);

    await mergeOfflineChanges((phone) => deliverWorkOrder(phone, workOrder));

    expect(await getCustomerBalance(phoneA, workOrder.customerId)).toBe(120_000);
  });

  it('reverse once for a double void', async () => {
    const { id } = await payWorkOrder(phoneA, workOrder, 50_000);

    await mergeOfflineChanges((phone) => phone.saveMutation('voidPayment', { id }));

    expect(await listCashAmounts(phoneA)).toEqual([50_000, -50_000]);
  });

  it("keep A's paid delivery and B's note on its stale copy", async () => {
    const note = { id: createTestId(), workOrderId: workOrder.id, text: 'Kılıfı da bizde' };
    await addWorkOrderLine(phoneA, workOrder);

    await mergeOfflineChanges(payAndDeliver, (phone) =>
      phone.saveMutation('addWorkOrderNote', note),
    );

    expect(await getMergedOrder()).toMatchObject({ status: 'delivered', paid: 120_000 });
    expect(await phoneA.listRecords('workOrderNotes')).toMatchObject([note]);
  });

  it("put the line that A added on the account of B's delivery", async () => {
    await addWorkOrderLine(phoneA, workOrder);

    await mergeOfflineChanges(
      (phone) => addWorkOrderLine(phone, workOrder, { unitPrice: 50_000 }),
      payAndDeliver,
    );

    expect(await getCustomerBalance(phoneA, workOrder.customerId)).toBe(60_000);
    expect(await listFlagKinds(phoneB)).toEqual(['total_changed']);
  });

  it("keep A's cancellation and B's payment, and reject B's delivery", async () => {
    await addWorkOrderLine(phoneA, workOrder);

    await mergeOfflineChanges(cancelOrder, payAndDeliver, ['order_closed']);

    expect(await getMergedOrder()).toMatchObject({ status: 'cancelled', paid: 120_000 });
  });
});

describe('two offline phones at the counter', () => {
  it('both sell the last unit, which leaves −1 with a flag', async () => {
    const stockItem = await createStockItem(phoneA, { qty: 1000 });

    await mergeOfflineChanges((phone) =>
      createSale(phone, { lines: [{ stockItemId: stockItem.id }] }),
    );

    expect(await phoneA.listRecords('sales')).toMatchObject([{ number: 1 }, { number: 2 }]);
    expect(await getStockQuantity(phoneA, stockItem)).toBe(-1000);
    expect(await listFlagKinds(phoneB)).toEqual(['negative_stock']);
  });

  it('both refund one sale line, which is restocked once', async () => {
    const stockItem = await createStockItem(phoneA, { qty: 5000 });
    const sale = await createSale(phoneA, { lines: [{ stockItemId: stockItem.id }] });

    await mergeOfflineChanges((phone) =>
      returnFirstSaleLine(phone, sale, { refundAmount: 120_000 }),
    );

    expect(await listCashAmounts(phoneA)).toEqual([120_000, -120_000, -120_000]);
    expect(await getStockQuantity(phoneA, stockItem)).toBe(5000);
  });

  it("count B's sale once when it arrives after A's count of the drawer", async () => {
    await syncPhones();
    phoneB.network.disconnect();
    await createSale(phoneB);
    await phoneA.syncNow();
    await closeDay(phoneA, 120_000);

    await syncPhones();

    expect(await getCashTotal(phoneA)).toBe(120_000);
    expect(await phoneA.listRecords('dayCloses')).toMatchObject([{ expectedCash: 120_000 }]);
  });

  it('both add one barcode, which is kept twice with a flag', async () => {
    await mergeOfflineChanges((phone) => createStockItem(phone, { barcode: '8690000000012' }));

    expect(await phoneA.listRecords('stockItems')).toHaveLength(2);
    expect(await listFlagKinds(phoneB)).toEqual(['duplicate_barcode']);
  });
});
