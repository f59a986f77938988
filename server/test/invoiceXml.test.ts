import { VAT_RATES } from '@tezgah/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { createSampleInvoice, INVOICE_SAMPLES } from '../dev/integrator/invoiceSamples.js';
import { createInvoiceXml } from '../src/invoices/ubl/invoiceXml.js';
import { spellAmount } from '../src/invoices/ubl/spellAmount.js';

const [BASE_SAMPLE] = INVOICE_SAMPLES;

async function createXml(overrides) {
  return createInvoiceXml(await createSampleInvoice({ ...BASE_SAMPLE, ...overrides }, 1));
}

/** Returns the raw text of each `cbc` element with this `name`, in document order. */
function getTexts(xml, name) {
  return [...xml.matchAll(new RegExp(`<cbc:${name}(?: [^>]*)?>([^<]*)<`, 'g'))].map(
    ([, text]) => text,
  );
}

function getAmounts(xml, name) {
  return getTexts(xml, name).map((text) => Number(text.replace('.', '')));
}

function sumAmounts(xml, name) {
  return getAmounts(xml, name).reduce((sum, amount) => sum + amount, 0);
}

const lineArbitrary = fc.record({
  description: fc.constant('Parça'),
  qty: fc.integer({ min: 1000, max: 50_000 }),
  unitPrice: fc.integer({ min: 100, max: 5_000_000 }),
  vatRate: fc.constantFrom(...VAT_RATES),
  priceIncludesVat: fc.boolean(),
});
const saleArbitrary = fc.record({
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 5 }),
  discount: fc.record({ kind: fc.constant('percent'), value: fc.integer({ min: 0, max: 9000 }) }),
});

function assertForEverySale(checkInvoice) {
  const property = fc.asyncProperty(saleArbitrary, async (sale) => {
    const invoice = await createSampleInvoice({ ...BASE_SAMPLE, sale }, 1);
    const [header, ...lines] = createInvoiceXml(invoice).split('<cac:InvoiceLine>');
    checkInvoice({ invoice, header, lines });
  });
  return fc.assert(property, { seed: 5 });
}

it('states subtotals by VAT rate that add up to the payable total', async () => {
  await assertForEverySale(({ invoice, header }) => {
    const [vatTotal] = getAmounts(header, 'TaxAmount');

    expect(sumAmounts(header, 'TaxableAmount') + vatTotal).toBe(invoice.total);
    expect(getAmounts(header, 'PayableAmount')).toEqual([invoice.total]);
  });
});

it('states each line as its quantity times its price, less its discount', async () => {
  await assertForEverySale(({ lines }) => {
    for (const line of lines) {
      const extendedPrice =
        getTexts(line, 'InvoicedQuantity')[0] * getTexts(line, 'PriceAmount')[0];
      const amount = sumAmounts(line, 'LineExtensionAmount') + sumAmounts(line, 'Amount');

      expect(Math.abs(extendedPrice * 100 - amount)).toBeLessThan(0.501);
    }
  });
});

it('keeps 3 × 100.00 gross at 300.00', async () => {
  const line = { description: 'Kılıf', qty: 3000, unitPrice: 10_000, priceIncludesVat: true };

  const xml = await createXml({ sale: { lines: [line] } });

  expect(getTexts(xml, 'PriceAmount')).toEqual(['83.33333333']);
  expect(getTexts(xml, 'PayableAmount')).toEqual(['300.00']);
});

it('gives an exemption code to VAT that rounds to zero', async () => {
  const xml = await createXml({
    sale: { lines: [{ description: 'Vida', unitPrice: 40, vatRate: 1 }] },
  });

  expect(getTexts(xml, 'TaxExemptionReasonCode')).toEqual(['351', '351']);
});

it('dates an invoice of 21:30 UTC on the next day in Istanbul', async () => {
  const xml = await createXml({});

  expect([...getTexts(xml, 'IssueDate'), ...getTexts(xml, 'IssueTime')]).toEqual([
    '2026-03-10',
    '00:30:00',
  ]);
});

it('escapes text that looks like markup or an entity', async () => {
  const xml = await createXml({
    sale: { lines: [{ description: '<AR&GE;> &amp;', unitPrice: 100 }] },
  });

  expect(getTexts(xml, 'Name').at(-1)).toBe('&lt;AR&amp;GE;&gt; &amp;amp;');
});

it.each([
  ['Ayşe Nur Kaya', 'Ayşe Nur', 'Kaya'],
  ['İsmail', 'İsmail', '.'],
])('splits the name %s into %s and %s', async (name, firstName, familyName) => {
  const xml = await createXml({ buyer: { name } });

  expect([...getTexts(xml, 'FirstName'), ...getTexts(xml, 'FamilyName')]).toEqual([
    firstName,
    familyName,
  ]);
});

it.each([
  [120_000, 'YALNIZ BİN İKİ YÜZ TL'],
  [10_100_105, 'YALNIZ YÜZ BİR BİN BİR TL BEŞ KURUŞ'],
  [40, 'YALNIZ SIFIR TL KIRK KURUŞ'],
])('spells %i kuruş as %s', (amount, expectedText) => {
  expect(spellAmount(amount)).toBe(expectedText);
});
