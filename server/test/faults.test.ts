import { v7 as createId } from 'uuid';
import { beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { lockPayments, startDatabaseProxy } from './support/databaseFaults.js';
import { createLineInput, IDLE_WORKERS } from './support/invoices.js';
import { buildServer, startServerProcess } from './support/serverProcess.js';
import {
  createCustomerInput,
  createMemberClient,
  createMutation,
  createShop,
} from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const BUILD_TIMEOUT_MS = 240_000;
/** More than the server's pool holds, so that connections which it fails to release exhaust it. */
const DROPPED_CONNECTION_COUNT = 11;

const server = setUpServer(IDLE_WORKERS);

beforeAll(buildServer, BUILD_TIMEOUT_MS);

/** A cash sale of 100 lira. */
function createSaleMutation(overrides = {}) {
  return createMutation('createSale', {
    id: createId(),
    lines: [createLineInput(10_000)],
    payments: [{ id: createId(), amount: 10_000, method: 'cash' }],
    ...overrides,
  });
}

async function readSalesSummary(member) {
  const { sales, cashBoxes } = await member.pullChanges();
  const numbers = sales.map(({ number }) => number).toSorted((left, right) => left - right);
  return { numbers, cash: cashBoxes[0].cash };
}

async function getPushStatus(member, mutations) {
  return (await member.http.post('/sync/push').send({ mutations })).status;
}

describe('a server that is killed during a push', () => {
  it('leaves only what it confirmed, so that a resend completes the rest', async () => {
    const { owner } = await createShop(server);
    const [confirmedSale, interruptedSale] = [createSaleMutation(), createSaleMutation()];
    const serverProcess = await startServerProcess(server.databaseUrl);
    onTestFinished(serverProcess.kill);
    const firstClient = createMemberClient(serverProcess, owner.session);
    await firstClient.pushMutations([confirmedSale]);
    const lock = await lockPayments(server.databaseUrl);
    const interruptedPush = firstClient.pushMutations([interruptedSale]).catch(({ code }) => code);
    await lock.waitForBlockedWriter();

    await serverProcess.kill();
    await lock.release();

    expect(await interruptedPush).toBe('ECONNRESET');
    expect(await readSalesSummary(owner)).toEqual({ numbers: [1], cash: 10_000 });
    await owner.pushMutations([confirmedSale, interruptedSale]);
    expect(await readSalesSummary(owner)).toEqual({ numbers: [1, 2], cash: 20_000 });
  });
});

describe('a server whose database connections drop', () => {
  it.each(['begin', 'commit'])(
    'takes a resent push once after they dropped at %s',
    async (statement) => {
      const proxy = await startDatabaseProxy(server.databaseUrl);
      const serverProcess = await startServerProcess(proxy.databaseUrl);
      onTestFinished(serverProcess.kill);
      const owner = createMemberClient(serverProcess, (await createShop(server)).owner.session);
      const mutations = [createSaleMutation()];
      proxy.droppedStatement = statement;
      for (let index = 0; index < DROPPED_CONNECTION_COUNT; index += 1) {
        expect(await getPushStatus(owner, mutations)).toBe(500);
      }
      proxy.droppedStatement = null;

      await owner.pushMutations(mutations);

      expect(await readSalesSummary(owner)).toEqual({ numbers: [1], cash: 10_000 });
    },
  );
});

describe('a second server on the same database', () => {
  let secondServer;

  beforeAll(async () => {
    secondServer = await startServerProcess(server.databaseUrl);
    return secondServer.kill;
  });

  /** Returns one owner's client of the first server and of the second. */
  async function createOwnerClients() {
    const { owner } = await createShop(server);
    return [owner, createMemberClient(secondServer, owner.session)];
  }

  it('applies and numbers once the sales that both servers receive at the same time', async () => {
    const clients = await createOwnerClients();
    const expectedNumbers = Array.from({ length: 30 }, (_value, index) => index + 1);
    const mutations = expectedNumbers.map(() => createSaleMutation());

    const results = await Promise.all(
      mutations.flatMap((mutation) => clients.map((client) => client.pushMutations([mutation]))),
    );

    expect(results.flat().filter(({ status }) => status !== 200)).toEqual([]);
    expect(await readSalesSummary(clients[1])).toEqual({ numbers: expectedNumbers, cash: 300_000 });
  });

  it("continues a pull from the first server's cursor", async () => {
    const [firstClient, secondClient] = await createOwnerClients();
    await secondClient.pushMutations([createSaleMutation()]);
    const { cursor } = await firstClient.pullPage();

    await firstClient.pushMutations([createSaleMutation()]);

    expect((await secondClient.pullPage(cursor)).changes.sales).toMatchObject([{ number: 2 }]);
  });

  it('takes a resent push once after PostgreSQL terminated its connection', async () => {
    const [, owner] = await createOwnerClients();
    const mutations = [createSaleMutation()];
    const lock = await lockPayments(server.databaseUrl);
    const interruptedPush = getPushStatus(owner, mutations);
    await lock.waitForBlockedWriter();
    await lock.terminateBlockedWriter();
    expect(await interruptedPush).toBe(500);
    await lock.release();

    await owner.pushMutations(mutations);

    expect(await readSalesSummary(owner)).toEqual({ numbers: [1], cash: 10_000 });
  });

  describe('with its heap of 256 MB', () => {
    const nestedArrays = '['.repeat(1_000_000) + ']'.repeat(1_000_000);
    const nestedObjects = `${'{"a":'.repeat(300_000)}0${'}'.repeat(300_000)}`;
    const createArrayJson = (itemJson, length) => `[${Array(length).fill(itemJson).join(',')}]`;
    const createPushJson = (mutations, valueJson) =>
      JSON.stringify({ mutations }).replaceAll('"VALUE"', valueJson);
    const createCustomerJson = (fieldName, valueJson) =>
      createPushJson(
        [createMutation('createCustomer', createCustomerInput({ [fieldName]: 'VALUE' }))],
        valueJson,
      );
    const createSalesJson = (length, linesJson) =>
      createPushJson(
        Array.from({ length }, () => createSaleMutation({ lines: 'VALUE' })),
        linesJson,
      );

    it.each([
      ['600,000 empty mutations', createPushJson('VALUE', createArrayJson('{}', 600_000))],
      ['a sale of 600,000 empty lines', createSalesJson(1, createArrayJson('{}', 600_000))],
      ['500 sales of 200 empty lines', createSalesJson(500, createArrayJson('{}', 200))],
      ['arrays nested 1,000,000 deep', createSalesJson(1, nestedArrays)],
      ['objects nested 300,000 deep', createCustomerJson('name', nestedObjects)],
      [
        'a mutation name nested 1,000,000 deep',
        createPushJson([createMutation('VALUE', {})], nestedArrays),
      ],
      ['a number of 2,000,000 digits', createSalesJson(1, `[{"qty":${'9'.repeat(2_000_000)}}]`)],
      ['a phone of 2,000,000 digits', createCustomerJson('phone', `"+${'9'.repeat(2_000_000)}"`)],
      [
        'an email of 1,000,000 labels',
        createCustomerJson('email', `"a@${'a.'.repeat(1_000_000)}"`),
      ],
      [
        'a note of 300,000 control characters',
        createCustomerJson('note', `"${'\\u0001'.repeat(300_000)}"`),
      ],
    ])('refuses %s with a short message', async (_description, json) => {
      const [, owner] = await createOwnerClients();

      const { body } = await owner.http.post('/sync/push').type('json').send(json);

      const error = body.results?.at(-1).error ?? body;
      expect(error.code).toBe('invalid_input');
      expect(error.message.length).toBeLessThan(1000);
    });
  });
});
