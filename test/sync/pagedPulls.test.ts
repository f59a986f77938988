import { execFileSync } from 'node:child_process';
import { AxiosError } from 'axios';
import BetterSqlite from 'better-sqlite3';
import { sql } from 'drizzle-orm';
import { startTemporaryServer } from '../../dev/processes';
import { createCustomer, createWorkOrder } from '../../packages/domain/test/builders';
import { getSyncState } from '../../src/database/queries/syncState.queries';
import { customers } from '../../src/database/tables/customer.tables';
import { stagedPages } from '../../src/database/tables/sync.tables';
import { createNodeSqlite } from '../support/nodeSqlite';
import { openClient } from '../support/testClient';
import { createTestNetwork } from '../support/testNetwork';
import { serverHttp } from '../support/testServer';

/** A page spans 5,000 versions, so customers with these versions make three pages. */
const CUSTOMER_VERSIONS = [2500, 7500, 12_500];
const CREDENTIAL = { kind: 'password', secret: 'gizli-parola' };

let server;
let shop;
let workOrder;
/** The name and the database of the technician before the owner added the customers. */
let staleDatabaseEntry;

/** Calls `onPull` before each pull with its number, from 1, and returns the requested versions. */
function watchPulls(network, onPull = async (_pullNumber) => {}) {
  const versions = [];
  network.handleRequest = async (request, sendRequest) => {
    if (request.url === '/sync/pull') {
      await onPull(versions.push(Number(request.params.since.split('.')[1] ?? 0)));
    }
    return sendRequest({ ...request, baseURL: server.url });
  };
  return versions;
}

function createNetwork({ isOnline = true } = {}) {
  const network = createTestNetwork({ isOnline });
  watchPulls(network);
  return network;
}

function openTechnicianClient() {
  return openClient(shop.technician, { network: createNetwork() });
}

beforeAll(async () => {
  server = await startTemporaryServer();
  shop = (await serverHttp.post(`${server.url}/dev/shops`, {})).data;
  const owner = await openClient(shop.owner, { network: createNetwork() });
  workOrder = await createWorkOrder(owner);
  await owner.syncNow();
  [staleDatabaseEntry] = (await openTechnicianClient()).sqlite.databases;

  await owner.saveMutation('setScreenLock', { workOrderId: workOrder.id, credential: CREDENTIAL });
  await owner.syncNow();
  for (const version of CUSTOMER_VERSIONS) {
    const statement = `update business_counters set last_version = ${version - 1}`;
    execFileSync('psql', ['--command', statement, server.databaseUrl]);
    await createCustomer(owner, { city: 'İzmir' });
    await owner.syncNow();
  }
});

afterAll(() => server.stopServer());

function failPull(network, failingPullNumber) {
  return watchPulls(network, async (pullNumber) => {
    if (pullNumber === failingPullNumber) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    }
  });
}

function countStagedPages(client) {
  return client.runQuery((executor) => executor.$count(stagedPages));
}

/** Counts the customers of the three pages that have their `city`. */
function countPulledCustomers(client) {
  return client.runQuery((executor) => executor.$count(customers, sql`city = 'İzmir'`));
}

describe('the first sync', () => {
  /** Returns a client that lost its connection at the third page. */
  async function openInterruptedClient() {
    const network = createTestNetwork();
    const versions = failPull(network, 3);
    return { client: await openClient(shop.technician, { network }), versions };
  }

  it('reports its progress after each page', async () => {
    const client = await openTechnicianClient();

    const { calls } = client.listeners.onProgress.mock;
    expect(calls.map(([progress]) => Math.round(100 * progress))).toEqual([40, 80, 100]);
  });

  it('does not count as synced while a page is missing', async () => {
    const { client } = await openInterruptedClient();

    expect((await client.runQuery(getSyncState)).syncedAt).toBeNull();
  });

  it('resumes after the last stored page', async () => {
    const { client, versions } = await openInterruptedClient();

    await client.syncNow();

    expect(versions).toEqual([0, 5000, 10_000, 10_000]);
    expect(await countPulledCustomers(client)).toBe(3);
  });
});

describe('a later pull of several pages', () => {
  /** Returns a client that is three pages behind the server. */
  async function openStaleClient() {
    const [name, database] = staleDatabaseEntry;
    const sqlite = createNodeSqlite();
    sqlite.databases.set(name, new BetterSqlite(database.serialize()));
    const network = createNetwork({ isOnline: false });
    const client = await openClient(shop.technician, { sqlite, network });
    network.reconnect();
    return client;
  }

  it('shows no page before it has the last one', async () => {
    const client = await openStaleClient();
    const counts = [];
    watchPulls(client.network, async () => void counts.push(await countPulledCustomers(client)));

    await client.syncNow();

    expect([...counts, await countPulledCustomers(client)]).toEqual([0, 0, 0, 3]);
  });

  it('keeps the earlier pages on disk only until it ends', async () => {
    const client = await openStaleClient();
    const counts = [];
    watchPulls(client.network, async () => void counts.push(await countStagedPages(client)));

    await client.syncNow();

    expect([...counts, await countStagedPages(client)]).toEqual([0, 1, 2, 0]);
  });

  it('stores the screen lock of an earlier page', async () => {
    const client = await openStaleClient();

    await client.syncNow();

    expect((await client.getRecord('screenLocks', workOrder.id)).credential).toEqual(CREDENTIAL);
  });

  it('leaves no screen lock on disk when it fails', async () => {
    const client = await openStaleClient();
    failPull(client.network, 3);

    await client.syncNow();

    const [database] = client.sqlite.databases.values();
    expect(database.serialize().includes(CREDENTIAL.secret)).toBe(false);
  });

  it('completes after a failed attempt', async () => {
    const client = await openStaleClient();
    failPull(client.network, 3);
    await client.syncNow();

    await client.syncNow();

    expect(await countPulledCustomers(client)).toBe(3);
  });
});

describe('the backfill after an upgrade that adds a column', () => {
  async function openUpgradedClient() {
    const client = await openTechnicianClient();
    await client.workspace.database.write(async (executor) => {
      await executor.run(sql`update customers set city = null`);
      await executor.run(sql`update sync_states set schema_signature = 'earlier'`);
    });
    return client;
  }

  it('fills the column one page in each sync', async () => {
    const client = await openUpgradedClient();
    const counts = [];
    client.listeners.onSyncEnded.mockImplementation(() =>
      counts.push(countPulledCustomers(client)),
    );

    await client.syncNow();

    expect(await Promise.all(counts)).toEqual([1, 2, 3]);
  });

  it('resumes after the last stored page', async () => {
    const client = await openUpgradedClient();
    failPull(client.network, 3);
    await client.syncNow();
    const versions = watchPulls(client.network);

    await client.syncNow();

    expect(versions[0]).toBe(5000);
    expect(await countPulledCustomers(client)).toBe(3);
  });

  it('keeps an edit that is saved after the page with the old row has arrived', async () => {
    const client = await openUpgradedClient();
    const { customerId: id } = workOrder;
    const names = [];
    watchPulls(client.network, async (pullNumber) => {
      if (pullNumber !== 2) return;
      client.listeners.onTablesChanged.mockImplementation(() =>
        names.push(client.getRecord('customers', id).then(({ name }) => name)),
      );
      await client.saveMutation('updateCustomer', { id, name: 'Yeni', phone: '+905321112233' });
    });

    await client.syncNow();

    expect(new Set(await Promise.all(names))).toEqual(new Set(['Yeni']));
  });
});
