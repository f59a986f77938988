import { addShopDays, toShopDay } from '@tezgah/domain';
import {
  addWorkOrderLine,
  createSale,
  createWorkOrder,
  deliverWorkOrder,
} from '../../../packages/domain/test/builders';
import { COMPANY_BUYER, createInvoice } from '../../../packages/domain/test/invoiceBuilders';
import { storeIssuedInvoice } from '../../../test/support/invoices';
import { openOfflineClient } from '../../../test/support/testClient';
import { countOpenInvoices, listInvoices } from './invoice.queries';
import { listInvoiceCandidates } from './invoiceCandidate.queries';

const PAGE = { limit: 10, offset: 0 };
let client;

beforeEach(async () => {
  client = await openOfflineClient();
});

it.each(['eczane', '9876543217', 'ust2026', '42'])('finds an invoice by "%s"', async (search) => {
  await createInvoice(client, await createSale(client));
  const { id } = await storeIssuedInvoice(client, { customerSnapshot: COMPANY_BUYER });

  expect(await client.runQuery(listInvoices, { filter: 'all', search }, PAGE)).toMatchObject([
    { id },
  ]);
});

it('counts queued and sent invoices as pending', async () => {
  await storeIssuedInvoice(client, { status: 'queued' });
  await storeIssuedInvoice(client, { status: 'sent' });
  await storeIssuedInvoice(client, { status: 'accepted' });

  expect(await client.runQuery(countOpenInvoices)).toEqual({ draft: 0, pending: 2, rejected: 0 });
});

it('does not list a discarded draft', async () => {
  const { id } = await createInvoice(client, await createSale(client));

  await client.saveMutation('discardInvoice', { id });

  expect(await client.runQuery(listInvoices, { filter: 'all' }, PAGE)).toEqual([]);
});

describe('the candidates for an invoice', () => {
  it('hold a delivered order', async () => {
    const workOrder = await createWorkOrder(client);
    await addWorkOrderLine(client, workOrder);
    const { statusChangedAt } = await deliverWorkOrder(client, workOrder);

    expect(
      await client.runQuery(listInvoiceCandidates, { today: toShopDay(statusChangedAt) }),
    ).toMatchObject([{ refType: 'work_order', customerName: 'Ayla Kaya', total: 120_000 }]);
  });

  it.each([
    ['accepted', 0],
    ['cancelled', 1],
  ])('hold a sale whose invoice is %s %i times', async (status, expectedCount) => {
    const { createdAt } = await storeIssuedInvoice(client, { status });

    expect(
      await client.runQuery(listInvoiceCandidates, { today: toShopDay(createdAt) }),
    ).toHaveLength(expectedCount);
  });

  it('drop a sale on its eighth day', async () => {
    const { at } = await createSale(client);

    expect(
      await client.runQuery(listInvoiceCandidates, { today: addShopDays(toShopDay(at), 8) }),
    ).toEqual([]);
  });
});
