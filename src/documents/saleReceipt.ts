import { toShopDay } from '@tezgah/domain';
import type { SaleReceiptRecords } from '../database/queries/document.queries';
import { t } from '../i18n';
import { formatAmount, formatDateTime, formatDocumentNumber } from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { createA4Document } from './a4Document';
import type { DocumentContext } from './documentContext';
import type { HtmlContent } from './html';
import { renderLinesTable, toLineTotals } from './lines';
import { toCustomerParty } from './parties';
import { renderFooter, renderParties, renderSection, renderTotals } from './parts';
import { renderPayments, toPaymentTotals } from './payments';

function renderReturns({ sale, returnLines }: SaleReceiptRecords): HtmlContent {
  if (returnLines.length === 0) return null;
  return [
    renderSection(t('documents.saleReceipt.returns'), renderLinesTable(returnLines)),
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
