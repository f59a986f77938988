import { createSale } from '../../packages/domain/test/builders';
import { ACCEPTED_INVOICE_FIELDS, createInvoice } from '../../packages/domain/test/invoiceBuilders';
import { putRecords } from '../../src/database/recordWriter';
import { serverHttp } from './testServer';

/** Stores a new sale's invoice as a pull would, for a phone that reaches no server. */
export async function storeIssuedInvoice(client, overrides = {}) {
  const draft = await createInvoice(client, await createSale(client));
  const invoice = { ...draft, ...ACCEPTED_INVOICE_FIELDS, ...overrides };
  await client.runQuery(putRecords, 'invoices', [invoice]);
  return invoice;
}

/** Chooses how the fake integrator treats the invoices of the shop of `session`. */
export async function setIntegratorMode(session, mode) {
  await serverHttp.post('/dev/integrator', {
    businessId: session.account.membership.businessId,
    mode,
  });
}
