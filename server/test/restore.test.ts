import { toShopDay } from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { expect, it } from 'vitest';
import { Database } from '../src/database/database.js';
import { renewEpochs } from '../src/restore/renewEpochs.js';
import { epochRenewalSchema } from '../src/restore/restore.dto.js';
import { IDLE_WORKERS, issueNewInvoice } from './support/invoices.js';
import { createIntakeMutations, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const SERIES = `UST${toShopDay(new Date().toISOString()).slice(0, 4)}`;

const server = setUpServer(IDLE_WORKERS);

function runRenewal(options = {}) {
  return renewEpochs(server.getProvider(Database).orm, epochRenewalSchema.parse(options));
}

/** Creates an order, a sale and an invoice, and returns their numbers. */
async function takeNextNumbers(member) {
  const { cursor } = await member.pullPage();
  await member.pushMutations(createIntakeMutations());
  const invoice = await issueNewInvoice(member);
  const { workOrders, sales } = (await member.pullPage(cursor)).changes;
  return [workOrders[0].number, sales[0].number, invoice.number];
}

async function createOwnerWithFirstNumbers() {
  const { owner } = await createShop(server);
  await takeNextNumbers(owner);
  return owner;
}

it('refuses a pull with the cursor of an earlier epoch', async () => {
  const { owner } = await createShop(server);
  const { cursor } = await owner.pullPage();
  await runRenewal();

  const { status, body } = await owner.http.get('/sync/pull').query({ since: cursor });

  expect([status, body.code]).toEqual([409, 'epoch_changed']);
});

it('stores nothing of a push with the cursor of an earlier epoch', async () => {
  const { owner } = await createShop(server);
  const { cursor } = await owner.pullPage();
  await runRenewal();

  const { body } = await owner.http
    .post('/sync/push')
    .send({ cursor, mutations: createIntakeMutations() });

  expect(body.code).toBe('epoch_changed');
  expect((await owner.pullChanges()).customers).toEqual([]);
});

it('skips 20,000 order, sale and invoice numbers by default', async () => {
  const owner = await createOwnerWithFirstNumbers();

  await runRenewal();

  expect(await takeNextNumbers(owner)).toEqual([20_002, 20_002, `${SERIES}000020002`]);
});

it('skips the numbers of an invoice series that began after the backup', async () => {
  const { owner } = await createShop(server);

  await runRenewal({ skipCount: '50' });

  expect((await issueNewInvoice(owner)).number).toBe(`${SERIES}000000051`);
});

it('continues without a gap after the numbers that the operator states', async () => {
  const owner = await createOwnerWithFirstNumbers();
  const invoices = [{ kind: 'e_archive', number: `${SERIES}000000057` }];

  await runRenewal({
    lastNumbers: [{ businessId: owner.businessId, workOrder: 412, sale: 1290, invoices }],
  });

  expect(await takeNextNumbers(owner)).toEqual([413, 1291, `${SERIES}000000058`]);
});

it('skips only the counters for which the operator states no number', async () => {
  const owner = await createOwnerWithFirstNumbers();

  await runRenewal({ lastNumbers: [{ businessId: owner.businessId, sale: 1, invoices: [] }] });

  expect(await takeNextNumbers(owner)).toEqual([20_002, 2, `${SERIES}000000002`]);
});

it.each([
  ['a sale number that the database has passed', { sale: 0 }, 'invalid_input'],
  [
    'an invoice number that the database has passed',
    { invoices: [{ kind: 'e_archive', number: `${SERIES}000000000` }] },
    'invalid_input',
  ],
  ['an unknown business', { businessId: createId() }, 'not_found'],
])('changes nothing when the operator states %s', async (_title, stated, expectedCode) => {
  const owner = await createOwnerWithFirstNumbers();
  const { cursor } = await owner.pullPage();

  const renewal = runRenewal({ lastNumbers: [{ businessId: owner.businessId, ...stated }] });

  await expect(renewal).rejects.toMatchObject({ code: expectedCode });
  expect((await owner.pullPage()).cursor).toBe(cursor);
});
