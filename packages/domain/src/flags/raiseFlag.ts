import type { MutationContext } from '../mutations/mutationContext.ts';
import type { Flag, FlagKind } from './flag.records.ts';

const REF_TYPE_BY_KIND: Record<FlagKind, Flag['refType']> = {
  payment_on_closed_order: 'work_order',
  payment_without_order: 'customer',
  excess_refund: 'work_order',
  total_changed: 'work_order',
  paid_changed: 'work_order',
  customer_restored: 'customer',
  excess_return: 'sale',
  negative_stock: 'stock_item',
  duplicate_barcode: 'stock_item',
};

/** Flags the record `refId`, unless it already has an unresolved flag of this `kind`. */
export async function raiseFlag(
  { store, occurredAt, createId }: MutationContext,
  kind: FlagKind,
  refId: string,
): Promise<void> {
  const flags = await store.list('flags', 'refId', refId);
  if (flags.some((flag) => flag.kind === kind && flag.resolvedAt === null)) return;
  const refType = REF_TYPE_BY_KIND[kind];
  store.put('flags', { id: createId(), kind, refType, refId, at: occurredAt, resolvedAt: null });
}
