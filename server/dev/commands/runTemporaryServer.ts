/**
 * Runs the dev server on a free port and a temporary database, for tests in a parent process. It
 * sends `{ url, databaseUrl }` when ready, and cleans up when the parent disconnects.
 */
import { once } from 'node:events';
import { migrateDatabase } from '../../src/database/migrateDatabase.js';
import { createTemporaryDatabase, dropDatabase } from '../databaseAdmin.js';
import { loadDevConfig } from '../devConfig.js';
import { startDevServer } from '../devServer.js';

const disconnection = once(process, 'disconnect');
const databaseUrl = await createTemporaryDatabase(loadDevConfig(process.env).DATABASE_URL);
try {
  await migrateDatabase(databaseUrl);
  const server = await startDevServer({
    environment: { DATABASE_URL: databaseUrl, HOST: '127.0.0.1', PORT: '0', LOG_LEVEL: 'error' },
  });
  process.send?.({ url: server.url, databaseUrl });
  await disconnection;
  await server.close();
} finally {
  await dropDatabase(databaseUrl);
}
