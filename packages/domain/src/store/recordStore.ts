import type { Instant } from '../calendar/shopDay.ts';
import { DomainError } from '../errors.ts';
import type { LookupKey, RecordByTable, TableName, TimedTableName } from './tables.ts';

/** Reads the records of one business. SQLite and PostgreSQL each implement it. */
export interface RecordReader {
  get<Table extends TableName>(table: Table, id: string): Promise<RecordByTable[Table] | undefined>;
  /** Returns the matching records in no particular order. */
  list<Table extends TableName>(
    table: Table,
    key: LookupKey<Table>,
    value: string,
  ): Promise<RecordByTable[Table][]>;
  /**
   * Returns the records dated after `instant`, in no particular order. Only the server receives
   * mutations out of order; a phone, whose clock is never behind its records, omits this.
   */
  listAfter?<Table extends TimedTableName>(
    table: Table,
    instant: Instant,
  ): Promise<RecordByTable[Table][]>;
}

/** What a mutation handler works on. Reads see earlier puts. */
export interface RecordStore extends RecordReader {
  put<Table extends TableName>(table: Table, record: RecordByTable[Table]): void;
}

export async function requireRecord<Table extends TableName>(
  store: RecordReader,
  table: Table,
  id: string,
): Promise<RecordByTable[Table]> {
  const record = await store.get(table, id);
  if (!record) throw new DomainError('not_found', `${table} has no record with id ${id}`);
  return record;
}

/** Refuses an id from a mutation's input that would overwrite another record. */
export async function assertUnusedId(
  store: RecordReader,
  table: TableName,
  id: string,
): Promise<void> {
  if (await store.get(table, id)) {
    throw new DomainError('already_exists', `${table} already has a record with id ${id}`);
  }
}

export async function insertRecord<Table extends TableName>(
  store: RecordStore,
  table: Table,
  record: RecordByTable[Table],
): Promise<void> {
  await assertUnusedId(store, table, record.id);
  store.put(table, record);
}
