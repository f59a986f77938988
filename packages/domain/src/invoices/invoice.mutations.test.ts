import {
  addWorkOrderLine,
  createCustomer,
  createSale,
  createWorkOrder,
  deliverWorkOrder,
} from '../../test/builders.ts';
import {
  ACCEPTED_INVOICE_FIELDS,
  COMPANY_BUYER,
  createInvoice,
} from '../../test/invoiceBuilders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

async function createIssuedInvoice(status, source?) {
  const draft = await createInvoice(shop, source ?? (await createSale(shop)));
  shop.store.put('invoices', { ...draft, ...ACCEPTED_INVOICE_FIELDS, status });
  return draft;
}

async function createInvoicedOrder() {
  const workOrder = await createWorkOrder(shop);
  await addWorkOrderLine(shop, workOrder);
  return { workOrder, invoice: await createInvoice(shop, workOrder) };
}

describe('createInvoice', () => {
  it('takes its totals from the discounted sale', async () => {
    const sale = await createSale(shop, {
      lines: [
        { unitPrice: 120_000, vatRate: 20, priceIncludesVat: true },
        { unitPrice: 55_000, vatRate: 10, priceIncludesVat: true },
      ],
      discount: { kind: 'amount', value: 17_500 },
      payments: [{ amount: 157_500 }],
    });

    expect(await createInvoice(shop, sale)).toMatchObject({
      subtotal: 135_000,
      vatTotal: 22_500,
      total: 157_500,
    });
  });

  it('gives a sale with no customer the legal placeholders and the shop’s city', async () => {
    const { customerSnapshot } = await createInvoice(shop, await createSale(shop));

    expect(customerSnapshot).toMatchObject({
      name: 'NİHAİ TÜKETİCİ',
      taxId: '11111111111',
      city: 'İzmir',
    });
  });

  it('keeps the buyer’s name after the customer is renamed', async () => {
    const { invoice } = await createInvoicedOrder();

    await shop.saveMutation('updateCustomer', { id: invoice.customerId, name: 'Ayla Demir' });

    expect((await shop.getRecord('invoices', invoice.id)).customerSnapshot.name).toBe('Ayla Kaya');
  });

  it.each(['name', 'taxOffice', 'address', 'district', 'city'])(
    'refuses a company with no %s',
    async (field) => {
      const creation = createInvoice(shop, await createSale(shop), {
        ...COMPANY_BUYER,
        [field]: '',
      });

      await expect(creation).rejects.toMatchObject({ code: 'buyer_incomplete' });
    },
  );

  it('refuses an order with no lines', async () => {
    const creation = createInvoice(shop, await createWorkOrder(shop));

    await expect(creation).rejects.toMatchObject({ code: 'not_invoiceable' });
  });

  it('refuses a second live invoice', async () => {
    const { workOrder } = await createInvoicedOrder();

    await expect(createInvoice(shop, workOrder)).rejects.toMatchObject({
      code: 'already_invoiced',
    });
  });

  it('allows a new invoice after a cancelled one', async () => {
    const sale = await createSale(shop);
    await createIssuedInvoice('cancelled', sale);

    expect((await createInvoice(shop, sale)).status).toBe('draft');
  });
});

describe('updateInvoiceBuyer', () => {
  it('makes a rejected invoice a draft with the same number', async () => {
    const { id } = await createIssuedInvoice('rejected');

    await shop.saveMutation('updateInvoiceBuyer', { id, buyer: COMPANY_BUYER });

    expect(await shop.getRecord('invoices', id)).toMatchObject({
      status: 'draft',
      number: 'UST2026000000042',
    });
  });

  it.each(['queued', 'sent', 'accepted', 'cancelled'])('refuses a %s invoice', async (status) => {
    const { id } = await createIssuedInvoice(status);

    const edit = shop.saveMutation('updateInvoiceBuyer', { id, buyer: COMPANY_BUYER });

    await expect(edit).rejects.toMatchObject({ code: 'invoice_locked' });
  });
});

describe('discardInvoice', () => {
  it('unlocks the order', async () => {
    const { workOrder, invoice } = await createInvoicedOrder();

    await shop.saveMutation('discardInvoice', { id: invoice.id });

    expect((await addWorkOrderLine(shop, workOrder)).position).toBe(1);
  });

  it('refuses a draft that has a number', async () => {
    const { id } = await createIssuedInvoice('draft');

    await expect(shop.saveMutation('discardInvoice', { id })).rejects.toMatchObject({
      code: 'invoice_locked',
    });
  });
});

describe('an invoiced order', () => {
  it('takes no further line', async () => {
    const { workOrder } = await createInvoicedOrder();

    await expect(addWorkOrderLine(shop, workOrder)).rejects.toMatchObject({
      code: 'order_invoiced',
    });
  });

  it('cannot be cancelled', async () => {
    const { workOrder } = await createInvoicedOrder();

    const cancellation = shop.saveMutation('cancelWorkOrder', { id: workOrder.id });

    await expect(cancellation).rejects.toMatchObject({ code: 'order_invoiced' });
  });

  it('can be delivered', async () => {
    const { workOrder } = await createInvoicedOrder();

    expect((await deliverWorkOrder(shop, workOrder)).status).toBe('delivered');
  });
});

it('refuses to delete a customer who has an invoice', async () => {
  const { id } = await createCustomer(shop);
  await createInvoice(shop, await createSale(shop, { customerId: id }));

  await expect(shop.saveMutation('deleteCustomer', { id })).rejects.toMatchObject({
    code: 'customer_has_invoice',
  });
});

it('refuses one prefix for both series', async () => {
  const edit = shop.saveMutation('updateBusiness', { eInvoicePrefix: 'CNR' });

  await expect(edit).rejects.toMatchObject({ code: 'invoice_prefix_in_use' });
});
