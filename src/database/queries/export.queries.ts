import type { RecordByTable, TableName } from '@tezgah/domain';
import { eq, sql, type InferColumnsDataTypes } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { isOneOf } from '../bulkStatements';
import type { Executor } from '../database';
import { RECORD_TABLES, TABLE_NAMES } from '../recordTables';

const { customers, devices, members, payments, saleReturns, sales, stockItems, workOrders } =
  RECORD_TABLES;

/**
 * The fields by which a record can refer to each table, and the columns that the sheets show of it.
 * Payments and returns are first, because they refer to a document in turn.
 */
const REFERENCED_TABLES = {
  payments: {
    foreignKeys: ['refId', 'refundId'],
    columns: {
      kind: payments.kind,
      method: payments.method,
      workOrderId: payments.workOrderId,
      saleId: payments.saleId,
    },
  },
  saleReturns: { foreignKeys: ['refId'], columns: { saleId: saleReturns.saleId } },
  sales: { foreignKeys: ['refId', 'saleId'], columns: { number: sales.number } },
  workOrders: {
    foreignKeys: ['refId', 'workOrderId', 'warrantyOfId'],
    columns: { number: workOrders.number },
  },
  customers: {
    foreignKeys: ['refId', 'customerId'],
    columns: { name: customers.name, phone: customers.phone },
  },
  stockItems: { foreignKeys: ['refId', 'stockItemId'], columns: { name: stockItems.name } },
  devices: {
    foreignKeys: ['deviceId'],
    columns: {
      type: devices.type,
      brand: devices.brand,
      model: devices.model,
      serial: devices.serial,
    },
  },
  members: {
    foreignKeys: ['memberId', 'assignedMemberId', 'createdBy'],
    columns: { name: members.name },
  },
};

export type ReferencedTable = keyof typeof REFERENCED_TABLES;
export type ReferenceByTable = {
  [Table in ReferencedTable]: InferColumnsDataTypes<(typeof REFERENCED_TABLES)[Table]['columns']>;
};
export type References = { [Table in ReferencedTable]?: Map<string, ReferenceByTable[Table]> };
export type RecordLists = { [Table in TableName]: RecordByTable[Table][] };

function getSortColumn(table: (typeof RECORD_TABLES)[TableName]): SQLiteColumn {
  if ('sortKey' in table) return table.sortKey;
  return 'at' in table ? table.at : table.id;
}

/** The ids of a page as a JSON array, which takes a fraction of the memory of its parsed form. */
export type PageIds = string;

/**
 * Splits a table into pages: customers and items by name, and the others oldest first. An empty
 * table has one empty page.
 */
export async function listPages(
  executor: Executor,
  tableName: TableName,
  pageSize: number,
): Promise<PageIds[]> {
  const table = RECORD_TABLES[tableName];
  const pages = await executor
    .select({ ids: sql<PageIds>`json_group_array(id)` })
    .from(
      sql`(select id, row_number() over (order by ${getSortColumn(table)}, id) - 1 as row_index
      from ${table})`,
    )
    .groupBy(sql`row_index / ${sql.raw(String(pageSize))}`)
    .orderBy(sql`min(row_index)`);
  return pages.length === 0 ? ['[]'] : pages.map(({ ids }) => ids);
}

/** Lists the records of a page in the order of `listPages`; every other list is empty. */
export async function listRecordPage(
  executor: Executor,
  tableName: TableName,
  ids: PageIds,
): Promise<RecordLists> {
  const table = RECORD_TABLES[tableName];
  const rows = await executor
    .select()
    .from(table)
    .where(isOneOf(table.id, JSON.parse(ids)))
    .orderBy(getSortColumn(table), table.id);
  const lists = TABLE_NAMES.map((name) => [name, name === tableName ? rows : []]);
  // `RECORD_TABLES` is checked against the record types where it is declared.
  return Object.fromEntries(lists) as RecordLists;
}

function listForeignIds(rows: Partial<Record<string, unknown>>[], foreignKeys: string[]): string[] {
  const ids = new Set<string>();
  for (const key of foreignKeys) {
    for (const row of rows) {
      const id = row[key];
      if (typeof id === 'string') ids.add(id);
    }
  }
  return [...ids];
}

/** Reads the records that `records` refer to, and those that the referenced ones refer to. */
export async function findReferences(
  executor: Executor,
  records: RecordLists,
): Promise<References> {
  const referrers: object[] = Object.values(records).flat();
  const references: Partial<Record<ReferencedTable, Map<unknown, unknown>>> = {};
  // A `refId` can name a record of several tables, and is not looked up again once it is found.
  const foundIds = new Set<unknown>();
  for (const tableName of Object.keys(REFERENCED_TABLES) as ReferencedTable[]) {
    const { foreignKeys, columns } = REFERENCED_TABLES[tableName];
    const ids = listForeignIds(referrers, foreignKeys).filter((id) => !foundIds.has(id));
    if (ids.length === 0) continue;
    const table = RECORD_TABLES[tableName];
    const fields: Record<string, SQLiteColumn> = { ...columns, id: table.id };
    const rows = await executor.select(fields).from(table).where(isOneOf(table.id, ids));
    references[tableName] = new Map(rows.map((row) => [row.id, row]));
    for (const row of rows) foundIds.add(row.id);
    referrers.push(...rows);
  }
  // Each table's rows were selected with its `columns`, from which `References` is derived.
  return references as References;
}

/** Counts the records of every synced table, the deleted ones included. */
export async function countAllRecords(executor: Executor): Promise<number> {
  let recordCount = 0;
  for (const table of Object.values(RECORD_TABLES)) recordCount += await executor.$count(table);
  return recordCount;
}

/** Counts the records of each of `tableNames`, without the deleted ones. */
export async function countRecords(
  executor: Executor,
  tableNames: TableName[],
): Promise<Partial<Record<TableName, number>>> {
  const counts: Partial<Record<TableName, number>> = {};
  for (const tableName of tableNames) {
    const table = RECORD_TABLES[tableName];
    counts[tableName] = await executor.$count(
      table,
      'deleted' in table ? eq(table.deleted, false) : undefined,
    );
  }
  return counts;
}
