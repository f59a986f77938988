import {
  createCustomer,
  createWorkOrder,
  deliverWorkOrder,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import {
  listRecentFaults,
  listReturningCustomers,
  listWarrantedOrders,
} from './workOrderIntake.queries';

function lookUpCustomers(client, params) {
  return client.runQuery(listReturningCustomers, params);
}

it('finds a customer by the start of their number, with their devices and orders', async () => {
  const client = await openOfflineClient();
  await createWorkOrder(client);

  expect(await lookUpCustomers(client, { search: '532111' })).toMatchObject([
    {
      name: 'Ayla Kaya',
      devices: [{ model: 'iPhone 13' }],
      orderCount: 1,
      recentOrders: [{ fault: 'Ekran kırık' }],
    },
  ]);
});

it('finds nobody for an empty search', async () => {
  const client = await openOfflineClient();
  await createCustomer(client);

  expect(await lookUpCustomers(client, { search: '' })).toEqual([]);
});

it('includes a deleted customer who is asked for by id', async () => {
  const client = await openOfflineClient();
  const { id } = await createCustomer(client);
  await client.saveMutation('deleteCustomer', { id });

  expect(await lookUpCustomers(client, { search: '532111', customerId: id })).toMatchObject([
    { id },
  ]);
});

it('lists recent faults with the type of their device', async () => {
  const client = await openOfflineClient();
  await createWorkOrder(client, { fault: 'Şebeke yok' });

  expect(await client.runQuery(listRecentFaults)).toEqual([
    { fault: 'Şebeke yok', deviceType: 'phone' },
  ]);
});

it.each([
  ['2026-09-02', 1],
  ['2026-09-03', 0],
])('on %s lists %i warranted orders for a delivery on 2 March', async (today, expectedCount) => {
  const client = await openOfflineClient();
  client.setTime('2026-03-02T06:00:00Z');
  const { deviceId } = await deliverWorkOrder(client, await createWorkOrder(client));

  expect(await client.runQuery(listWarrantedOrders, { deviceId, today })).toHaveLength(
    expectedCount,
  );
});
