import { integer, jsonb, pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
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
