import { createSale, createStockItem, createTestId } from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { findSaleDetail, listFrequentlySoldItems } from './sale.queries';

describe('findSaleDetail', () => {
  it('gives null for an unknown sale', async () => {
    const client = await openOfflineClient();

    expect(await client.runQuery(findSaleDetail, createTestId())).toBeNull();
  });
});

describe('listFrequentlySoldItems', () => {
  it('lists sold items, the most often sold first', async () => {
    const client = await openOfflineClient();
    const glass = await createStockItem(client, { name: 'Cam' });
    const cable = await createStockItem(client, { name: 'Kablo' });
    await createStockItem(client, { name: 'Zil' });
    for (const { id } of [glass, cable, cable]) {
      await createSale(client, { lines: [{ stockItemId: id }] });
    }

    expect(await client.runQuery(listFrequentlySoldItems)).toMatchObject([
      { name: 'Kablo' },
      { name: 'Cam' },
    ]);
  });
});
