import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { startTemporaryServer } from '../../dev/processes';
import { createTestNetwork } from './testNetwork';
import { serverHttp } from './testServer';

const RENEWAL_COMMAND = path.join(__dirname, '../../server/dev/dist/src/commands/renewEpochs.js');

/** Runs a server for the calling file alone, because a restore affects every shop. */
export function setUpRestorableServer() {
  let server;
  beforeAll(async () => {
    server = await startTemporaryServer();
  });
  afterAll(() => server.stopServer());

  return {
    createShop: async () => (await serverHttp.post(`${server.url}/dev/shops`, {})).data,
    getUrl: () => server.url,
    createNetwork: () =>
      Object.assign(createTestNetwork(), {
        handleRequest: (request, sendRequest) => sendRequest({ ...request, baseURL: server.url }),
      }),
    /** The job queue is left out, because the running server polls it. */
    dumpDatabase: () =>
      execFileSync('pg_dump', ['--format=custom', '--exclude-schema=pgboss', server.databaseUrl]),
    restoreDatabase: (dump) =>
      execFileSync(
        'pg_restore',
        ['--clean', '--single-transaction', '--dbname', server.databaseUrl],
        {
          input: dump,
        },
      ),
    renewEpochs: (...commandArguments) =>
      execFileSync(process.execPath, [RENEWAL_COMMAND, ...commandArguments], {
        env: { DATABASE_URL: server.databaseUrl },
      }),
  };
}
