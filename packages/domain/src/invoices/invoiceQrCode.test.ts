import { createSale } from '../../test/builders.ts';
import { ACCEPTED_INVOICE_FIELDS, createInvoice } from '../../test/invoiceBuilders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { createInvoiceQrPayload } from './invoiceQrCode.ts';

it('holds the prescribed fields, with the VAT pair once per rate', async () => {
  const shop = createMemoryShop();
  const sale = await createSale(shop, {
    lines: [{}, { unitPrice: 1005, vatRate: 10 }],
    payments: [{ amount: 121_106 }],
  });
  const invoice = { ...(await createInvoice(shop, sale)), ...ACCEPTED_INVOICE_FIELDS };

  expect(JSON.parse(createInvoiceQrPayload(invoice))).toEqual({
    vkntckn: '1234567890',
    avkntckn: '11111111111',
    senaryo: 'EARSIVFATURA',
    tip: 'SATIS',
    tarih: '2026-03-10',
    no: 'UST2026000000042',
    ettn: '5f0c7a52-8d1e-4b6a-9c3f-2e7d4a1b9c08',
    parabirimi: 'TRY',
    malhizmettoplam: '1010.05',
    'kdvmatrah(10)': '10.05',
    'hesaplanankdv(10)': '1.01',
    'kdvmatrah(20)': '1000.00',
    'hesaplanankdv(20)': '200.00',
    vergidahil: '1211.06',
    odenecek: '1211.06',
  });
});
