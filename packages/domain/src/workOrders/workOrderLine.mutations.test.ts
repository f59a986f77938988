import {
  addWorkOrderLine,
  createSale,
  createStockItem,
  createWorkOrder,
  deliverWorkOrder,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getStockQuantity } from '../../test/readers.ts';

let shop;
let workOrder;
let stockItem;

beforeEach(async () => {
  shop = createMemoryShop();
  workOrder = await createWorkOrder(shop);
  stockItem = await createStockItem(shop, { qty: 5000 });
});

function addPartLine(qty) {
  return addWorkOrderLine(shop, workOrder, { stockItemId: stockItem.id, qty });
}

function setDiscount(discount) {
  return shop.saveMutation('setWorkOrderDiscount', { id: workOrder.id, discount });
}

async function getOrderTotal() {
  return (await shop.getRecord('workOrders', workOrder.id)).total;
}

describe('addWorkOrderLine', () => {
  it('deducts a part from the stock and raises the total', async () => {
    await addPartLine(2000);

    expect(await getStockQuantity(shop, stockItem)).toBe(3000);
    expect(await getOrderTotal()).toBe(240_000);
  });

  it('takes a typed cost for a part bought for the job', async () => {
    const line = await addWorkOrderLine(shop, workOrder, {
      kind: 'part',
      qty: 2000,
      unitCost: 35_000,
    });

    expect(line).toMatchObject({ stockItemId: null, cost: 70_000 });
  });

  it('refuses a line that takes the total over 100,000,000 lira', async () => {
    await addWorkOrderLine(shop, workOrder, { unitPrice: 10_000_000_000, vatRate: 0 });

    await expect(addPartLine(1000)).rejects.toMatchObject({ code: 'amount_too_large' });
  });
});

describe('updateWorkOrderLine', () => {
  it.each([
    [3000, 2000],
    [500, 4500],
  ])('changes the quantity to %d and leaves %d in stock', async (qty, expected) => {
    const { id } = await addPartLine(2000);

    await shop.saveMutation('updateWorkOrderLine', { id, qty });

    expect(await getStockQuantity(shop, stockItem)).toBe(expected);
  });

  it('reprices the order when a price becomes gross', async () => {
    const { id } = await addPartLine(1000);

    await shop.saveMutation('updateWorkOrderLine', { id, priceIncludesVat: true });

    expect(await getOrderTotal()).toBe(100_000);
  });

  it('moves no stock for an edit that a later one has overtaken', async () => {
    const { id } = await addPartLine(1000);
    shop.setTime('2026-03-02T11:00Z');
    await shop.saveMutation('updateWorkOrderLine', { id, qty: 2000 });
    shop.setTime('2026-03-02T10:00Z');

    await shop.saveMutation('updateWorkOrderLine', { id, qty: 4000 });

    expect(await getStockQuantity(shop, stockItem)).toBe(3000);
  });

  it('refuses a removed line', async () => {
    const { id } = await addPartLine(1000);
    await shop.saveMutation('removeWorkOrderLine', { id });

    await expect(shop.saveMutation('updateWorkOrderLine', { id, qty: 2000 })).rejects.toMatchObject(
      { code: 'not_found' },
    );
  });
});

describe('removeWorkOrderLine', () => {
  it('restores the stock once however often it is repeated', async () => {
    const { id } = await addPartLine(2000);

    await shop.saveMutation('removeWorkOrderLine', { id });
    await shop.saveMutation('removeWorkOrderLine', { id });

    expect(await shop.listRecords('stockMoves')).toMatchObject([
      { delta: 5000 },
      { delta: -2000 },
      { delta: 2000 },
    ]);
  });

  it('moves the whole discount to the remaining line', async () => {
    const { id } = await addPartLine(1000);
    await addPartLine(1000);
    await setDiscount({ kind: 'amount', value: 20_000 });

    await shop.saveMutation('removeWorkOrderLine', { id });

    expect(await getOrderTotal()).toBe(100_000);
  });

  it("refuses a sale's line", async () => {
    await createSale(shop);
    const [{ id }] = await shop.listRecords('lines');

    await expect(shop.saveMutation('removeWorkOrderLine', { id })).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('setWorkOrderDiscount', () => {
  it('applies a percentage also to a line added later', async () => {
    await setDiscount({ kind: 'percent', value: 1000 });

    await addPartLine(1000);

    expect(await getOrderTotal()).toBe(108_000);
  });

  it('lets a line added after "make the total 1,000" raise the total', async () => {
    await addPartLine(1000);
    await setDiscount({ kind: 'total', value: 100_000 });

    await addPartLine(1000);

    expect(await getOrderTotal()).toBe(220_000);
  });

  it('restores the total when the discount is removed', async () => {
    await addPartLine(1000);
    await setDiscount({ kind: 'amount', value: 20_000 });

    await setDiscount(null);

    expect(await getOrderTotal()).toBe(120_000);
  });
});

it.each([
  ['a new line', () => addPartLine(1000)],
  ['an edit of a line', (id) => shop.saveMutation('updateWorkOrderLine', { id, qty: 2000 })],
  ['the removal of a line', (id) => shop.saveMutation('removeWorkOrderLine', { id })],
  ['a discount', () => setDiscount({ kind: 'amount', value: 100 })],
])('refuses %s on a closed order', async (_description, saveChange) => {
  const line = await addPartLine(1000);
  await deliverWorkOrder(shop, workOrder);

  await expect(saveChange(line.id)).rejects.toMatchObject({ code: 'order_closed' });
});
