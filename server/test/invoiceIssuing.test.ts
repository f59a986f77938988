import { v7 as createId } from 'uuid';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import {
  createInvoicingShop,
  createLineInput,
  IDLE_WORKERS,
  issueDraft,
  issueNewInvoice,
  pushDraft,
  REGISTERED_BUYER,
} from './support/invoices.js';
import { createIntakeMutations, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const NOW = '2026-06-15T09:00:00.000Z';

beforeAll(() => vi.setSystemTime(NOW));
afterEach(() => vi.setSystemTime(NOW));
afterAll(() => vi.useRealTimers());

const server = setUpServer(IDLE_WORKERS);

function putKey(member, key) {
  return member.http.put('/invoice-settings/integrator-key').send({ key });
}

describe('the kind', () => {
  it('is e-archive for a consumer', async () => {
    const { owner } = await createShop(server);

    const invoice = await issueNewInvoice(owner);

    expect(invoice).toMatchObject({ kind: 'e_archive', number: 'UST2026000000001' });
  });

  it('is e-invoice, in a series of its own, for a registered buyer', async () => {
    const { owner } = await createShop(server);
    await issueNewInvoice(owner);

    const invoice = await issueNewInvoice(owner, { buyer: REGISTERED_BUYER });

    expect(invoice).toMatchObject({ kind: 'e_invoice', number: 'EUS2026000000001' });
  });

  it('is e-archive for a company that is not registered', async () => {
    const { owner } = await createShop(server);
    const buyer = { ...REGISTERED_BUYER, taxId: '4650123787' };

    expect(await issueNewInvoice(owner, { buyer })).toMatchObject({ kind: 'e_archive' });
  });

  it('stays undecided while the lookup fails', async () => {
    const { owner } = await createInvoicingShop(server, 'unavailable');

    const invoice = await issueNewInvoice(owner, { buyer: REGISTERED_BUYER });

    expect(invoice).toMatchObject({
      status: 'draft',
      kind: null,
      errorCode: 'integrator_unavailable',
    });
  });
});

describe('the number', () => {
  it('is assigned once however often a draft is issued', async () => {
    const { owner } = await createShop(server);
    const id = await pushDraft(owner);
    await Promise.all(Array.from({ length: 5 }, () => issueDraft(owner, id)));

    expect((await issueNewInvoice(owner)).number).toBe('UST2026000000002');
  });

  it('is consecutive for concurrent invoices', async () => {
    const { owner } = await createShop(server);

    const invoices = await Promise.all(Array.from({ length: 12 }, () => issueNewInvoice(owner)));

    const sequenceNumbers = invoices.map(({ number }) => Number(number.slice(-9)));
    expect(new Set(sequenceNumbers)).toEqual(new Set([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12]));
  });

  it('restarts at midnight in Istanbul on 1 January', async () => {
    vi.setSystemTime('2026-12-31T20:59:59.999Z');
    const { owner } = await createShop(server);
    const lastInvoice = await issueNewInvoice(owner);

    vi.setSystemTime('2026-12-31T21:00:00.000Z');
    const firstInvoice = await issueNewInvoice(owner);

    expect([lastInvoice.number, firstInvoice.number]).toEqual([
      'UST2026000000001',
      'UST2027000000001',
    ]);
  });

  it('never has an earlier date than its predecessor', async () => {
    const { owner } = await createShop(server);
    await issueNewInvoice(owner);

    vi.setSystemTime('2026-06-15T08:59:00.000Z');

    expect((await issueNewInvoice(owner)).issuedAt).toBe('2026-06-15T09:00:00.000Z');
  });

  it('is not taken from a series that the other kind has used', async () => {
    const { owner } = await createShop(server);
    await issueNewInvoice(owner);
    await owner.pushMutation('updateBusiness', { invoicePrefix: 'ARS', eInvoicePrefix: 'UST' });

    const invoice = await issueNewInvoice(owner, { buyer: REGISTERED_BUYER });

    expect(invoice).toMatchObject({ number: null, errorCode: 'invoice_prefix_in_use' });
  });
});

it('gives an order one invoice when two phones invoice it at once', async () => {
  const { owner, technician } = await createShop(server);
  const intake = createIntakeMutations();
  const refId = intake[2].input.id;
  await owner.pushMutations(intake);
  await owner.pushMutation('addWorkOrderLine', { ...createLineInput(), workOrderId: refId });

  await Promise.all(
    [owner, technician].map((member) =>
      member.pushMutation('createInvoice', { id: createId(), refType: 'work_order', refId }),
    ),
  );

  expect((await owner.pullChanges()).invoices).toHaveLength(1);
});

it.each([
  [1_200_000, null],
  [1_200_001, 'buyer_required'],
])('gives an unnamed buyer’s invoice of %i kuruş the error %s', async (total, errorCode) => {
  const { owner } = await createShop(server);

  expect(await issueNewInvoice(owner, { total })).toMatchObject({ errorCode });
});

it('issues a draft that was saved before the trial expired', async () => {
  const { owner } = await createShop(server);
  const id = await pushDraft(owner);
  await server.executeSql(
    `update businesses set trial_start = '2020-01-01' where id = '${owner.businessId}'`,
  );

  expect((await issueDraft(owner, id)).number).toBe('UST2026000000001');
});

it('hides an invoice from another shop', async () => {
  const { id } = await issueNewInvoice((await createShop(server)).owner);
  const { owner: otherOwner } = await createShop(server);

  expect((await otherOwner.http.get(`/invoices/${id}/xml`)).status).toBe(404);
});

describe('the integrator key', () => {
  it('keeps an invoice a draft while it is missing', async () => {
    const { owner } = await createShop(server, { hasIntegratorKey: false });

    const invoice = await issueNewInvoice(owner);

    expect(invoice).toMatchObject({ status: 'draft', errorCode: 'integrator_key_missing' });
  });

  it('is refused when the integrator does not know it', async () => {
    const { owner } = await createShop(server);

    expect((await putKey(owner, 'unknown-key')).body.code).toBe('integrator_key_invalid');
  });

  it('cannot be set by a technician', async () => {
    const { technician } = await createShop(server);

    expect((await putKey(technician, 'test-other-key')).status).toBe(403);
  });

  it('appears neither in its table nor in a pull', async () => {
    const { owner } = await createShop(server);
    await putKey(owner, 'test-secret-key').expect(204);

    const rows = await server.executeSql('select * from integrator_keys');

    expect(JSON.stringify([rows, await owner.pullChanges()])).not.toContain('secret-key');
  });
});

describe('with no INTEGRATOR_URL', () => {
  const unconfiguredServer = setUpServer({ ...IDLE_WORKERS, INTEGRATOR_URL: '' });

  it('keeps an invoice a draft and says why', async () => {
    const { owner } = await createShop(unconfiguredServer);

    const invoice = await issueNewInvoice(owner);

    expect(invoice).toMatchObject({ status: 'draft', errorCode: 'integrator_not_configured' });
  });
});
