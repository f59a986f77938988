import { getTotalAfterReturns, toShopDay, type HtmlContent } from '@tezgah/domain';
import type { SaleDetail } from '../database/queries/sale.queries';
import { t } from '../i18n';
import {
  formatAmount,
  formatDateTime,
  formatDay,
  formatDocumentNumber,
  formatQuantity,
} from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { createA4Document } from './a4Document';
import type { DocumentContext } from './documentContext';
import { renderLinesTable, toLineTotals } from './lines';
import { toCustomerParty } from './parties';
import { renderFooter, renderParties, renderSection, renderTable, renderTotals } from './parts';
import { renderPayments, toPaymentTotals } from './payments';

function renderReturns(sale: SaleDetail): HtmlContent {
  const returnLines = sale.returns.flatMap(({ at, lines }) =>
    lines.map((line) => ({ ...line, at })),
  );
  if (returnLines.length === 0) return null;
  const table = renderTable(
    [
      {
        header: t('documents.date'),
        kind: 'compact',
        renderCell: (line) => formatDay(toShopDay(line.at)),
      },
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
      { label: t('documents.saleReceipt.returnedTotal'), value: formatAmount(-sale.returnedTotal) },
      {
        label: t('sales.detail.totalAfterReturns'),
        value: formatAmount(getTotalAfterReturns(sale)),
        style: 'emphasis',
      },
    ]),
  ];
}

export function createSaleReceipt(sale: SaleDetail, context: DocumentContext): PrintableDocument {
  const { customer, lines, payments } = sale;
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
      renderReturns(sale),
      renderFooter(t('documents.notInvoice')),
    ],
  });
}
