import type { Customer, StockItem } from '@tezgah/domain';
import { eq } from 'drizzle-orm';
import type { Executor } from '../database';
import { customers } from '../tables/customer.tables';
import { stockItems } from '../tables/stock.tables';

export function listCustomerIdentities(
  executor: Executor,
): Promise<Pick<Customer, 'name' | 'phone'>[]> {
  return executor
    .select({ name: customers.name, phone: customers.phone })
    .from(customers)
    .where(eq(customers.deleted, false));
}

export function listStockItemIdentities(
  executor: Executor,
): Promise<Pick<StockItem, 'name' | 'barcodeKey'>[]> {
  return executor
    .select({ name: stockItems.name, barcodeKey: stockItems.barcodeKey })
    .from(stockItems)
    .where(eq(stockItems.deleted, false));
}
