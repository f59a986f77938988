import {
  createCustomer,
  createSale,
  createStockItem,
  createTestId,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { countSales, listSales } from './saleList.queries';

let client;

beforeEach(async () => {
  client = await openOfflineClient();
});

function listPage(params = {}, page = { limit: 40, offset: 0 }) {
  return client.runQuery(listSales, { filter: 'all', ...params }, page);
}

async function createSaleAt(instant) {
  client.setTime(instant);
  await createSale(client);
}

describe('listSales', () => {
  it('names the items of a sale in their order', async () => {
    const lines = ['Kılıf', 'Cam'].map((description) => ({ description, unitPrice: 50_000 }));
    await createSale(client, { lines });

    expect(await listPage()).toMatchObject([{ itemNames: 'Kılıf, Cam', customerName: null }]);
  });

  it('totals each Istanbul day, also beyond the page', async () => {
    await createSaleAt('2026-03-09T20:30Z');
    await createSaleAt('2026-03-09T21:30Z');
    await createSaleAt('2026-03-10T09:00Z');

    expect(await listPage({}, { limit: 2, offset: 1 })).toMatchObject([
      { dayTotal: 240_000 },
      { dayTotal: 120_000 },
    ]);
  });

  it('finds a sale by its customer, with no day total', async () => {
    await createSale(client, { customerId: (await createCustomer(client)).id });
    await createSale(client);

    expect(await listPage({ search: 'ayla' })).toMatchObject([
      { customerName: 'Ayla Kaya', dayTotal: null },
    ]);
  });

  it('finds a sale by a stock item that it sold', async () => {
    const item = await createStockItem(client, { name: 'Işık sensörü' });
    const sale = await createSale(client, { lines: [{ stockItemId: item.id }] });
    await createSale(client);

    expect(await listPage({ search: 'ISIK' })).toMatchObject([{ id: sale.id }]);
  });

  it('lists the sales of one customer', async () => {
    const { id: customerId } = await createCustomer(client);
    const sale = await createSale(client, { customerId });
    await createSale(client);

    expect(await listPage({ customerId })).toMatchObject([{ id: sale.id }]);
  });
});

describe('listSales with a search for an item', () => {
  const FIRST_ROW = { limit: 1, offset: 0 };
  let line;

  beforeEach(async () => {
    line = { stockItemId: (await createStockItem(client, { name: 'Kılıf' })).id };
    client.setTime('2026-03-09T09:00Z');
  });

  it('counts a sale with two matching lines as one row', async () => {
    const olderSale = await createSale(client, { lines: [line] });
    client.setTime('2026-03-10T09:00Z');
    await createSale(client, { lines: [line, line], payments: [{ amount: 240_000 }] });

    expect(await listPage({ search: 'kilif' }, { limit: 1, offset: 1 })).toMatchObject([
      { id: olderSale.id },
    ]);
  });

  it('applies the filter before it limits the page', async () => {
    const { id: customerId } = await createCustomer(client);
    const unpaidSale = await createSale(client, { customerId, lines: [line], payments: [] });
    client.setTime('2026-03-10T09:00Z');
    await createSale(client, { lines: [line] });

    expect(await listPage({ search: 'kilif', filter: 'onAccount' }, FIRST_ROW)).toMatchObject([
      { id: unpaidSale.id },
    ]);
  });

  it('orders a sale by its own time, not by that of its return', async () => {
    const { id: customerId } = await createCustomer(client);
    const saleLineId = createTestId();
    const lines = [{ ...line, id: saleLineId }];
    const returnedSale = await createSale(client, { customerId, lines, payments: [] });
    client.setTime('2026-03-10T09:00Z');
    const newerSale = await createSale(client, { lines: [line] });
    client.setTime('2026-03-11T09:00Z');
    await client.saveMutation('createSaleReturn', {
      id: createTestId(),
      saleId: returnedSale.id,
      lines: [{ saleLineId, qty: 1000 }],
    });

    expect(await listPage({ search: 'kilif' }, FIRST_ROW)).toMatchObject([{ id: newerSale.id }]);
  });
});

describe('countSales', () => {
  it('counts the sales of each filter', async () => {
    const { id: customerId } = await createCustomer(client);
    const saleLineId = createTestId();
    await createSale(client);
    await createSale(client, { customerId, payments: [{ amount: 100 }] });
    const sale = await createSale(client, {
      customerId,
      lines: [{ id: saleLineId }],
      payments: [],
    });
    await client.saveMutation('createSaleReturn', {
      id: createTestId(),
      saleId: sale.id,
      lines: [{ saleLineId, qty: 1000 }],
    });

    expect(await client.runQuery(countSales)).toEqual({ all: 3, onAccount: 2, returned: 1 });
  });
});
