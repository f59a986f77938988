import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { Client } from 'pg';
import { expect, onTestFinished, vi } from 'vitest';
import { WAIT_OPTIONS } from './invoices.js';

const DEFAULT_POSTGRES_PORT = 5432;

/** Locks the table `payments`, so that the push of a sale stops after its first writes. */
export async function lockPayments(databaseUrl) {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  onTestFinished(() => client.end());
  await client.query('begin; lock table payments in exclusive mode');

  const blockedBackends =
    'pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))';
  return {
    waitForBlockedWriter: () =>
      vi.waitFor(async () => {
        expect((await client.query(`select from ${blockedBackends}`)).rowCount).toBe(1);
      }, WAIT_OPTIONS),
    terminateBlockedWriter: () =>
      client.query(`select pg_terminate_backend(pid) from ${blockedBackends}`),
    release: () => client.query('rollback'),
  };
}

/** Relays connections to `databaseUrl`, and drops each one that sends `droppedStatement`. */
export async function startDatabaseProxy(databaseUrl) {
  const url = new URL(databaseUrl);
  const databaseAddress = { host: url.hostname, port: Number(url.port || DEFAULT_POSTGRES_PORT) };
  const proxy = { databaseUrl: '', droppedStatement: null };

  const listener = createServer({ noDelay: true }, (serverSocket) => {
    const databaseSocket = connect({ ...databaseAddress, noDelay: true });
    for (const socket of [serverSocket, databaseSocket]) socket.on('error', () => socket.destroy());
    serverSocket.on('close', () => databaseSocket.end());
    databaseSocket.on('close', () => serverSocket.destroy());
    databaseSocket.on('data', (bytes) => serverSocket.write(bytes));
    serverSocket.on('data', (bytes) => {
      // The statement itself still runs, so a dropped `commit` is one whose reply is lost.
      databaseSocket.write(bytes);
      if (proxy.droppedStatement && bytes.includes(proxy.droppedStatement)) serverSocket.destroy();
    });
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void listener.close());

  url.host = `127.0.0.1:${listener.address().port}`;
  proxy.databaseUrl = url.href;
  return proxy;
}
