import type { Instant } from '../calendar/shopDay.ts';
import type { RecordReader, RecordStore } from './recordStore.ts';
import type { LookupKey, RecordByTable, TableName, TimedTableName } from './tables.ts';

export interface TableChanges<Table extends TableName = TableName> {
  table: Table;
  records: RecordByTable[Table][];
}

/**
 * Holds puts in memory over a reader. Dropping the store discards them, so a rejected mutation
 * needs no savepoint, and accepted ones are written with one statement per table.
 */
export class BufferedRecordStore implements RecordStore {
  private readonly reader: RecordReader;
  private readonly buffers = new Map<TableName, Map<string, RecordByTable[TableName]>>();

  constructor(reader: RecordReader) {
    this.reader = reader;
  }

  async get<Table extends TableName>(
    table: Table,
    id: string,
  ): Promise<RecordByTable[Table] | undefined> {
    return this.getBuffer(table).get(id) ?? this.reader.get(table, id);
  }

  async list<Table extends TableName>(
    table: Table,
    key: LookupKey<Table>,
    value: string,
  ): Promise<RecordByTable[Table][]> {
    const storedRecords = await this.reader.list(table, key, value);
    return this.overlayBuffer(table, storedRecords, (record) => record[key] === value);
  }

  async listAfter<Table extends TimedTableName>(
    table: Table,
    instant: Instant,
  ): Promise<RecordByTable[Table][]> {
    const storedRecords = (await this.reader.listAfter?.(table, instant)) ?? [];
    return this.overlayBuffer(table, storedRecords, ({ at }) => at > instant);
  }

  put<Table extends TableName>(table: Table, record: RecordByTable[Table]): void {
    this.getBuffer(table).set(record.id, record);
  }

  getChanges(): TableChanges[] {
    return [...this.buffers]
      .filter(([, buffer]) => buffer.size > 0)
      .map(([table, buffer]) => ({ table, records: [...buffer.values()] }));
  }

  private overlayBuffer<Table extends TableName>(
    table: Table,
    storedRecords: RecordByTable[Table][],
    isMatch: (record: RecordByTable[Table]) => boolean,
  ): RecordByTable[Table][] {
    const buffer = this.getBuffer(table);
    return [
      ...storedRecords.filter((record) => !buffer.has(record.id)),
      ...[...buffer.values()].filter(isMatch),
    ];
  }

  private getBuffer<Table extends TableName>(table: Table): Map<string, RecordByTable[Table]> {
    if (!this.buffers.has(table)) this.buffers.set(table, new Map());
    // `put` is the only writer, and it pairs each table with its own record type.
    return this.buffers.get(table) as Map<string, RecordByTable[Table]>;
  }
}
