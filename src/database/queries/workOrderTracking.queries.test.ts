import { getWorkOrderCode } from '@tezgah/domain';
import { createWorkOrder } from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { listWorkOrders } from './workOrderList.queries';
import { findScannedWorkOrderId, findTrackingUrl } from './workOrderTracking.queries';

let client;
let order;

beforeEach(async () => {
  client = await openOfflineClient();
  order = await createWorkOrder(client, { trackingToken: 'a'.repeat(32) });
  await createWorkOrder(client, { trackingToken: 'b'.repeat(32) });
});

it("finds an order by its receipt's link", async () => {
  const trackingUrl = await client.runQuery(findTrackingUrl, order);

  expect(await client.runQuery(findScannedWorkOrderId, trackingUrl)).toBe(order.id);
});

it('finds no order for a product barcode', async () => {
  expect(await client.runQuery(findScannedWorkOrderId, '8690000000012')).toBeNull();
});

it('lists an order for its code in lower case', async () => {
  const params = {
    search: getWorkOrderCode(order.id).toLowerCase(),
    filter: 'all',
    today: '2027-01-08',
  };

  expect(await client.runQuery(listWorkOrders, params, { limit: 5, offset: 0 })).toMatchObject([
    { id: order.id },
  ]);
});
