import { ApiClient } from '../../src/api/apiClient';
import { SessionStore } from '../../src/api/sessionStore';
import { listOutbox } from '../../src/database/queries/outbox.queries';
import { getSyncState } from '../../src/database/queries/syncState.queries';
import { RECORD_TABLES } from '../../src/database/recordTables';
import { Workspace } from '../../src/sync/workspace';
import { createMemoryStorage } from '../support/memoryStorage';
import { createNodeSqlite } from '../support/nodeSqlite';
import { AppProcess } from './appProcess';
import { FaultyNetwork } from './faultyNetwork';

/** Larger than the outbox of any history. */
const OUTBOX_PAGE = { limit: 1000, offset: 0 };

/** The app's data layer and sync engine, with a record of what its user did and was told. */
export class SimulatedPhone {
  clockErrorMs = 0;
  /** Each `{ name, input }` that the app reported as saved, in order. */
  savedDrafts = [];
  /** The rejected mutations that the user has sent again or discarded. */
  dismissedIds = new Set();
  /** What the app reported although no injected fault explains it. */
  appErrors = [];
  memberId;
  network;
  appProcess;
  api;
  private workspace;
  private readonly sqlite = createNodeSqlite();
  private readonly secureStorage = createMemoryStorage();

  constructor(
    private readonly serverUrl,
    readonly log,
  ) {
    this.network = new FaultyNetwork(log);
  }

  async signIn(session) {
    this.memberId = session.account.membership.memberId;
    await new SessionStore(this.secureStorage).saveSession(session);
    await this.restartApp();
    await this.syncNow();
  }

  /** Kills the app, and starts it from its stored data alone. */
  async restartApp() {
    this.appProcess?.kill();
    this.network.disconnect();
    const appProcess = new AppProcess(this.sqlite);
    const sessionStore = new SessionStore(this.secureStorage);
    const { account } = await sessionStore.loadSession();
    this.appProcess = appProcess;
    this.api = new ApiClient({
      apiUrl: this.serverUrl,
      sessionStore,
      onSessionExpired: () => this.appErrors.push('the session expired'),
      httpAdapter: (request) =>
        appProcess.runUnlessKilled(() => this.network.handleRequest(request)),
    });
    this.workspace = await Workspace.open({
      ...account.membership,
      api: this.api,
      sqlite: appProcess.createSqlite(),
      onTablesChanged: () => {},
      onProgress: () => {},
      onSyncEnded: (errorCode) => {
        if (errorCode === 'unexpected') this.appErrors.push('a sync failed unexpectedly');
      },
    });
  }

  /** The phone is online only during this call. Its requests meet the `faults` in order. */
  async syncNow(faults = []) {
    this.network.connect(faults);
    await this.workspace.scheduler.requestSync();
    this.network.disconnect();
  }

  async saveMutation(name, input) {
    this.log(`${name} ${JSON.stringify(input)}`);
    await this.workspace.saveMutations([{ name, input }]);
    this.savedDrafts.push({ name, input });
  }

  async retryMutation({ id, name, input }) {
    this.log(`retries the rejected ${name}`);
    await this.workspace.retryMutation(id);
    this.dismissedIds.add(id);
    this.savedDrafts.push({ name, input });
  }

  async discardMutation({ id, name }) {
    this.log(`discards the rejected ${name}`);
    await this.workspace.discardMutation(id);
    this.dismissedIds.add(id);
  }

  listRecords(tableName) {
    const table = RECORD_TABLES[tableName];
    return this.workspace.database.read((executor) =>
      executor.select().from(table).orderBy(table.id),
    );
  }

  async getRecord(tableName, id) {
    return (await this.listRecords(tableName)).find((record) => record.id === id);
  }

  async getCursor() {
    return (await this.workspace.database.read(getSyncState)).cursor;
  }

  listOutbox(state) {
    return this.workspace.database.read((executor) => listOutbox(executor, state, OUTBOX_PAGE));
  }

  close() {
    this.appProcess?.kill();
    for (const database of this.sqlite.databases.values()) database.close();
  }
}
