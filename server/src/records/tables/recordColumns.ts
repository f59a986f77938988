import { getTableName, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import {
  foreignKey,
  index,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
  type ExtraConfigColumn,
  type PgColumn,
  type PgTableExtraConfigValue,
} from 'drizzle-orm/pg-core';
import { instant, safeInteger } from '../../database/columns.js';
import { businessCounters } from './counter.tables.js';

/** The columns of every synced table. */
export const recordColumns = {
  businessId: uuid()
    .notNull()
    .references(() => businessCounters.businessId, { onDelete: 'cascade' }),
  id: uuid().notNull(),
  /** Unique within the business, and renewed by every write of the row. */
  version: safeInteger().notNull(),
};

/** The columns of a record that a member added at an instant. */
export const authoredColumns = {
  ...recordColumns,
  at: instant().notNull(),
  memberId: uuid().notNull(),
};

/** The columns of the append-only tables. */
export const entryColumns = { ...authoredColumns, note: text(), reversalOfId: uuid() };

export function createRecordKeys(
  table: Record<keyof typeof recordColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    primaryKey({ columns: [table.businessId, table.id] }),
    index().on(table.businessId, table.version),
  ];
}

/** Adds the guarantee that an entry is reversed at most once. */
export function createEntryKeys(
  table: Record<keyof typeof entryColumns, ExtraConfigColumn>,
): PgTableExtraConfigValue[] {
  return [
    ...createRecordKeys(table),
    uniqueIndex()
      .on(table.businessId, table.reversalOfId)
      .where(sql`reversal_of_id is not null`),
  ];
}

/** Makes `column` refer to a row of `target` in the same business, and indexes it. */
export function createReference(
  table: { businessId: ExtraConfigColumn },
  column: ExtraConfigColumn,
  target: { businessId: PgColumn; id: PgColumn },
): PgTableExtraConfigValue[] {
  return [
    foreignKey({
      name: `${getTableName(column.table)}_${toSnakeCase(column.name)}_fk`,
      columns: [table.businessId, column],
      foreignColumns: [target.businessId, target.id],
    }).onDelete('cascade'),
    index().on(table.businessId, column),
  ];
}
