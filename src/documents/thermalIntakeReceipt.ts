import { html, sumBy, type Html } from '@tezgah/domain';
import { t } from '../i18n';
import { formatDeviceName, formatPhone } from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { toIntakeReceiptView, type IntakeReceiptSource } from './intakeReceipt.view';
import { formatAddress } from './parties';
import { renderFacts, renderFooter, renderParagraphs, renderSignatures, type Fact } from './parts';
import { createPrintableDocument } from './printableDocument';
import { renderQrCode } from './qrCode';
import { renderSignature } from './signature';

/** 80 mm. All lengths are in points. */
const ROLL_WIDTH = 227;
const ROLL_MARGIN = 12;
const LINE_HEIGHT = 12;
/** The margins, the headings, the QR code and the signature. */
const FIXED_HEIGHT = 410;
const CHARACTERS_PER_LINE = { shopName: 22, factValue: 22, paragraph: 44 };
/** How much wider than an average character a capital is. */
const CAPITAL_EXTRA_WIDTH = 0.25;

/** In average characters. */
function estimateWidth(line: string): number {
  const capitalCount = line.match(/\p{Lu}/gu)?.length ?? 0;
  return line.length + capitalCount * CAPITAL_EXTRA_WIDTH;
}

function countLines(text: string, charactersPerLine: number): number {
  return sumBy(text.split('\n'), (line) => Math.ceil(estimateWidth(line) / charactersPerLine));
}

/** A PDF needs its page height before layout, so it is estimated from the lengths of the texts. */
function estimateHeight(shopName: string, facts: Fact[], paragraphs: string[]): number {
  const lineCount =
    countLines(shopName, CHARACTERS_PER_LINE.shopName) +
    sumBy(facts, ({ value }) => countLines(value || '', CHARACTERS_PER_LINE.factValue)) +
    sumBy(paragraphs, (text) => countLines(text, CHARACTERS_PER_LINE.paragraph));
  return FIXED_HEIGHT + lineCount * LINE_HEIGHT;
}

/** A thermal printer has no grey, so everything is black. */
function renderStyles(height: number): Html {
  return html`<style>
    @page {
      size: ${ROLL_WIDTH}pt ${height}pt;
      margin: ${ROLL_MARGIN}pt;
    }
    * {
      margin: 0;
    }
    body {
      font:
        8pt / ${LINE_HEIGHT}pt Inter,
        Roboto,
        Helvetica,
        sans-serif;
      text-align: center;
      overflow-wrap: anywhere;
    }
    h1 {
      font-size: 13pt;
      line-height: 16pt;
    }
    h2 {
      font-size: 10pt;
    }
    section {
      margin-top: 6pt;
      padding-top: 6pt;
      border-top: 0.75pt dashed;
    }
    table {
      width: 100%;
      border-collapse: collapse;
      font-size: 9pt;
      line-height: inherit;
    }
    th {
      padding: 0 8pt 0 0;
      font-weight: 400;
      text-align: left;
      vertical-align: top;
      white-space: nowrap;
    }
    td {
      padding: 0;
      font-weight: 600;
      text-align: right;
    }
    .code {
      font-size: 24pt;
      font-weight: 700;
      line-height: 30pt;
      letter-spacing: 0.1em;
    }
    .qr-code {
      display: block;
      width: 112pt;
      margin: auto;
    }
    .prose {
      text-align: left;
    }
    .signature,
    .signature svg {
      height: 52pt;
    }
    .notice {
      margin-top: 6pt;
    }
  </style>`;
}

export function createThermalIntakeReceipt(source: IntakeReceiptSource): PrintableDocument {
  const { order, business, signaturePath } = source;
  const { title, code, qrText, headerFacts, agreementFacts, terms } = toIntakeReceiptView(source);
  const address = formatAddress(business);
  const facts = [
    ...headerFacts,
    { label: t('customers.customer'), value: order.customer.name },
    { label: t('customers.form.phone'), value: formatPhone(order.customer.phone) },
    { label: t('documents.serviceReport.device'), value: formatDeviceName(order.device) },
    { label: t('documents.serviceReport.serial'), value: order.device.serial },
    { label: t('documents.serviceReport.accessories'), value: order.accessories },
    ...agreementFacts,
  ];
  const signer = {
    role: t('documents.intakeReceipt.customerSignature'),
    name: order.customer.name,
    drawing: signaturePath && renderSignature(signaturePath),
  };
  const height = estimateHeight(business.name, facts, [address, order.fault, terms, signer.name]);
  return createPrintableDocument({
    name: `${title} ${code}`,
    pageSize: { width: ROLL_WIDTH, height },
    pageMargin: ROLL_MARGIN,
    styles: renderStyles(height),
    body: html`<h1>${business.name}</h1>
      <p>${address}</p>
      <p>${business.phone && formatPhone(business.phone)}</p>
      <section>
        <h2>${title}</h2>
        <p class="code">${code}</p>
        ${renderFacts(facts)}
      </section>
      <section class="prose">
        <b>${t('documents.serviceReport.fault')}</b>
        ${renderParagraphs(order.fault)}
      </section>
      <section>
        ${renderQrCode(qrText)}
        <p>${order.trackingUrl && t('documents.intakeReceipt.trackingHint')}</p>
      </section>
      ${terms && html`<section class="prose">${renderParagraphs(terms)}</section>`}
      ${renderFooter(t('documents.notInvoice'), renderSignatures([signer]))}`,
  });
}
