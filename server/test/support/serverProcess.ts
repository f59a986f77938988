import { exec, fork } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';
import supertest from 'supertest';
import { IDLE_WORKERS } from './invoices.js';

const SERVER_DIRECTORY = new URL('../..', import.meta.url);
const ENTRY = new URL('dev/dist/dev/commands/runAdditionalServer.js', SERVER_DIRECTORY);

/** A request that needs more memory ends the process. */
const MAX_HEAP_MEGABYTES = 256;

export async function buildServer() {
  await promisify(exec)('npm run build:dev', { cwd: SERVER_DIRECTORY });
}

/** Runs the built server in a process of its own, which `kill` ends with no chance to clean up. */
export async function startServerProcess(databaseUrl) {
  const child = fork(ENTRY, {
    execArgv: [`--max-old-space-size=${MAX_HEAP_MEGABYTES}`],
    env: { ...IDLE_WORKERS, DATABASE_URL: databaseUrl, LOG_LEVEL: 'silent' },
  });
  const exit = once(child, 'exit');
  const { url } = await new Promise((resolve, reject) => {
    child.once('message', resolve);
    child.once('exit', (exitCode) => reject(new Error(`the server exited with code ${exitCode}`)));
  });
  return {
    createClient: (accessToken) => supertest.agent(url).auth(accessToken, { type: 'bearer' }),
    kill: async () => {
      child.kill('SIGKILL');
      await exit;
    },
  };
}
