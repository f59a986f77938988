import type { ServiceReportRecords } from '../database/queries/document.queries';
import { t } from '../i18n';
import {
  formatDateTime,
  formatDeviceName,
  formatDeviceType,
  formatDocumentNumber,
} from '../i18n/format';
import type { PrintableDocument } from '../platform/printer';
import { createA4Document } from './a4Document';
import type { DocumentContext } from './documentContext';
import type { HtmlContent } from './html';
import { renderLinesTable, toLineTotals } from './lines';
import { toCustomerParty } from './parties';
import {
  renderFooter,
  renderParagraphs,
  renderParties,
  renderSection,
  renderSignatures,
  renderTotals,
  type Fact,
  type Party,
} from './parts';
import { renderPayments, toPaymentTotals } from './payments';

function toOrderFacts({ order }: ServiceReportRecords, context: DocumentContext): Fact[] {
  return [
    { label: t('documents.number'), value: formatDocumentNumber(order.number) },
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

function toDeviceParty({ order, device }: ServiceReportRecords): Party {
  return {
    title: t('documents.serviceReport.device'),
    name: formatDeviceName(device),
    facts: [
      { label: t('documents.serviceReport.deviceType'), value: formatDeviceType(device.type) },
      { label: t('documents.serviceReport.serial'), value: device.serial },
      { label: t('documents.serviceReport.accessories'), value: order.accessories },
    ],
  };
}

/** A cancelled order charges nothing, so its lines and totals are left out. */
function renderWork({ order, lines, payments }: ServiceReportRecords): HtmlContent {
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

export function createServiceReport(
  records: ServiceReportRecords,
  context: DocumentContext,
): PrintableDocument {
  const { order, customer } = records;
  const signatures = renderSignatures([
    { role: t('documents.serviceReport.shopSignature'), name: context.business.name },
    { role: t('documents.serviceReport.customerSignature'), name: customer.name },
  ]);
  return createA4Document({
    business: context.business,
    title: t('documents.serviceReport.title'),
    reference: String(order.number ?? customer.name),
    facts: toOrderFacts(records, context),
    content: [
      renderParties([toCustomerParty(customer), toDeviceParty(records)]),
      renderSection(t('documents.serviceReport.fault'), renderParagraphs(order.fault)),
      renderWork(records),
      renderFooter(t('documents.notInvoice'), signatures),
    ],
  });
}
