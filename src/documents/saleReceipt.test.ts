import { createCustomer, createSale, createTestId } from '../../packages/domain/test/builders';
import { openOfflineClient } from '../../test/support/testClient';
import { findSaleDetail } from '../database/queries/sale.queries';
import { createSaleReceipt } from './saleReceipt';

/** Returns the receipt's text for two units at 120 lira, one of which came back on 12 March. */
async function renderReturnedSale() {
  const client = await openOfflineClient();
  const line = { id: createTestId(), description: 'Kablo', qty: 2000, unitPrice: 10_000 };
  const { id: customerId } = await createCustomer(client);
  client.setTime('2026-03-09T09:00:00.000Z');
  const { id: saleId } = await createSale(client, { customerId, lines: [line], payments: [] });
  client.setTime('2026-03-12T09:00:00.000Z');
  const lines = [{ saleLineId: line.id, qty: 1000 }];
  await client.saveMutation('createSaleReturn', { id: createTestId(), saleId, lines });

  const { html } = createSaleReceipt(await client.runQuery(findSaleDetail, saleId), {
    business: await client.getRecord('businesses', client.businessId),
    getMemberName: () => 'Hakan Usta',
  });
  return html.replace(/(<[^>]*>|\s)+/g, ' ');
}

it('dates a returned line by its return', async () => {
  expect(await renderReturnedSale()).toContain('12 Mar 2026 Kablo −1 −₺120,00');
});

it('gives the total that the returns leave', async () => {
  expect(await renderReturnedSale()).toContain('İadeden sonra ₺120,00');
});
