import {
  applyMutation,
  BufferedRecordStore,
  formatInvoiceNumber,
  getSeriesPrefix,
  initializeBusiness,
  priceLines,
  requireRecord,
  sumLineAmounts,
  type BusinessDetails,
  type BuyerDetails,
  type Discount,
  type IssuedInvoice,
  type LineInput,
  type MutationDraft,
} from '@tezgah/domain';
import { v5 as createNamedId } from 'uuid';
import { spellAmount } from '../../src/invoices/ubl/spellAmount.js';
import { findFakeRecipient } from './fakeIntegratorAccount.js';

type SampleLine = Pick<LineInput, 'description' | 'unitPrice'> & Partial<LineInput>;

interface SampleSale {
  lines: SampleLine[];
  discount?: Discount;
}

export interface InvoiceSample {
  name: string;
  seller: BusinessDetails;
  buyer: BuyerDetails;
  sale: SampleSale;
}

const SAMPLE_YEAR = 2026;
const ISSUED_AT = `${SAMPLE_YEAR}-03-09T21:30:00.000Z`;
const LOCATION = { address: 'Çiçek Sok. No: 4', district: 'Şişli', city: 'İstanbul' };
const SHOP = { ...LOCATION, taxOffice: 'Beyoğlu', phone: '+902163304242', invoicePrefix: 'UST' };

const SELLERS: Record<string, BusinessDetails> = {
  company: { ...SHOP, name: 'Usta & Oğulları Ltd. Şti.', taxId: '1234567890' },
  'sole-trader': { ...SHOP, name: 'Hakan Çağrı Usta', taxId: '12345678950', phone: null },
};

const BUYERS: Record<string, BuyerDetails> = {
  'registered-company': {
    ...LOCATION,
    name: 'Işık <AR&GE;> Yazılım A.Ş.',
    taxId: '9876543217',
    taxOffice: 'Üsküdar',
    email: 'muhasebe@example.test',
  },
  'registered-sole-trader': { ...LOCATION, name: 'Şule Güneş', taxId: '19090909018' },
  company: { ...LOCATION, name: 'Öz Gıda Ltd. Şti.', taxId: '4650123787', taxOffice: 'Şişli' },
  'one-word-name': { name: 'İsmail', phone: '+905301458736' },
  anonymous: {},
};

const SALES: Record<string, SampleSale> = {
  'all-vat-rates': {
    lines: [
      { description: 'Garanti kapsamında işçilik', unitPrice: 25_000, vatRate: 0 },
      { description: 'Yenilenmiş telefon', unitPrice: 649_999, vatRate: 1 },
      { description: 'Temizlik sıvısı', unitPrice: 1005, vatRate: 10 },
      { description: 'Ekran <6,1"> & çerçeve ĞÜŞİÖÇ ğüşıöç', unitPrice: 275_000 },
    ],
  },
  'gross-prices': {
    lines: [{ description: 'Kılıf', qty: 3000, unitPrice: 10_000, priceIncludesVat: true }],
  },
  discount: {
    lines: [
      { description: 'Batarya', unitPrice: 120_000, priceIncludesVat: true },
      { description: 'İşçilik', unitPrice: 50_000, vatRate: 10 },
    ],
    discount: { kind: 'amount', value: 17_500 },
  },
  'fractional-quantities': {
    lines: [
      { description: 'Kablo', qty: 2375, unitPrice: 1999 },
      { description: 'Klima gazı', qty: 333, unitPrice: 84_990, priceIncludesVat: true },
    ],
    discount: { kind: 'percent', value: 750 },
  },
  'vat-rounds-to-zero': {
    lines: [
      { description: 'Vida', unitPrice: 40, vatRate: 1 },
      { description: 'Ücretsiz kontrol', unitPrice: 0 },
    ],
  },
};

/** Every combination of a seller, a buyer and a sale. */
export const INVOICE_SAMPLES: InvoiceSample[] = Object.entries(SELLERS).flatMap(
  ([sellerName, seller]) =>
    Object.entries(BUYERS).flatMap(([buyerName, buyer]) =>
      Object.entries(SALES).map(([saleName, sale]) => ({
        name: `${sellerName}_${buyerName}_${saleName}`,
        seller,
        buyer,
        sale,
      })),
    ),
);

function toSaleDraft({ lines: sampleLines, discount }: SampleSale): MutationDraft {
  const lines = sampleLines.map((line, index): LineInput => ({
    id: `line-${index}`,
    kind: 'part',
    qty: 1000,
    unitCost: 0,
    vatRate: 20,
    ...line,
  }));
  const amount = sumLineAmounts(priceLines(lines, discount)).gross;
  return {
    name: 'createSale',
    input: { id: 'sale', lines, discount, payments: [{ id: 'payment', amount, method: 'cash' }] },
  };
}

/** Sells and invoices `sample` through the mutation handlers, in memory and reproducibly. */
export async function createSampleInvoice(
  { name, seller, buyer, sale }: InvoiceSample,
  sequenceNumber: number,
): Promise<IssuedInvoice> {
  let idCount = 0;
  const createId = (): string => createNamedId(`${name}/${idCount++}`, createNamedId.URL);
  const store = new BufferedRecordStore({ get: async () => undefined, list: async () => [] });
  const environment = { store, businessId: 'business', memberId: 'owner', createId };
  initializeBusiness(environment, {
    details: seller,
    owner: { userId: 'user', name: seller.name },
    trialStart: ISSUED_AT,
    createdAt: ISSUED_AT,
  });
  const drafts: MutationDraft[] = [
    toSaleDraft(sale),
    { name: 'createInvoice', input: { id: 'invoice', refType: 'sale', refId: 'sale', buyer } },
  ];
  for (const draft of drafts) {
    await applyMutation(environment, { ...draft, id: createId(), occurredAt: ISSUED_AT });
  }

  const business = await requireRecord(store, 'businesses', 'business');
  const invoice = await requireRecord(store, 'invoices', 'invoice');
  const { isRegistered } = findFakeRecipient(invoice.customerSnapshot.taxId);
  const kind = isRegistered ? 'e_invoice' : 'e_archive';
  return {
    ...invoice,
    kind,
    number: formatInvoiceNumber(getSeriesPrefix(business, kind), SAMPLE_YEAR, sequenceNumber),
    uuid: createId(),
    issuedAt: ISSUED_AT,
    totalInWords: spellAmount(invoice.total),
  };
}
