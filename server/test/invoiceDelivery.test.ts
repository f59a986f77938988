import { describe, expect, it, vi } from 'vitest';
import {
  createInvoiceInStatus,
  createInvoicingShop,
  issueNewInvoice,
  pushDraft,
  REGISTERED_BUYER,
  WAIT_OPTIONS,
  waitForInvoice,
} from './support/invoices.js';
import { createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer({ INTEGRATOR_TIMEOUT_MS: '2000', INVOICE_MAX_BACKOFF_MS: '100' });

function cancelInvoice(member, id) {
  return member.http.post(`/invoices/${id}/cancel`);
}

// Each test has a shop of its own and mostly waits for the workers, so the tests run together.
describe.concurrent('a draft', () => {
  it('is issued and sent after its push, with no further request', async () => {
    const { technician, account } = await createInvoicingShop(server);

    const id = await pushDraft(technician);

    await waitForInvoice(technician, id, { status: 'accepted' });
    expect(account.submissions).toHaveLength(1);
  });

  it('is issued once the recipient lookup works again', async () => {
    const { owner, account } = await createInvoicingShop(server, 'unavailable');
    const id = await pushDraft(owner, { buyer: REGISTERED_BUYER });
    await waitForInvoice(owner, id, { errorCode: 'integrator_unavailable' });

    account.mode = 'accept';

    expect((await waitForInvoice(owner, id, { status: 'accepted' })).kind).toBe('e_invoice');
  });

  it('is issued once the owner has entered the key', async () => {
    const { owner } = await createShop(server, { hasIntegratorKey: false });
    const id = await pushDraft(owner);
    await waitForInvoice(owner, id, { errorCode: 'integrator_key_missing' });

    await owner.http.put('/invoice-settings/integrator-key').send({ key: 'test-first-key' });

    expect((await waitForInvoice(owner, id, { status: 'accepted' })).errorCode).toBeNull();
  });
});

describe.concurrent('delivery', () => {
  it('reports the acceptance to another phone by pull', async () => {
    const { owner, technician } = await createInvoicingShop(server);
    const { cursor } = await technician.pullPage();

    await createInvoiceInStatus(owner, 'accepted');

    const { changes } = await technician.pullPage(cursor);
    expect(changes.invoices).toMatchObject([{ status: 'accepted', total: 120_000 }]);
  });

  it('serves the XML that the integrator received', async () => {
    const { owner, account } = await createInvoicingShop(server);
    const { id } = await createInvoiceInStatus(owner, 'accepted');

    const response = await owner.http.get(`/invoices/${id}/xml`);

    expect(response.text).toBe(account.submissions[0].xml);
  });

  it.each(['drop_reply', 'stall'])('sends once when the integrator’s mode is %s', async (mode) => {
    const { owner, account } = await createInvoicingShop(server, mode);

    await createInvoiceInStatus(owner, 'accepted');

    expect(account.submissions).toHaveLength(1);
  });

  it('continues after an outage', async () => {
    const { owner, account } = await createInvoicingShop(server, 'unavailable');
    const { id } = await issueNewInvoice(owner);
    await waitForInvoice(owner, id, { status: 'queued', errorCode: 'integrator_unavailable' });

    account.mode = 'accept';

    expect((await waitForInvoice(owner, id, { status: 'accepted' })).errorCode).toBeNull();
  });

  it('rejects a number that another program has used', async () => {
    const { owner, account } = await createInvoicingShop(server, 'unavailable');
    const { id, number } = await issueNewInvoice(owner);
    account.submitInvoice({ kind: 'e_archive', uuid: 'other', xml: `<cbc:ID>${number}</cbc:ID>` });

    account.mode = 'accept';

    const { error } = await waitForInvoice(owner, id, { status: 'rejected' });
    expect(error).toBe('Bu numarayla daha önce fatura gönderilmiş.');
  });

  it('names an exhausted quota as the reason of a rejection', async () => {
    const { owner } = await createInvoicingShop(server, 'exceed_quota');

    const invoice = await createInvoiceInStatus(owner, 'rejected');

    expect(invoice.errorCode).toBe('integrator_quota_exceeded');
  });

  it('refuses to change the buyer of a sent invoice', async () => {
    const { owner } = await createInvoicingShop(server, 'keep_processing');
    const { id } = await createInvoiceInStatus(owner, 'sent');

    const result = await owner.pushMutation('updateInvoiceBuyer', { id, buyer: REGISTERED_BUYER });

    expect(result.error.code).toBe('invoice_locked');
  });

  it('ends its jobs when the business is erased', async () => {
    const { owner } = await createInvoicingShop(server, 'keep_processing');
    await createInvoiceInStatus(owner, 'sent');

    await server.executeSql(
      `delete from business_counters where business_id = '${owner.businessId}'`,
    );

    const openJobsQuery = `select id from pgboss.job
      where data->>'businessId' = '${owner.businessId}' and state <> 'completed'`;
    await vi.waitFor(
      async () => expect(await server.executeSql(openJobsQuery)).toEqual([]),
      WAIT_OPTIONS,
    );
  });
});

describe.concurrent('a rejected invoice', () => {
  async function createRejectedInvoice() {
    const { owner, account } = await createInvoicingShop(server, 'reject');
    const invoice = await createInvoiceInStatus(owner, 'rejected');
    account.mode = 'accept';
    return { owner, account, ...invoice };
  }

  it('holds the integrator’s reason', async () => {
    expect((await createRejectedInvoice()).error).toBe('Alıcının adresi doğrulanamadı.');
  });

  it('is accepted under the same number after a retry', async () => {
    const { owner, id, number } = await createRejectedInvoice();

    await owner.http.post(`/invoices/${id}/retry`);

    expect((await waitForInvoice(owner, id, { status: 'accepted' })).number).toBe(number);
  });

  it('is sent again with its corrected buyer', async () => {
    const { owner, account, id } = await createRejectedInvoice();

    await owner.pushMutation('updateInvoiceBuyer', { id, buyer: { name: 'Ayla Kaya' } });

    await waitForInvoice(owner, id, { status: 'accepted' });
    expect(account.submissions[1].xml).toContain('<cbc:FamilyName>Kaya</cbc:FamilyName>');
  });

  it('leaves its number cancelled when the correction changes its kind', async () => {
    const { owner, id, number } = await createRejectedInvoice();

    await owner.pushMutation('updateInvoiceBuyer', { id, buyer: REGISTERED_BUYER });

    await waitForInvoice(owner, id, { status: 'accepted', kind: 'e_invoice' });
    const { invoices } = await owner.pullChanges();
    expect(invoices.find((invoice) => invoice.number === number).status).toBe('cancelled');
  });

  it('cannot be retried after the trial has expired', async () => {
    const { owner, id } = await createRejectedInvoice();
    await server.executeSql(
      `update businesses set trial_start = '2020-01-01' where id = '${owner.businessId}'`,
    );

    expect((await owner.http.post(`/invoices/${id}/retry`)).body.code).toBe('read_only');
  });

  it('can be cancelled while the integrator is unavailable', async () => {
    const { owner, account, id } = await createRejectedInvoice();
    account.mode = 'unavailable';

    expect((await cancelInvoice(owner, id)).body).toEqual({ status: 'cancelled' });
  });
});

describe.concurrent('cancellation', () => {
  it('reaches the integrator for an accepted e-archive invoice', async () => {
    const { owner, account } = await createInvoicingShop(server);
    const { id, uuid } = await createInvoiceInStatus(owner, 'accepted');

    await cancelInvoice(owner, id);

    expect(account.getStatus(uuid)).toEqual({ status: 'cancelled' });
  });

  it('leaves the number used', async () => {
    const { owner } = await createInvoicingShop(server);
    await cancelInvoice(owner, (await createInvoiceInStatus(owner, 'accepted')).id).expect(200);

    expect((await issueNewInvoice(owner)).number).toMatch(/000000002$/);
  });

  it('is refused for an e-invoice, with the integrator’s reason', async () => {
    const { owner } = await createInvoicingShop(server);
    const { id } = await createInvoiceInStatus(owner, 'accepted', { buyer: REGISTERED_BUYER });

    expect((await cancelInvoice(owner, id)).body).toEqual({
      status: 'refused',
      reason: 'e-Fatura, GİB portalından alıcının onayıyla iptal edilir.',
    });
  });

  it('is refused while the integrator is processing the invoice', async () => {
    const { owner } = await createInvoicingShop(server, 'keep_processing');
    const { id } = await createInvoiceInStatus(owner, 'sent');

    expect((await cancelInvoice(owner, id)).body.code).toBe('invoice_locked');
  });

  it('is forbidden to a technician', async () => {
    const { technician } = await createInvoicingShop(server);
    const { id } = await issueNewInvoice(technician);

    expect((await cancelInvoice(technician, id)).status).toBe(403);
  });
});
