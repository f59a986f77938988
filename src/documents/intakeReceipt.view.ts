import { getWorkOrderCode, type Business } from '@tezgah/domain';
import type { WorkOrderAggregate } from '../database/queries/workOrderDetail.queries';
import { t } from '../i18n';
import { formatAmount, formatDateTime, formatDay, formatDocumentNumber } from '../i18n/format';
import type { Fact } from './parts';

export interface IntakeReceiptSource {
  order: WorkOrderAggregate;
  business: Business;
  /** Null leaves the line free for a pen. */
  signaturePath: string | null;
}

/** The texts that both paper sizes of the intake receipt print. */
interface IntakeReceiptView {
  title: string;
  code: string;
  /** Opens the tracking page in a customer's camera app, and the order in this app. */
  qrText: string;
  headerFacts: Fact[];
  agreementFacts: Fact[];
  terms: string;
}

export function getReceiptTerms({ receiptTerms }: Business): string {
  return receiptTerms ?? t('documents.intakeReceipt.defaultTerms');
}

export function toIntakeReceiptView({ order, business }: IntakeReceiptSource): IntakeReceiptView {
  const { number, estimate, paid, dueDate, warrantyOfId } = order;
  const code = getWorkOrderCode(order.id);
  return {
    title: t('documents.intakeReceipt.title'),
    code,
    qrText: order.trackingUrl ?? code,
    headerFacts: [
      { label: t('documents.number'), value: number !== null && formatDocumentNumber(number) },
      { label: t('documents.serviceReport.receivedAt'), value: formatDateTime(order.createdAt) },
    ],
    agreementFacts: [
      {
        label: t('workOrders.fields.estimate'),
        value: estimate !== null && formatAmount(estimate),
      },
      { label: t('documents.payments.paid'), value: paid > 0 && formatAmount(paid) },
      { label: t('documents.intakeReceipt.dueDate'), value: dueDate && formatDay(dueDate) },
      { label: t('warranty.order'), value: warrantyOfId && getWorkOrderCode(warrantyOfId) },
    ].filter(({ value }) => value),
    terms: getReceiptTerms(business),
  };
}
