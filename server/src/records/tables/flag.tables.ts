import { FLAG_KINDS, FLAG_REF_TYPES } from '@tezgah/domain';
import { index, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant } from '../../database/columns.js';
import { createRecordKeys, recordColumns } from './recordColumns.js';

export const flags = pgTable(
  'flags',
  {
    ...recordColumns,
    kind: text({ enum: FLAG_KINDS }).notNull(),
    refType: text({ enum: FLAG_REF_TYPES }).notNull(),
    refId: uuid().notNull(),
    at: instant().notNull(),
    resolvedAt: instant(),
  },
  (table) => [...createRecordKeys(table), index().on(table.businessId, table.refId)],
);
