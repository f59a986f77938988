import { createTestId } from './builders.ts';

export const COMPANY_BUYER = {
  name: 'Deniz Eczanesi',
  taxId: '9876543217',
  taxOffice: 'Kadıköy',
  address: 'Moda Cad. No: 12',
  district: 'Kadıköy',
  city: 'İstanbul',
};

/** What the server sets on a draft of 1,200 lira that the integrator accepts. */
export const ACCEPTED_INVOICE_FIELDS = {
  status: 'accepted',
  kind: 'e_archive',
  number: 'UST2026000000042',
  uuid: '5f0c7a52-8d1e-4b6a-9c3f-2e7d4a1b9c08',
  issuedAt: '2026-03-09T21:30:00.000Z',
  totalInWords: 'YALNIZ BİN İKİ YÜZ TL',
};

/** Saves the invoice draft of `source`, a sale or a work order. */
export async function createInvoice(client, source, buyer = {}) {
  const id = createTestId();
  const refType = 'fault' in source ? 'work_order' : 'sale';
  await client.saveMutation('createInvoice', { id, refType, refId: source.id, buyer });
  return client.getRecord('invoices', id);
}
