/**
 * Runs the dev server on the migrated database at `DATABASE_URL`, for a test in a parent process
 * that kills it. It sends `{ url }` when ready, and ends when the parent disconnects.
 */
import { once } from 'node:events';
import { startDevServer } from '../devServer.js';

const disconnection = once(process, 'disconnect');
const server = await startDevServer({
  environment: { ...process.env, HOST: '127.0.0.1', PORT: '0' },
});
process.send?.({ url: server.url });
await disconnection;
await server.close();
