import {
  createCustomer,
  createSale,
  createStockItem,
  createTestId,
  createWorkOrder,
} from '../../packages/domain/test/builders';
import { openOfflineClient } from '../../test/support/testClient';
import { listCustomers } from './queries/customer.queries';
import { listSales } from './queries/saleList.queries';
import { listWorkOrders } from './queries/workOrderList.queries';

/** Enough records with one word that a search for it starts with a scan. */
const COMMON_COUNT = 1100;

function saveCommonRecords(client, name, createInput) {
  return client.workspace.saveMutations(
    Array.from({ length: COMMON_COUNT }, (_draft, index) => ({
      name,
      input: { id: createTestId(), ...createInput(1000 + index) },
    })),
  );
}

describe('a search for a common name', () => {
  let client;

  beforeEach(async () => {
    client = await openOfflineClient();
    await saveCommonRecords(client, 'createCustomer', (number) => ({
      name: `Mehmet ${number}`,
      phone: '+905321112233',
    }));
  });

  async function listNames(search, page) {
    const rows = await client.runQuery((executor) =>
      listCustomers(executor, { search, filter: 'all' }, page),
    );
    return rows.map(({ name }) => name);
  }

  it('skips the rows that do not match', async () => {
    await createCustomer(client, { name: 'Ayla Kaya' });

    expect(await listNames('meh', { limit: 2, offset: 0 })).toEqual(['Mehmet 1000', 'Mehmet 1001']);
  });

  it("keeps the list's filter", async () => {
    const { id } = await createCustomer(client, { name: 'Ali Mehmet' });
    await client.saveMutation('deleteCustomer', { id });

    expect(await listNames('meh', { limit: 1, offset: 0 })).toEqual(['Mehmet 1000']);
  });

  it('requires every term', async () => {
    await createCustomer(client, { name: 'Ali Mehmet', phone: '+905449998877' });

    expect(await listNames('meh 532', { limit: 1, offset: 0 })).toEqual(['Mehmet 1000']);
  });

  it('continues past the scanned rows', async () => {
    expect(await listNames('meh', { limit: 2, offset: 999 })).toEqual([
      'Mehmet 1999',
      'Mehmet 2000',
    ]);
  });

  it('finds an order by its customer', async () => {
    const { id: customerId } = await createCustomer(client, { name: 'Mehmet Demir' });
    await createWorkOrder(client, { customerId });
    await createWorkOrder(client);
    const params = { search: 'meh', filter: 'all', today: '2027-01-08' };

    const orders = await client.runQuery((executor) =>
      listWorkOrders(executor, params, { limit: 1, offset: 0 }),
    );

    expect(orders).toMatchObject([{ customerName: 'Mehmet Demir' }]);
  });
});

describe('a search for a common item', () => {
  it('finds the sale that holds it', async () => {
    const client = await openOfflineClient();
    await saveCommonRecords(client, 'createStockItem', (number) => ({
      name: `Kılıf ${number}`,
      buyPrice: 100,
      sellPrice: 200,
      vatRate: 20,
      qty: 0,
      minQty: 0,
    }));
    const item = await createStockItem(client, { name: 'Deri kılıf' });
    const { id } = await createSale(client, { lines: [{ stockItemId: item.id }] });
    await createSale(client);

    const sales = await client.runQuery((executor) =>
      listSales(executor, { search: 'kilif', filter: 'all' }, { limit: 1, offset: 0 }),
    );

    expect(sales).toMatchObject([{ id }]);
  });
});
