import { execSync, fork } from 'node:child_process';
import { once } from 'node:events';
import supertest from 'supertest';
import { beforeAll, expect, inject, it, onTestFinished, vi } from 'vitest';
import { createTemporaryDatabase, dropDatabase } from '../dev/databaseAdmin.js';
import { FakeIntegrator } from '../dev/integrator/fakeIntegrator.js';
import { issueNewInvoice, WAIT_OPTIONS, waitForInvoice } from './support/invoices.js';
import { createMemberClient, createShop } from './support/shops.js';

const INTEGRATOR_KEY = 'test-recovery';
const BUILD_TIMEOUT_MS = 180_000;

// Only a process of its own can be killed, and Node runs the server only from its build.
beforeAll(() => void execSync('npm run --silent build:dev'), BUILD_TIMEOUT_MS);

async function startServerProcess(environment) {
  const child = fork('dev/dist/dev/main.js', { env: environment, execArgv: [], silent: true });
  const exit = once(child, 'exit');
  async function killProcess() {
    child.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  const [{ url }] = await once(child, 'message');
  const createClient = (accessToken = '') =>
    supertest.agent(url).auth(accessToken, { type: 'bearer' });
  return { createClient, killProcess };
}

async function createEnvironment(integrator) {
  const databaseUrl = await createTemporaryDatabase(inject('templateUrl'), inject('templateUrl'));
  onTestFinished(() => dropDatabase(databaseUrl));
  onTestFinished(() => integrator.close());
  return {
    DATABASE_URL: databaseUrl,
    HOST: '127.0.0.1',
    PORT: '0',
    INTEGRATOR_URL: await integrator.listen(),
    INTEGRATOR_TIMEOUT_MS: '1000',
  };
}

it('completes an invoice, and sends it once, after its server is killed mid-send', async () => {
  const integrator = new FakeIntegrator();
  const account = integrator.getAccount(INTEGRATOR_KEY);
  account.mode = 'stall';
  const environment = await createEnvironment(integrator);
  const firstServer = await startServerProcess(environment);
  const { owner } = await createShop(firstServer);
  await owner.http.put('/invoice-settings/integrator-key').send({ key: INTEGRATOR_KEY });
  const { id } = await issueNewInvoice(owner);
  await vi.waitUntil(() => account.submissions.length > 0, WAIT_OPTIONS);

  await firstServer.killProcess();
  const secondServer = await startServerProcess(environment);

  await waitForInvoice(createMemberClient(secondServer, owner.session), id, { status: 'accepted' });
  expect(account.submissions).toHaveLength(1);
});
