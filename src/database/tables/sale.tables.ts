import { PAY_METHODS } from '@tezgah/domain';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { authoredColumns } from './columns';

export const sales = sqliteTable(
  'sales',
  {
    ...authoredColumns,
    number: integer(),
    customerId: text(),
    total: integer().notNull(),
    payMethod: text({ enum: PAY_METHODS }).notNull(),
    paid: integer().notNull(),
    returnedTotal: integer().notNull(),
  },
  (table) => [
    index('sales_by_time').on(table.at),
    index('sales_by_customer').on(table.customerId, table.at, table.id),
    index('sales_on_account')
      .on(table.at)
      .where(sql`paid < total`),
    index('sales_with_returns')
      .on(table.at)
      .where(sql`returned_total > 0`),
  ],
);

export const saleReturns = sqliteTable(
  'sale_returns',
  { ...authoredColumns, saleId: text().notNull(), total: integer().notNull(), refundId: text() },
  (table) => [index('sale_returns_by_sale').on(table.saleId)],
);
