import { businessMutations } from '../business/business.mutations.ts';
import { cashMutations } from '../cash/cash.mutations.ts';
import { dayCloseMutations } from '../cash/dayClose.mutations.ts';
import { customerMutations } from '../customers/customer.mutations.ts';
import { deviceMutations } from '../customers/device.mutations.ts';
import { flagMutations } from '../flags/flag.mutations.ts';
import { invoiceMutations } from '../invoices/invoice.mutations.ts';
import { ledgerMutations } from '../ledger/ledger.mutations.ts';
import { paymentMutations } from '../payments/payment.mutations.ts';
import { saleMutations } from '../sales/sale.mutations.ts';
import { saleReturnMutations } from '../sales/saleReturn.mutations.ts';
import { stockItemMutations } from '../stock/stockItem.mutations.ts';
import { stockMoveMutations } from '../stock/stockMove.mutations.ts';
import { attachmentMutations } from '../workOrders/attachment.mutations.ts';
import { screenLockMutations } from '../workOrders/screenLock.mutations.ts';
import { workOrderMutations } from '../workOrders/workOrder.mutations.ts';
import { workOrderLineMutations } from '../workOrders/workOrderLine.mutations.ts';
import { workOrderStatusMutations } from '../workOrders/workOrderStatus.mutations.ts';
import type { MutationDefinition } from './mutationContext.ts';

const definitions = {
  ...businessMutations,
  ...customerMutations,
  ...deviceMutations,
  ...workOrderMutations,
  ...workOrderStatusMutations,
  ...workOrderLineMutations,
  ...attachmentMutations,
  ...screenLockMutations,
  ...stockItemMutations,
  ...stockMoveMutations,
  ...saleMutations,
  ...saleReturnMutations,
  ...paymentMutations,
  ...ledgerMutations,
  ...cashMutations,
  ...dayCloseMutations,
  ...flagMutations,
  ...invoiceMutations,
};

export type MutationName = keyof typeof definitions;

export type MutationInput<Name extends MutationName> = Parameters<
  (typeof definitions)[Name]['handle']
>[1];

/** A mutation before it has an id and a time. */
export type MutationDraft<Name extends MutationName = MutationName> = {
  [Key in Name]: { name: Key; input: MutationInput<Key> };
}[Name];

export const MUTATIONS: { [Name in MutationName]: MutationDefinition<MutationInput<Name>> } =
  definitions;
