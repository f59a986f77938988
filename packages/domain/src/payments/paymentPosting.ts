import type { BuiltInCashCategory } from '../cash/cash.records.ts';
import { postCashMove } from '../cash/cashPosting.ts';
import { postLedgerEntry } from '../ledger/ledgerPosting.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { insertRecord } from '../store/recordStore.ts';
import type { Payment, PaymentInput } from './payment.records.ts';

type PaymentDraft = PaymentInput &
  Pick<Payment, 'kind' | 'customerId'> &
  Partial<Pick<Payment, 'workOrderId' | 'saleId' | 'note'>>;

/** Returns the amount that the shop received: negative for a refund. */
export function getReceivedAmount(payment: Pick<Payment, 'kind' | 'amount'>): number {
  return payment.kind === 'payment' ? payment.amount : -payment.amount;
}

function getCashCategory(payment: Payment): BuiltInCashCategory {
  if (payment.kind === 'refund') return 'refund';
  if (payment.saleId) return 'sale';
  return payment.workOrderId ? 'work_order' : 'collection';
}

/** Stores a payment or refund with its cash move and, for a customer, its ledger entry. */
export async function postPayment(context: MutationContext, draft: PaymentDraft): Promise<void> {
  const payment: Payment = {
    ...draft,
    workOrderId: draft.workOrderId ?? null,
    saleId: draft.saleId ?? null,
    note: draft.note ?? null,
    at: context.occurredAt,
    memberId: context.actor.id,
    voidedAt: null,
  };
  await insertRecord(context.store, 'payments', payment);

  const source = { refType: 'payment', refId: payment.id, note: payment.note } as const;
  await postCashMove(context, {
    ...source,
    amount: payment.amount,
    direction: payment.kind === 'payment' ? 'in' : 'out',
    method: payment.method,
    kind: payment.kind,
    category: getCashCategory(payment),
  });
  if (payment.customerId) {
    const amount = -getReceivedAmount(payment);
    await postLedgerEntry(context, { ...source, customerId: payment.customerId, amount });
  }
}
