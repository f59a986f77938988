import { once } from 'node:events';
import { createServer } from 'node:net';
import { availableParallelism } from 'node:os';
import { expect } from '@playwright/test';
import { startExpo, startTemporaryServer } from '../../dev/processes';

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Builds the bundle once, so that no test's timeout includes it. */
async function buildBundle(appUrl) {
  await expect(() => fetch(appUrl)).toPass({ timeout: 180_000 });
  const html = await (await fetch(appUrl)).text();
  const response = await fetch(new URL(/<script src="([^"]+)"/.exec(html)[1], appUrl));
  const body = await response.text();
  if (!response.ok) throw new Error(`Metro could not build the bundle: ${body}`);
}

export default async function startPreview() {
  const server = await startTemporaryServer();
  const port = await findFreePort();
  // By default Metro leaves a core idle, which doubles a cold build on two cores.
  const expoArguments = [
    '--localhost',
    `--port=${port}`,
    `--max-workers=${availableParallelism()}`,
  ];
  const expo = startExpo(server.url, expoArguments, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { CI: '1' },
  });
  process.env.TEST_SERVER_URL = server.url;
  process.env.TEST_APP_URL = `http://localhost:${port}`;

  async function stopPreview() {
    expo.kill();
    await server.stopServer();
  }
  try {
    await buildBundle(process.env.TEST_APP_URL);
  } catch (error) {
    await stopPreview();
    throw error;
  }
  return stopPreview;
}
