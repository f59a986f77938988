import { Injectable } from '@nestjs/common';
import { and, desc, eq } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { customers } from '../records/tables/customer.tables.js';
import { workOrders } from '../records/tables/workOrder.tables.js';

/** Bounds the query's cost, whatever the shop's age. */
const RECENT_CUSTOMER_COUNT = 200;
const NAME_COUNT = 20;

@Injectable()
export class FrequentNameRepository {
  constructor(private readonly database: Database) {}

  /** Returns the names of recently changed customers, those with the most work orders first. */
  async listCustomerNames(businessId: string): Promise<string[]> {
    const { orm } = this.database;
    const recentCustomers = orm
      .select({ id: customers.id, name: customers.name, version: customers.version })
      .from(customers)
      .where(and(eq(customers.businessId, businessId), eq(customers.deleted, false)))
      .orderBy(desc(customers.version))
      .limit(RECENT_CUSTOMER_COUNT)
      .as('recent_customers');
    const orderCount = orm.$count(
      workOrders,
      and(eq(workOrders.businessId, businessId), eq(workOrders.customerId, recentCustomers.id)),
    );
    const rows = await orm
      .select({ name: recentCustomers.name })
      .from(recentCustomers)
      .orderBy(desc(orderCount), desc(recentCustomers.version))
      .limit(NAME_COUNT);
    return rows.map(({ name }) => name);
  }
}
