import { BufferedRecordStore, type TableChanges } from '@tezgah/domain';
import type { Executor } from '../database/database.js';
import { CachedRecordReader } from './cachedRecordReader.js';
import { lockCounters, updateCounters, type Counters } from './counter.repository.js';
import { RecordRepository } from './record.repository.js';
import { TABLE_NAMES } from './recordTables.js';

/** Gives each record the next version and, if it is a new order or sale, the next number. */
function assignCounters(
  { table, records }: TableChanges,
  counters: Counters,
): { id: string; version: number }[] {
  return records.map((record) => {
    const row = { ...record, version: ++counters.lastVersion };
    const isUnnumbered = 'number' in row && row.number === null;
    if (isUnnumbered && table === 'workOrders')
      return { ...row, number: ++counters.lastWorkOrderNumber };
    if (isUnnumbered && table === 'sales') return { ...row, number: ++counters.lastSaleNumber };
    return row;
  });
}

/**
 * The only way to change synced records. It holds the business's lock until `transaction` ends, so
 * versions commit in order and numbers have no gaps. The records of `expectedIds` are read together.
 */
export async function writeRecords<Result>(
  transaction: Executor,
  businessId: string,
  changeRecords: (
    store: BufferedRecordStore,
    counters: Readonly<Counters>,
  ) => Promise<Result> | Result,
  expectedIds?: ReadonlySet<string>,
): Promise<Result> {
  const counters = await lockCounters(transaction, businessId);
  const repository = new RecordRepository(transaction, businessId);
  const store = new BufferedRecordStore(new CachedRecordReader(repository, expectedIds));
  const result = await changeRecords(store, counters);

  const changes = store
    .getChanges()
    .toSorted((left, right) => TABLE_NAMES.indexOf(left.table) - TABLE_NAMES.indexOf(right.table));
  for (const tableChanges of changes) {
    await repository.upsertRows(tableChanges.table, assignCounters(tableChanges, counters));
  }
  if (changes.length > 0) await updateCounters(transaction, counters);
  return result;
}
