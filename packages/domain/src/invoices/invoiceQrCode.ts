import { toShopDay } from '../calendar/shopDay.ts';
import { sumByVatRate } from '../money/lineAmounts.ts';
import type { InvoiceKind, IssuedInvoice } from './invoice.records.ts';
import { sumNetBeforeDiscount, toDecimalAmount } from './invoiceAmounts.ts';

/** The tax authority's name for the scenario of each kind. */
export const PROFILE_ID_BY_INVOICE_KIND: Record<InvoiceKind, string> = {
  e_invoice: 'TEMELFATURA',
  e_archive: 'EARSIVFATURA',
};

/** Returns the JSON that the tax authority prescribes for the QR code of a printed invoice. */
export function createInvoiceQrPayload(invoice: IssuedInvoice): string {
  const vatFields = sumByVatRate(invoice.lines).flatMap(({ vatRate, net, vat }) => [
    [`kdvmatrah(${vatRate})`, toDecimalAmount(net)],
    [`hesaplanankdv(${vatRate})`, toDecimalAmount(vat)],
  ]);
  return JSON.stringify({
    vkntckn: invoice.sellerSnapshot.taxId,
    avkntckn: invoice.customerSnapshot.taxId,
    senaryo: PROFILE_ID_BY_INVOICE_KIND[invoice.kind],
    tip: 'SATIS',
    tarih: toShopDay(invoice.issuedAt),
    no: invoice.number,
    ettn: invoice.uuid,
    parabirimi: 'TRY',
    malhizmettoplam: toDecimalAmount(sumNetBeforeDiscount(invoice.lines)),
    ...Object.fromEntries(vatFields),
    vergidahil: toDecimalAmount(invoice.total),
    odenecek: toDecimalAmount(invoice.total),
  });
}
