import type { RecordByTable, RecordChanges, TableName } from '@tezgah/domain';
import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { Schemas } from '../../api/types';

/** The mutations that the server has not answered yet, and those that it has rejected. */
export const outbox = sqliteTable(
  'outbox',
  {
    sequence: integer().primaryKey(),
    id: text().notNull().unique(),
    mutation: text({ mode: 'json' }).$type<Schemas['Mutation']>().notNull(),
    /** Null while the mutation is pending. */
    errorCode: text(),
  },
  (table) => [index('outbox_by_error').on(table.errorCode)],
);

/** The last server value of each record that was changed optimistically; null for a new record. */
export const serverSnapshots = sqliteTable(
  'server_snapshots',
  {
    tableName: text().$type<TableName>().notNull(),
    recordId: text().notNull(),
    record: text({ mode: 'json' }).$type<RecordByTable[TableName]>(),
  },
  (table) => [primaryKey({ columns: [table.tableName, table.recordId] })],
);

/** The pages of the current pull that precede its last page. */
export const stagedPages = sqliteTable('staged_pages', {
  pageIndex: integer().primaryKey(),
  changes: text({ mode: 'json' }).$type<RecordChanges>().notNull(),
});

/** Holds one row, from the first page of the first sync on. */
export const syncStates = sqliteTable('sync_states', {
  id: integer().primaryKey(),
  cursor: text().notNull(),
  /** How far the earlier records have been pulled again after an upgrade; null once all are. */
  backfillCursor: text(),
  /** The tables and columns that the app had when it pulled up to the cursors. */
  schemaSignature: text().notNull(),
  /** The server's time at the last complete pull; null until the first sync ends. */
  syncedAt: text(),
  /** The server's time less the device's. */
  clockOffsetMs: integer().notNull(),
  /** The latest time that the clock is known to have reached. */
  clockFloor: text().notNull(),
  /** The server's `PUBLIC_URL`, for writing tracking links offline. */
  publicUrl: text().notNull(),
});
