import {
  createInvoiceQrPayload,
  getNetDiscount,
  html,
  isIssuedInvoice,
  PROFILE_ID_BY_INVOICE_KIND,
  sumByVatRate,
  sumNetBeforeDiscount,
  sumNetDiscounts,
  toDecimalNetUnitPrice,
  type Html,
  type HtmlContent,
  type Invoice,
  type InvoiceLine,
} from '@tezgah/domain';
import { t } from '../i18n';
import {
  formatAmount,
  formatDateTime,
  formatPercent,
  formatPhone,
  formatQuantity,
  toUpperCase,
} from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { COLORS_BY_SCHEME } from '../theme/tokens';
import { createA4Document } from './a4Document';
import { formatAddress, formatTaxIdLabel } from './parties';
import {
  renderFacts,
  renderFooter,
  renderHeading,
  renderSection,
  renderTable,
  renderTotals,
  type TableColumn,
  type TotalRow,
} from './parts';
import { renderQrCode } from './qrCode';

const STATUS_MARK_STYLE = `padding: 8pt; border: 1.5pt solid; text-align: center; color: ${COLORS_BY_SCHEME.light.danger}`;

/** Only an accepted invoice is a valid one, so every other is marked. */
function renderStatusMark({ status }: Invoice): HtmlContent {
  if (status === 'accepted') return null;
  return html`<section style="${STATUS_MARK_STYLE}">
    <p class="party-name">${toUpperCase(t(`invoices.statuses.${status}`))}</p>
    <p>
      ${t(status === 'queued' || status === 'sent' ? 'invoices.document.pending' : 'invoices.document.invalid')}
    </p>
  </section>`;
}

function renderBuyerAndIdentity({ customerSnapshot: buyer, kind, uuid }: Invoice): Html {
  const buyerFacts = renderFacts([
    { label: formatTaxIdLabel(buyer.taxId), value: buyer.taxId },
    { label: t('customers.form.taxOffice'), value: buyer.taxOffice },
    { label: t('customers.form.address'), value: formatAddress(buyer) },
    { label: t('customers.form.phone'), value: buyer.phone && formatPhone(buyer.phone) },
    { label: t('customers.form.email'), value: buyer.email },
  ]);
  const identityFacts = renderFacts([
    { label: t('invoices.document.type'), value: 'SATIS' },
    { label: t('invoices.document.profile'), value: kind && PROFILE_ID_BY_INVOICE_KIND[kind] },
    { label: t('invoices.uuid'), value: uuid },
  ]);
  return html`<section class="columns">
    <div>
      ${renderHeading(t('invoices.buyer.title'))}
      <p class="party-name">${buyer.name}</p>
      ${buyerFacts}
    </div>
    <div>${renderHeading(t('invoices.document.identity'))}${identityFacts}</div>
  </section>`;
}

/** Shows every decimal of the XML's price, so that the quantity times it gives the amount. */
function formatNetUnitPrice(line: InvoiceLine): string {
  const [lira = '', decimals = ''] = toDecimalNetUnitPrice(line).split('.');
  return formatAmount(Number(lira + decimals.slice(0, 2))) + decimals.slice(2);
}

function createNumberColumn(
  header: string,
  renderCell: (line: InvoiceLine) => string,
): TableColumn<InvoiceLine> {
  return { header, kind: 'number', renderCell };
}

function renderLines(lines: InvoiceLine[]): Html {
  const discountColumn = createNumberColumn(t('invoices.document.discount'), (line) =>
    formatAmount(getNetDiscount(line)),
  );
  return renderTable<InvoiceLine>(
    [
      { header: '#', kind: 'compact', renderCell: (_line, index) => index + 1 },
      { header: t('lines.form.description'), kind: 'text', renderCell: (line) => line.description },
      createNumberColumn(t('lines.form.qty'), (line) => formatQuantity(line.qty)),
      createNumberColumn(t('lines.form.unitPrice'), formatNetUnitPrice),
      ...(sumNetDiscounts(lines) > 0 ? [discountColumn] : []),
      createNumberColumn(t('documents.lines.vatRate'), (line) => formatPercent(line.vatRate)),
      createNumberColumn(t('invoices.document.vatAmount'), (line) => formatAmount(line.vat)),
      createNumberColumn(t('invoices.document.net'), (line) => formatAmount(line.net)),
    ],
    lines,
  );
}

function toTotalRows({ lines, total }: Invoice): TotalRow[] {
  const discount = sumNetDiscounts(lines);
  const discountRow = { label: t('invoices.document.discount'), value: formatAmount(-discount) };
  return [
    { label: t('invoices.document.linesTotal'), value: formatAmount(sumNetBeforeDiscount(lines)) },
    ...(discount > 0 ? [discountRow] : []),
    ...sumByVatRate(lines).map(({ vatRate, net, vat }) => ({
      label: t('invoices.document.vat', { rate: formatPercent(vatRate), base: formatAmount(net) }),
      value: formatAmount(vat),
    })),
    { label: t('invoices.document.payable'), value: formatAmount(total), style: 'emphasis' },
  ];
}

/** Prints the invoice's own snapshots, so that later edits of the shop or customer never alter it. */
export function createInvoiceDocument(invoice: Invoice): PrintableDocument {
  const { kind, number, status, sellerSnapshot: seller } = invoice;
  return createA4Document({
    business: { ...seller, taxOffice: seller.taxOffice ?? '', address: seller.address ?? '' },
    title: t(kind ? `invoices.document.titles.${kind}` : 'invoices.invoice'),
    reference: number ?? t('invoices.statuses.draft'),
    facts: [
      { label: t('documents.number'), value: number },
      { label: t('documents.date'), value: formatDateTime(invoice.issuedAt ?? invoice.createdAt) },
    ],
    qrCode: isIssuedInvoice(invoice) ? renderQrCode(createInvoiceQrPayload(invoice)) : undefined,
    content: [
      renderStatusMark(invoice),
      renderBuyerAndIdentity(invoice),
      renderSection(t('invoices.lines'), renderLines(invoice.lines)),
      renderTotals(toTotalRows(invoice), invoice.totalInWords),
      kind && status === 'accepted' && renderFooter(t(`invoices.document.notices.${kind}`)),
    ],
  });
}
