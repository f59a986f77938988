import type { LookupKey, RecordByTable, RecordReader, TableName } from '@tezgah/domain';

/** Reads each record once. It is valid only while the business's lock is held. */
export class CachedRecordReader implements RecordReader {
  private readonly records = new Map<string, RecordByTable[TableName] | undefined>();

  constructor(private readonly reader: RecordReader) {}

  async get<Table extends TableName>(
    table: Table,
    id: string,
  ): Promise<RecordByTable[Table] | undefined> {
    const cacheKey = `${table}/${id}`;
    if (!this.records.has(cacheKey)) this.records.set(cacheKey, await this.reader.get(table, id));
    return this.records.get(cacheKey) as RecordByTable[Table] | undefined;
  }

  list<Table extends TableName>(
    table: Table,
    key: LookupKey<Table>,
    value: string,
  ): Promise<RecordByTable[Table][]> {
    return this.reader.list(table, key, value);
  }
}
