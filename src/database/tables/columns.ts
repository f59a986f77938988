import { integer, text } from 'drizzle-orm/sqlite-core';

export const idColumn = { id: text().primaryKey() };

export const deletedColumn = { deleted: integer({ mode: 'boolean' }).notNull() };

/** `toSortKey(name)`. The phone derives it, because SQLite cannot sort Turkish. */
export const sortKeyColumn = { sortKey: text().notNull() };

/** The columns of a record that a member added at an instant. */
export const authoredColumns = { ...idColumn, at: text().notNull(), memberId: text().notNull() };

/** The columns of the append-only tables. */
export const entryColumns = { ...authoredColumns, note: text(), reversalOfId: text() };
