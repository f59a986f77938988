import type { TableName } from '@tezgah/domain';
import { index, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The words and numbers by which a record is found. The phone derives them. */
export const searchTokens = sqliteTable(
  'search_tokens',
  {
    tableName: text().$type<TableName>().notNull(),
    token: text().notNull(),
    recordId: text().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.tableName, table.token, table.recordId] }),
    index('search_tokens_by_record').on(table.recordId, table.token),
  ],
);
