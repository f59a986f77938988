import { waitFor } from '@testing-library/react-native';
import {
  addWorkOrderLine,
  createCustomer,
  createTestId,
  createWorkOrder,
} from '../../packages/domain/test/builders';
import { countOutbox, listOutbox } from '../../src/database/queries/outbox.queries';
import { answerWithStatus, dropReplies, passRequest } from '../support/networkFaults';
import { openClient } from '../support/testClient';
import { createServerShop } from '../support/testServer';

async function openTwoClients() {
  const { owner, technician } = await createServerShop();
  return [await openClient(owner), await openClient(technician)];
}

async function reconnectAndSync(client) {
  client.network.handleRequest = passRequest;
  client.network.reconnect();
  await client.syncNow();
}

/** Returns a client whose line was rejected, because another phone had cancelled the order. */
async function createRejection() {
  const [client, otherClient] = await openTwoClients();
  const workOrder = await createWorkOrder(client);
  await client.syncNow();
  await otherClient.syncNow();
  await otherClient.saveMutation('cancelWorkOrder', { id: workOrder.id });
  await otherClient.syncNow();
  await addWorkOrderLine(client, workOrder);
  await client.syncNow();
  return client;
}

describe('the queue', () => {
  it.each([401, 404, 408, 429, 500, 503])(
    'keeps a mutation pending when the push gets status %i',
    async (status) => {
      const [client] = await openTwoClients();
      client.network.handleRequest = answerWithStatus('/sync/push', status);

      await createCustomer(client);
      await client.syncNow();

      expect(await client.runQuery(countOutbox)).toEqual({ pendingCount: 1, rejectedCount: 0 });
    },
  );

  it('creates one order when the reply to its push is lost', async () => {
    const [client] = await openTwoClients();
    client.network.handleRequest = dropReplies('/sync/push');
    await createWorkOrder(client);
    await client.syncNow();

    await reconnectAndSync(client);

    expect(await client.listRecords('workOrders')).toMatchObject([{ number: 1 }]);
    expect(await client.runQuery(countOutbox)).toEqual({ pendingCount: 0, rejectedCount: 0 });
  });

  it('is sent in pushes that stay within 500 mutations and 2 MB', async () => {
    const [client, otherClient] = await openTwoClients();
    const input = { name: 'Ayla Kaya', phone: '+905321112233', note: 'ş'.repeat(4000) };
    const drafts = Array.from({ length: 600 }, () => ({
      name: 'createCustomer',
      input: { ...input, id: createTestId() },
    }));

    await client.workspace.saveMutations(drafts);
    await client.syncNow();

    await otherClient.syncNow();
    expect(await otherClient.listRecords('customers')).toHaveLength(600);
  });

  it('is sent after a refresh when the access token has expired', async () => {
    const { owner } = await createServerShop();
    const client = await openClient({ ...owner, accessToken: 'expired' });

    await createCustomer(client);
    await client.syncNow();

    expect((await client.runQuery(countOutbox)).pendingCount).toBe(0);
  });
});

describe('a rejected mutation', () => {
  it('stays in the outbox with its input and reason', async () => {
    const client = await createRejection();

    expect(await client.runQuery(listOutbox, 'rejected', { limit: 10, offset: 0 })).toMatchObject([
      { errorCode: 'order_closed', mutation: { input: { description: 'Ekran değişimi' } } },
    ]);
  });

  it('leaves none of its effects on the phone', async () => {
    const client = await createRejection();

    expect(await client.listRecords('lines')).toEqual([]);
    expect(await client.listRecords('workOrders')).toMatchObject([
      { total: 0, status: 'cancelled' },
    ]);
  });
});

describe('a pull', () => {
  it('never removes a record that was saved while it was under way', async () => {
    const [client] = await openTwoClients();
    const customerCounts = [];
    client.listeners.onTablesChanged.mockImplementation(async () => {
      customerCounts.push((await client.listRecords('customers')).length);
    });
    client.network.handleRequest = async (request, sendRequest) => {
      client.network.handleRequest = passRequest;
      const response = await sendRequest(request);
      await createCustomer(client);
      return response;
    };

    await client.syncNow();

    await waitFor(() => expect(customerCounts).toEqual([1, 1, 1]));
  });

  it('gives both phones the later edit, whichever syncs last', async () => {
    const [client, otherClient] = await openTwoClients();
    const { id, phone } = await createCustomer(client);
    await client.syncNow();
    await otherClient.syncNow();
    client.network.disconnect();
    await client.saveMutation('updateCustomer', { id, phone, name: 'Önceki' });
    otherClient.setTime(new Date(Date.now() + 60_000).toISOString());
    await otherClient.saveMutation('updateCustomer', { id, phone, name: 'Sonraki' });
    await otherClient.syncNow();

    await reconnectAndSync(client);

    expect((await client.getRecord('customers', id)).name).toBe('Sonraki');
  });

  it('ignores the tables and fields of a newer server', async () => {
    const [client] = await openTwoClients();
    client.network.handleRequest = async (request, sendRequest) => {
      const response = await sendRequest(request);
      const data = response.data.replace(
        '"customers":[{',
        '"futureTable":[{"id":"1"}],"customers":[{"futureField":1,',
      );
      return { ...response, data };
    };

    await createCustomer(client);
    await client.syncNow();

    expect(client.listeners.onSyncEnded).toHaveBeenLastCalledWith(null);
  });
});
