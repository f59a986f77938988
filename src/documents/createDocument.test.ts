import {
  addWorkOrderLine,
  createCustomer,
  createDevice,
  createSale,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
  recordPayment,
} from '../../packages/domain/test/builders';
import { openOfflineClient } from '../../test/support/testClient';
import { createDocument } from './createDocument';

/** Returns the text of the document's body, with one space in place of its tags. */
async function renderText(client, kind, id) {
  const business = await client.getRecord('businesses', client.businessId);
  const context = { business, today: '2027-01-08', getMemberName: () => 'Hakan Usta' };
  const { html } = await client.runQuery(createDocument, kind, id, context);
  return html.split('<body>')[1].replace(/(<[^>]*>|\s)+/g, ' ');
}

describe('the service report', () => {
  it('shows the discount of an order of 1,100 net that is settled for 1,200', async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    await addWorkOrderLine(client, order, { unitPrice: 110_000 });
    await client.saveMutation('setWorkOrderDiscount', {
      id: order.id,
      discount: { kind: 'total', value: 120_000 },
    });
    await payWorkOrder(client, order, 120_000);

    expect(await renderText(client, 'serviceReport', order.id)).toContain(
      '₺1.320,00 İndirim −₺120,00 KDV hariç tutar ₺1.000,00 KDV %20 ₺200,00 Genel toplam ₺1.200,00 Ödenen ₺1.200,00 Kalan ₺0,00',
    );
  });

  it('says what a delivery put on the account', async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    await addWorkOrderLine(client, order);
    await payWorkOrder(client, order, 50_000);
    await deliverWorkOrder(client, order);

    expect(await renderText(client, 'serviceReport', order.id)).toContain(
      'Ödenen ₺500,00 Veresiye yazılan ₺700,00',
    );
  });

  it('shows no cost and no internal note', async () => {
    const client = await openOfflineClient();
    const customer = await createCustomer(client, { note: 'gizli' });
    const device = await createDevice(client, { customerId: customer.id, note: 'gizli' });
    const order = await createWorkOrder(client, { deviceId: device.id });
    await addWorkOrderLine(client, order, { unitCost: 77_777 });
    await client.saveMutation('addWorkOrderNote', {
      id: createTestId(),
      workOrderId: order.id,
      text: 'gizli',
    });

    expect(await renderText(client, 'serviceReport', order.id)).not.toMatch(/gizli|777/);
  });

  it('leaves a voided payment out', async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    await client.saveMutation('voidPayment', {
      id: (await payWorkOrder(client, order, 55_500)).id,
    });

    expect(await renderText(client, 'serviceReport', order.id)).not.toContain('555');
  });

  it("prints markup in a user's text as text", async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client, { fault: 'Pil <b>%5</b> altında' });

    expect(await renderText(client, 'serviceReport', order.id)).toContain(
      'Pil &lt;b&gt;%5&lt;/b&gt; altında',
    );
  });
});

describe('the sale receipt', () => {
  it('totals the VAT by rate', async () => {
    const client = await openOfflineClient();
    const sale = await createSale(client, {
      lines: [
        { unitPrice: 1005, vatRate: 10 },
        { qty: 3000, unitPrice: 10_000, priceIncludesVat: true },
      ],
      payments: [{ amount: 31_106 }],
    });

    expect(await renderText(client, 'saleReceipt', sale.id)).toContain(
      'KDV %10 ₺1,01 KDV %20 ₺50,00 Genel toplam ₺311,06',
    );
  });

  it('lists a returned line at its discounted amount', async () => {
    const client = await openOfflineClient();
    const line = { id: createTestId(), qty: 2000, unitPrice: 10_000, priceIncludesVat: true };
    const { id: customerId } = await createCustomer(client);
    const discount = { kind: 'amount', value: 2000 };
    const sale = await createSale(client, { customerId, lines: [line], discount, payments: [] });
    await client.saveMutation('createSaleReturn', {
      id: createTestId(),
      saleId: sale.id,
      lines: [{ saleLineId: line.id, qty: 1000 }],
    });

    expect(await renderText(client, 'saleReceipt', sale.id)).toContain(
      '−₺90,00 İade toplamı −₺90,00',
    );
  });
});

describe('the statement', () => {
  it('runs from the oldest entry to the balance', async () => {
    const client = await openOfflineClient();
    const { id: customerId } = await createCustomer(client);
    await createSale(client, { customerId, payments: [] });
    await recordPayment(client, { customerId, amount: 30_000, note: 'gizli' });

    expect(await renderText(client, 'statement', customerId)).toContain(
      'Nakit ödeme ₺300,00 ₺900,00 Borç toplamı ₺1.200,00 Alacak toplamı ₺300,00 Kalan borç ₺900,00',
    );
  });

  it("splits a balance that credits an open order's deposit", async () => {
    const client = await openOfflineClient();
    const order = await createWorkOrder(client);
    await createSale(client, { customerId: order.customerId, payments: [] });
    await payWorkOrder(client, order, 50_000);

    expect(await renderText(client, 'statement', order.customerId)).toMatch(
      /Veresiye ₺1.200,00 Açık işlerin kaporası −₺500,00 .* Kalan borç ₺700,00/,
    );
  });

  it('brings the entries before the last 500 forward', async () => {
    const client = await openOfflineClient();
    const { id: customerId } = await createCustomer(client);
    await client.workspace.saveMutations(
      Array.from({ length: 503 }, () => ({
        name: 'addLedgerEntry',
        input: { id: createTestId(), customerId, amount: 100 },
      })),
    );

    expect(await renderText(client, 'statement', customerId)).toContain(
      'Önceki hareketlerden devir ₺3,00 ₺3,00',
    );
  });
});
