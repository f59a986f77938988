import type {
  Instant,
  LookupKey,
  RecordByTable,
  RecordReader,
  TableName,
  TimedTableName,
} from '@tezgah/domain';
import type { RecordRepository } from './record.repository.js';

type RecordsByValue<Table extends TableName> = Map<unknown, RecordByTable[Table][]>;

/** The records dated after `startInstant`, which is null until some are read. */
interface TimeRange<Table extends TimedTableName> {
  startInstant: Instant | null;
  records: RecordByTable[Table][];
}

/**
 * Answers each lookup from the database once, and is valid only while the business's lock is held.
 * A lookup of one of `expectedIds` also looks up all the others in that column, so the number of
 * statements depends on the tables that a push reads, and not on its length.
 */
export class CachedRecordReader implements RecordReader {
  private readonly caches = new Map<string, RecordsByValue<TableName>>();
  private readonly timeRanges: { [Table in TimedTableName]: TimeRange<Table> } = {
    cashMoves: { startInstant: null, records: [] },
    dayCloses: { startInstant: null, records: [] },
  };

  constructor(
    private readonly repository: Pick<RecordRepository, 'listByValues' | 'listAfter'>,
    private readonly expectedIds: ReadonlySet<string> = new Set(),
  ) {}

  async get<Table extends TableName>(
    table: Table,
    id: string,
  ): Promise<RecordByTable[Table] | undefined> {
    const [record] = await this.list(table, 'id', id);
    return record;
  }

  async list<Table extends TableName>(
    table: Table,
    key: LookupKey<Table> | 'id',
    value: string,
  ): Promise<RecordByTable[Table][]> {
    const cache = this.getCache(table, key);
    if (!cache.has(value)) {
      const values = this.expectedIds.has(value) ? [...this.expectedIds] : [value];
      const records = await this.repository.listByValues(table, key, values);
      for (const readValue of values) cache.set(readValue, []);
      for (const record of records) cache.get(record[key])?.push(record);
    }
    return cache.get(value) ?? [];
  }

  async listAfter<Table extends TimedTableName>(
    table: Table,
    instant: Instant,
  ): Promise<RecordByTable[Table][]> {
    const range = this.timeRanges[table];
    if (range.startInstant === null || instant < range.startInstant) {
      range.records = await this.repository.listAfter(table, instant);
      range.startInstant = instant;
    }
    return range.records.filter(({ at }) => at > instant);
  }

  private getCache<Table extends TableName>(table: Table, key: string): RecordsByValue<Table> {
    const cacheKey = `${table}.${key}`;
    if (!this.caches.has(cacheKey)) this.caches.set(cacheKey, new Map());
    // `list` is the only writer, and it pairs each table with its own record type.
    return this.caches.get(cacheKey) as RecordsByValue<Table>;
  }
}
