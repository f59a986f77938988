import {
  getOverpaidAmount,
  PAYMENT_METHODS,
  sumBy,
  type MutationDraft,
  type WorkOrder,
} from '@tezgah/domain';
import { z } from 'zod';
import type { WorkOrderAggregate } from '../../../database/queries/workOrderDetail.queries';
import type { SettledTender } from '../../payments/tender.model';

/** The two ways in which an order ends. */
export type ClosingKind = 'delivery' | 'cancellation';

type SettledOrder = Pick<WorkOrder, 'id' | 'customerId' | 'total' | 'paid'>;

/** What becomes of the money that a closing order holds above its charge. */
export const surplusSchema = z.object({
  disposition: z.enum(['refund', 'advance']),
  method: z.enum(PAYMENT_METHODS),
});

export type SurplusFormValues = z.infer<typeof surplusSchema>;

/** A cancelled order charges nothing, so all that was paid is surplus. */
export function getSurplus({ total, paid }: SettledOrder, kind: ClosingKind): number {
  return getOverpaidAmount({ total: kind === 'delivery' ? total : 0, paid });
}

/** Proposes a refund by the method of the last valid payment. */
export function toSurplusFormValues({
  payments,
}: Pick<WorkOrderAggregate, 'payments'>): SurplusFormValues {
  const lastPayment = payments.findLast(({ kind, voidedAt }) => kind === 'payment' && !voidedAt);
  return { disposition: 'refund', method: lastPayment?.method ?? 'cash' };
}

function toDeliveryMutation(
  { id, total, paid }: SettledOrder,
  shouldPostRemainder: boolean,
): MutationDraft {
  return {
    name: 'deliverWorkOrder',
    input: { id, expectedTotal: total, expectedPaid: paid, shouldPostRemainder },
  };
}

/** Returns the mutations that take `tender` and deliver `order`. */
export function toTenderMutations(
  order: SettledOrder,
  tender: Pick<SettledTender, 'payments' | 'shouldPostRemainder'>,
  createId: () => string,
): MutationDraft[] {
  const paymentDrafts = tender.payments.map((payment): MutationDraft => ({
    name: 'recordPayment',
    input: { ...payment, id: createId(), customerId: order.customerId, workOrderId: order.id },
  }));
  const paid = order.paid + sumBy(tender.payments, (payment) => payment.amount);
  return [...paymentDrafts, toDeliveryMutation({ ...order, paid }, tender.shouldPostRemainder)];
}

/** Returns the mutations that close an `order` with nothing to collect, and settle its surplus. */
export function toClosingMutations(
  order: SettledOrder,
  kind: ClosingKind,
  { disposition, method }: SurplusFormValues,
  createId: () => string,
): MutationDraft[] {
  const { id, customerId } = order;
  const amount = getSurplus(order, kind);
  const closingDraft: MutationDraft =
    kind === 'delivery'
      ? toDeliveryMutation(order, false)
      : { name: 'cancelWorkOrder', input: { id } };
  if (amount === 0 || disposition === 'advance') return [closingDraft];
  return [
    closingDraft,
    {
      name: 'recordRefund',
      input: { id: createId(), customerId, workOrderId: id, amount, method },
    },
  ];
}
