/** Writes sample invoices as UBL-TR files, for validation against the tax authority's schemas. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { createInvoiceXml } from '../../src/invoices/ubl/invoiceXml.js';
import { createSampleInvoice, INVOICE_SAMPLES } from '../integrator/invoiceSamples.js';

const [directoryArgument] = process.argv.slice(2);
if (!directoryArgument) {
  console.error('Usage: npm run invoice:samples --prefix server -- OUTPUT_DIRECTORY');
  process.exit(2);
}

// npm runs a script in its package's directory, and passes the caller's as INIT_CWD.
const outputDirectory = path.resolve(process.env.INIT_CWD ?? '', directoryArgument);
await mkdir(outputDirectory, { recursive: true });
for (const [index, sample] of INVOICE_SAMPLES.entries()) {
  const xml = createInvoiceXml(await createSampleInvoice(sample, index + 1));
  await writeFile(path.join(outputDirectory, `${sample.name}.xml`), xml);
}
console.log(`Wrote ${INVOICE_SAMPLES.length} invoices to ${outputDirectory}`);
