import { integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../database/columns.js';
import type { ErrorDto } from '../http/error.dto.js';
import { recordColumns } from '../records/tables/recordColumns.js';

/** The answer to each mutation, for answering it again. The input is not kept. */
export const mutationResults = pgTable(
  'mutation_results',
  {
    businessId: recordColumns.businessId,
    id: uuid().notNull(),
    status: integer().notNull(),
    error: jsonb().$type<ErrorDto>(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.id] })],
);

/** When each member last completed a pull. It is not a synced field, or every pull would cause one. */
export const memberSyncs = pgTable(
  'member_syncs',
  {
    businessId: recordColumns.businessId,
    memberId: uuid().notNull(),
    syncedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.businessId, table.memberId] })],
);
