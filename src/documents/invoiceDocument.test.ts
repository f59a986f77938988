import { createSale } from '../../packages/domain/test/builders';
import { ACCEPTED_INVOICE_FIELDS, createInvoice } from '../../packages/domain/test/invoiceBuilders';
import { createMemoryShop } from '../../packages/domain/test/memoryShop';
import { createInvoiceDocument } from './invoiceDocument';

async function renderInvoice(fields, { sale = {}, buyer = {} } = {}) {
  const shop = createMemoryShop();
  const draft = await createInvoice(shop, await createSale(shop, sale), buyer);
  return createInvoiceDocument({ ...draft, ...fields }).html;
}

it.each([
  ['ETTN', '5f0c7a52-8d1e-4b6a-9c3f-2e7d4a1b9c08'],
  ['QR code', '<svg'],
  ['VAT by rate', 'KDV %20 (matrah ₺1.000,00)'],
  ['total in words', 'YALNIZ BİN İKİ YÜZ TL'],
])('prints the %s', async (_name, expectedText) => {
  expect(await renderInvoice(ACCEPTED_INVOICE_FIELDS)).toContain(expectedText);
});

it.each([
  ['draft', 'TASLAK'],
  ['rejected', 'REDDEDİLDİ'],
  ['cancelled', 'İPTAL EDİLDİ'],
])('marks a %s invoice as %s', async (status, expectedMark) => {
  expect(await renderInvoice({ status })).toContain(expectedMark);
});

it('leaves an accepted invoice unmarked', async () => {
  expect(await renderInvoice(ACCEPTED_INVOICE_FIELDS)).not.toContain('Mali değeri yoktur');
});

it('prints the exact net unit price of a gross-priced line', async () => {
  const sale = {
    lines: [{ qty: 3000, unitPrice: 10_000, priceIncludesVat: true }],
    payments: [{ amount: 30_000 }],
  };

  expect(await renderInvoice({}, { sale })).toContain('₺83,33333333');
});

it('escapes markup in the buyer’s name', async () => {
  expect(await renderInvoice({}, { buyer: { name: '<b>A&B' } })).toContain('&lt;b&gt;A&amp;B');
});
