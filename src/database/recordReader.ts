import type { LookupKey, RecordByTable, RecordReader, TableName } from '@tezgah/domain';
import { eq, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { isOneOf } from './bulkStatements';
import type { Executor } from './database';
import { RECORD_TABLES } from './recordTables';

/** Gives the domain's functions access to the phone's records. */
export class SqliteRecordReader implements RecordReader {
  constructor(private readonly executor: Executor) {}

  async get<Table extends TableName>(
    table: Table,
    id: string,
  ): Promise<RecordByTable[Table] | undefined> {
    const [record] = await this.selectRecords(table, eq(RECORD_TABLES[table].id, id));
    return record;
  }

  getMany<Table extends TableName>(table: Table, ids: string[]): Promise<RecordByTable[Table][]> {
    return this.selectRecords(table, isOneOf(RECORD_TABLES[table].id, ids));
  }

  list<Table extends TableName>(
    table: Table,
    key: LookupKey<Table>,
    value: string,
  ): Promise<RecordByTable[Table][]> {
    return this.selectRecords(table, sql`${sql.identifier(toSnakeCase(key))} = ${value}`);
  }

  private async selectRecords<Table extends TableName>(
    tableName: Table,
    condition: SQL,
  ): Promise<RecordByTable[Table][]> {
    const table: SQLiteTable = RECORD_TABLES[tableName];
    const rows: unknown[] = await this.executor.select().from(table).where(condition);
    // `RECORD_TABLES` is checked against the record types where it is declared.
    return rows as RecordByTable[Table][];
  }
}
