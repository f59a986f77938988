import { ApiClient } from '../../src/api/apiClient';
import { SessionStore } from '../../src/api/sessionStore';
import { SqliteRecordReader } from '../../src/database/recordReader';
import { RECORD_TABLES } from '../../src/database/recordTables';
import { Workspace } from '../../src/sync/workspace';
import { createLocalShop } from './localShop';
import { createMemoryStorage } from './memoryStorage';
import { createNodeSqlite } from './nodeSqlite';
import { createTestNetwork } from './testNetwork';
import { SERVER_URL } from './testServer';

const openWorkspaces = [];

afterEach(() => Promise.all(openWorkspaces.splice(0).map((workspace) => workspace.close())));

/** What the record builders and assertions use, over the workspace that `getWorkspace` returns. */
export function createRecordAccess(getWorkspace) {
  const runQuery = (query, ...parameters) =>
    getWorkspace().database.read((executor) => query(executor, ...parameters));
  return {
    runQuery,
    saveMutation: (name, input) => getWorkspace().saveMutations([{ name, input }]),
    getRecord: (table, id) =>
      runQuery((executor) => new SqliteRecordReader(executor).get(table, id)),
    listRecords: (table) =>
      runQuery((executor) =>
        executor.select().from(RECORD_TABLES[table]).orderBy(RECORD_TABLES[table].id),
      ),
    syncNow: () => getWorkspace().scheduler.requestSync(),
    /** Dates the following mutations from `instant` on. */
    setTime: (instant) =>
      getWorkspace().clock.reset({
        clockOffsetMs: Date.parse(instant) - Date.now(),
        clockFloor: new Date(instant).toISOString(),
      }),
  };
}

/** Opens the app's data layer and sync for `session`, with no screens. It syncs only after a save. */
export async function openClient(
  session,
  { sqlite = createNodeSqlite(), network = createTestNetwork() } = {},
) {
  const sessionStore = new SessionStore(createMemoryStorage());
  await sessionStore.saveSession(session);
  const listeners = {
    onSessionExpired: jest.fn(),
    onTablesChanged: jest.fn(),
    onProgress: jest.fn(),
    onSyncEnded: jest.fn(),
  };
  const api = new ApiClient({
    ...listeners,
    apiUrl: SERVER_URL,
    sessionStore,
    httpAdapter: network.httpAdapter,
  });
  const { membership } = session.account;
  const workspace = await Workspace.open({ ...membership, ...listeners, sqlite, api });
  openWorkspaces.push(workspace);
  await workspace.scheduler.requestSync();
  return {
    ...createRecordAccess(() => workspace),
    ...membership,
    workspace,
    api,
    sqlite,
    network,
    listeners,
  };
}

/** Opens the data layer on a new shop, with no server. */
export async function openOfflineClient(shopOptions = {}) {
  const sqlite = createNodeSqlite();
  const session = await createLocalShop(sqlite, shopOptions);
  return openClient(session, { sqlite, network: createTestNetwork({ isOnline: false }) });
}
