import { AxiosError } from 'axios';
import { createTestId } from '../../packages/domain/test/builders';
import { getSyncState } from '../../src/database/queries/syncState.queries';
import { openClient } from '../support/testClient';
import { createTestNetwork } from '../support/testNetwork';
import { createServerShop } from '../support/testServer';

/** Three pages. */
const CUSTOMER_COUNT = 10_500;

let session;

beforeAll(async () => {
  const { owner, technician } = await createServerShop();
  const client = await openClient(owner);
  await client.workspace.saveMutations(
    Array.from({ length: CUSTOMER_COUNT }, () => ({
      name: 'createCustomer',
      input: { id: createTestId(), name: 'Ayla', phone: '+905321112233' },
    })),
  );
  await client.syncNow();
  session = technician;
});

/** Returns a client whose first sync lost its connection at the third page. */
async function openInterruptedClient() {
  const network = createTestNetwork();
  const requestedVersions = [];
  network.handleRequest = (request, sendRequest) => {
    requestedVersions.push(request.params.since.split('.')[1] ?? '0');
    if (requestedVersions.length !== 3) return sendRequest(request);
    throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, request);
  };
  return { client: await openClient(session, { network }), requestedVersions };
}

it('reports its progress after each page', async () => {
  const client = await openClient(session);

  const { calls } = client.listeners.onProgress.mock;
  expect(calls.map(([progress]) => Math.round(100 * progress))).toEqual([48, 95, 100]);
});

it('does not count as synced while a page is missing', async () => {
  const { client } = await openInterruptedClient();

  expect((await client.runQuery(getSyncState)).syncedAt).toBeNull();
});

it('resumes after the last stored page', async () => {
  const { client, requestedVersions } = await openInterruptedClient();

  await client.syncNow();

  expect(requestedVersions).toEqual(['0', '5000', '10000', '10000']);
  expect(await client.listRecords('customers')).toHaveLength(10_500);
});
