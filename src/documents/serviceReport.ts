import {
  getWarrantyEndDate,
  getWorkOrderCode,
  type Business,
  type HtmlContent,
  type WorkOrder,
} from '@tezgah/domain';
import type { WorkOrderAggregate } from '../database/queries/workOrderDetail.queries';
import { t } from '../i18n';
import { formatDateTime, formatDay, formatDocumentNumber } from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { createA4Document } from './a4Document';
import type { DocumentContext } from './documentContext';
import { renderLinesTable, toLineTotals } from './lines';
import { toCustomerParty, toDeviceParty } from './parties';
import {
  renderFooter,
  renderParagraphs,
  renderParties,
  renderSection,
  renderSignatures,
  renderTotals,
  type Fact,
} from './parts';
import { renderPayments, toPaymentTotals } from './payments';

function toOrderFacts(order: WorkOrderAggregate, context: DocumentContext): Fact[] {
  return [
    { label: t('documents.number'), value: formatDocumentNumber(order.number) },
    { label: t('workOrders.code'), value: getWorkOrderCode(order.id) },
    { label: t('documents.serviceReport.receivedAt'), value: formatDateTime(order.createdAt) },
    order.status === 'delivered'
      ? {
          label: t('documents.serviceReport.deliveredAt'),
          value: formatDateTime(order.statusChangedAt),
        }
      : {
          label: t('documents.serviceReport.status'),
          value: t(`workOrders.statuses.${order.status}`),
        },
    {
      label: t('documents.serviceReport.technician'),
      value: order.assignedMemberId && context.getMemberName(order.assignedMemberId),
    },
  ];
}

/** A cancelled order charges nothing, so its lines and totals are left out. */
function renderWork(order: WorkOrderAggregate): HtmlContent {
  const { lines, payments } = order;
  const title = t('documents.serviceReport.work');
  if (lines.length === 0 || order.status === 'cancelled') {
    return [
      renderSection(title, t('documents.serviceReport.noWork')),
      renderTotals([], renderPayments(payments)),
    ];
  }
  const paymentTotals = toPaymentTotals(order, { isPosted: order.status === 'delivered' });
  return [
    renderSection(title, renderLinesTable(lines)),
    renderTotals([...toLineTotals(lines), ...paymentTotals], renderPayments(payments)),
  ];
}

/** Until its delivery fixes the period, an order shows the business's current one. */
function renderWarranty(order: WorkOrder, business: Business): HtmlContent {
  const monthCount = order.warrantyMonths ?? business.warrantyMonths;
  if (monthCount === 0 || order.status === 'cancelled') return null;
  const endDate = getWarrantyEndDate(order);
  return renderSection(
    t('warranty.title'),
    endDate
      ? t('warranty.reportTextWithEnd', { monthCount, day: formatDay(endDate) })
      : t('warranty.reportText', { monthCount }),
  );
}

export function createServiceReport(
  order: WorkOrderAggregate,
  context: DocumentContext,
): PrintableDocument {
  const { customer } = order;
  const signatures = renderSignatures([
    { role: t('documents.serviceReport.shopSignature'), name: context.business.name },
    { role: t('documents.serviceReport.customerSignature'), name: customer.name },
  ]);
  return createA4Document({
    business: context.business,
    title: t('documents.serviceReport.title'),
    reference: String(order.number ?? customer.name),
    facts: toOrderFacts(order, context),
    content: [
      renderParties([toCustomerParty(customer), toDeviceParty(order.device, order.accessories)]),
      renderSection(t('documents.serviceReport.fault'), renderParagraphs(order.fault)),
      renderWork(order),
      renderWarranty(order, context.business),
      renderFooter(t('documents.notInvoice'), signatures),
    ],
  });
}
