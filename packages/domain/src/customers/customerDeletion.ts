import { raiseFlag } from '../flags/raiseFlag.ts';
import type { MutationContext } from '../mutations/mutationContext.ts';
import { requireRecord, type RecordReader } from '../store/recordStore.ts';
import { isOpenStatus } from '../workOrders/workOrderStatus.ts';
import type { Customer } from './customer.records.ts';

export type CustomerDeletionBlocker =
  'customer_has_balance' | 'customer_has_open_order' | 'customer_has_invoice';

/** Returns the reason why the customer cannot be deleted, or null. */
export async function findCustomerDeletionBlocker(
  store: RecordReader,
  customerId: string,
): Promise<CustomerDeletionBlocker | null> {
  const customer = await requireRecord(store, 'customers', customerId);
  if (customer.balance !== 0) return 'customer_has_balance';
  const workOrders = await store.list('workOrders', 'customerId', customerId);
  if (workOrders.some(({ status }) => isOpenStatus(status))) return 'customer_has_open_order';
  const invoices = await store.list('invoices', 'customerId', customerId);
  if (invoices.some(({ deleted }) => !deleted)) return 'customer_has_invoice';
  return null;
}

/** Returns the customer, after restoring and flagging one that another phone has deleted. */
export async function ensureActiveCustomer(
  context: MutationContext,
  customerId: string,
): Promise<Customer> {
  const customer = await requireRecord(context.store, 'customers', customerId);
  if (!customer.deleted) return customer;

  const restoredCustomer = { ...customer, deleted: false };
  context.store.put('customers', restoredCustomer);
  await raiseFlag(context, 'customer_restored', customerId);
  return restoredCustomer;
}
