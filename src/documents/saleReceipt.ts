import { toShopDay } from '@tezgah/domain';
import type { SaleReceiptRecords } from '../database/queries/document.queries';
import { t } from '../i18n';
import { formatAmount, formatDateTime, formatDocumentNumber, formatQuantity } from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { createA4Document } from './a4Document';
import type { DocumentContext } from './documentContext';
import type { HtmlContent } from './html';
import { renderLinesTable, toLineTotals, type PrintedLine } from './lines';
import { toCustomerParty } from './parties';
import { renderFooter, renderParties, renderSection, renderTable, renderTotals } from './parts';
import { renderPayments, toPaymentTotals } from './payments';

function renderReturns({ sale, returnLines }: SaleReceiptRecords): HtmlContent {
  if (returnLines.length === 0) return null;
  const table = renderTable<PrintedLine>(
    [
      { header: t('lines.form.description'), kind: 'text', renderCell: (line) => line.description },
      {
        header: t('lines.form.qty'),
        kind: 'number',
        renderCell: (line) => formatQuantity(line.qty),
      },
      {
        header: t('documents.lines.gross'),
        kind: 'number',
        renderCell: (line) => formatAmount(line.gross),
      },
    ],
    returnLines,
  );
  return [
    renderSection(t('documents.saleReceipt.returns'), table),
    renderTotals([
      {
        label: t('documents.saleReceipt.returnedTotal'),
        value: formatAmount(-sale.returnedTotal),
        style: 'emphasis',
      },
    ]),
  ];
}

export function createSaleReceipt(
  records: SaleReceiptRecords,
  context: DocumentContext,
): PrintableDocument {
  const { sale, customer, lines, payments } = records;
  const totals = [...toLineTotals(lines), ...toPaymentTotals(sale, { isPosted: true })];
  return createA4Document({
    business: context.business,
    title: t('documents.saleReceipt.title'),
    reference: String(sale.number ?? toShopDay(sale.at)),
    facts: [
      { label: t('documents.number'), value: formatDocumentNumber(sale.number) },
      { label: t('documents.date'), value: formatDateTime(sale.at) },
      { label: t('documents.saleReceipt.seller'), value: context.getMemberName(sale.memberId) },
    ],
    content: [
      customer && renderParties([toCustomerParty(customer)]),
      renderSection(t('documents.saleReceipt.items'), renderLinesTable(lines)),
      renderTotals(totals, renderPayments(payments)),
      renderReturns(records),
      renderFooter(t('documents.notInvoice')),
    ],
  });
}
