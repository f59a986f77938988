import { assertCanVoidEntry } from '../business/technicianLimits.ts';
import { reverseSourceMoves } from '../cash/cashPosting.ts';
import { DomainError } from '../errors.ts';
import { raiseFlag } from '../flags/raiseFlag.ts';
import { reverseLedgerEntry } from '../ledger/ledgerPosting.ts';
import { addToBalance } from '../money/balance.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { getPayMethod } from '../sales/payMethod.ts';
import { requireRecord } from '../store/recordStore.ts';
import type { WorkOrder } from '../workOrders/workOrder.records.ts';
import { isOpenStatus } from '../workOrders/workOrderStatus.ts';
import type { Payment, PaymentInput } from './payment.records.ts';
import { getReceivedAmount, postPayment } from './paymentPosting.ts';

export interface CustomerPaymentInput extends PaymentInput {
  customerId: string;
  workOrderId?: string | null;
  note?: string | null;
}

/** Returns the order's new paid amount. */
async function addToPaidAmount(
  context: MutationContext,
  workOrder: WorkOrder,
  change: number,
): Promise<number> {
  const paid = addToBalance(workOrder.paid, change);
  context.store.put('workOrders', { ...workOrder, paid });
  if (paid < 0) await raiseFlag(context, 'excess_refund', workOrder.id);
  return paid;
}

/** The money has changed hands, so a missing or closed order raises a flag and rejects nothing. */
async function postCustomerPayment(
  context: MutationContext,
  input: CustomerPaymentInput & Pick<Payment, 'kind'>,
): Promise<void> {
  const { store } = context;
  const workOrder = input.workOrderId
    ? await store.get('workOrders', input.workOrderId)
    : undefined;
  if (workOrder && workOrder.customerId !== input.customerId) {
    throw new DomainError(
      'invalid_input',
      `workOrderId ${workOrder.id} does not belong to customerId ${input.customerId}`,
    );
  }
  await postPayment(context, { ...input, workOrderId: workOrder?.id });

  if (!workOrder) {
    if (input.workOrderId) await raiseFlag(context, 'payment_without_order', input.customerId);
    return;
  }
  const paid = await addToPaidAmount(context, workOrder, getReceivedAmount(input));
  if (input.kind === 'payment' && !isOpenStatus(workOrder.status)) {
    await raiseFlag(context, 'payment_on_closed_order', workOrder.id);
  }
  const isDeliveredUnpaid = workOrder.status === 'delivered' && paid >= 0 && paid < workOrder.total;
  if (input.kind === 'refund' && isDeliveredUnpaid) {
    await raiseFlag(context, 'paid_changed', workOrder.id);
  }
}

function recordPayment(context: MutationContext, input: CustomerPaymentInput): Promise<void> {
  return postCustomerPayment(context, { ...input, kind: 'payment' });
}

function recordRefund(context: MutationContext, input: CustomerPaymentInput): Promise<void> {
  return postCustomerPayment(context, { ...input, kind: 'refund' });
}

async function subtractFromDocument(context: MutationContext, payment: Payment): Promise<void> {
  const { store } = context;
  if (payment.workOrderId) {
    const workOrder = await requireRecord(store, 'workOrders', payment.workOrderId);
    await addToPaidAmount(context, workOrder, -getReceivedAmount(payment));
  }
  if (payment.saleId && payment.kind === 'payment') {
    const sale = await requireRecord(store, 'sales', payment.saleId);
    const salePayments = await store.list('payments', 'saleId', sale.id);
    const remainingPayments = salePayments.filter(
      ({ kind, voidedAt }) => kind === 'payment' && voidedAt === null,
    );
    const payMethod = getPayMethod(sale.total, remainingPayments);
    store.put('sales', { ...sale, paid: sale.paid - payment.amount, payMethod });
  }
}

async function voidPayment(context: MutationContext, { id }: IdInput): Promise<void> {
  const { store, occurredAt } = context;
  const payment = await requireRecord(store, 'payments', id);
  if (payment.voidedAt) return;
  assertCanVoidEntry(context, payment);
  if (!payment.customerId) {
    throw new DomainError('not_voidable', `payment ${id} has no customer to owe its amount`);
  }

  store.put('payments', { ...payment, voidedAt: occurredAt });
  await reverseSourceMoves(context, 'payment', id);
  for (const entry of await store.list('ledgerEntries', 'refId', id)) {
    if (entry.refType === 'payment') await reverseLedgerEntry(context, entry);
  }
  await subtractFromDocument(context, payment);
}

export const paymentMutations = {
  recordPayment: { permission: 'editRecords', handle: recordPayment },
  recordRefund: { permission: 'editRecords', handle: recordRefund },
  voidPayment: { permission: 'editRecords', handle: voidPayment },
} as const;
