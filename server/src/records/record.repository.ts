import type {
  Instant,
  LookupKey,
  RecordByTable,
  RecordReader,
  TableName,
  TimedTableName,
} from '@tezgah/domain';
import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import type { Executor } from '../database/database.js';
import { requireRow } from '../database/requireRow.js';
import { getRecordFields, RECORD_TABLES, TABLE_NAMES } from './recordTables.js';

const ISO_INSTANT_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;

function formatSelectedField(column: PgColumn): string {
  const columnName = `"${toSnakeCase(column.name)}"`;
  const expression = column.getSQLType().startsWith('timestamp')
    ? `to_char(${columnName} at time zone 'UTC', ${ISO_INSTANT_FORMAT})`
    : columnName;
  return `${expression} as "${column.name}"`;
}

const SELECTED_FIELDS = new Map(
  TABLE_NAMES.map((table) => [
    table,
    sql.raw(getRecordFields(table).map(formatSelectedField).join(', ')),
  ]),
);

/**
 * With `= any(values)`, the planner takes longer to estimate hundreds of values than to look them
 * up, and then prefers a scan of the business's rows to the index.
 */
function isOneOf(table: TableName, key: string, values: string[]): SQL {
  const column = getRecordFields(table).find(({ name }) => name === key);
  if (!column) throw new RangeError(`key must be a field of ${table}; received ${key}`);
  return sql`${column} in (select unnest(${sql.param(values)}::${sql.raw(column.getSQLType())}[]))`;
}

/**
 * Reads and writes the synced records of one business. Rows cross the connection as JSON in the
 * domain's shape, so that any number of rows and tables takes one statement.
 */
export class RecordRepository implements RecordReader {
  constructor(
    private readonly executor: Executor,
    private readonly businessId: string,
  ) {}

  async get<Table extends TableName>(
    table: Table,
    id: string,
  ): Promise<RecordByTable[Table] | undefined> {
    const [record] = await this.listByValues(table, 'id', [id]);
    return record;
  }

  list<Table extends TableName>(
    table: Table,
    key: LookupKey<Table>,
    value: string,
  ): Promise<RecordByTable[Table][]> {
    return this.listByValues(table, key, [value]);
  }

  listByValues<Table extends TableName>(
    table: Table,
    key: LookupKey<Table> | 'id',
    values: string[],
  ): Promise<RecordByTable[Table][]> {
    return this.listWhere(table, isOneOf(table, key, values));
  }

  listAfter<Table extends TimedTableName>(
    table: Table,
    instant: Instant,
  ): Promise<RecordByTable[Table][]> {
    return this.listWhere(table, sql`at > ${instant}`);
  }

  /** Returns the JSON text of the `RecordChanges` with a version in `(afterVersion, lastVersion]`. */
  async readChangesJson(afterVersion: number, lastVersion: number): Promise<string> {
    const condition = sql`version > ${afterVersion} and version <= ${lastVersion}`;
    const selections = TABLE_NAMES.map(
      (table) => sql`${this.selectAsJson(table, condition)} as ${sql.identifier(table)}`,
    );
    const { rows } = await this.executor.execute<{ json: string }>(
      sql`select to_json(changes)::text as json from (select ${sql.join(selections, sql`, `)}) as changes`,
    );
    return requireRow(rows).json;
  }

  async upsertRows(tableName: TableName, rows: { id: string; version: number }[]): Promise<void> {
    const table: PgTable = RECORD_TABLES[tableName];
    const { businessId, id } = RECORD_TABLES[tableName];
    const columns = Object.values(getTableColumns(table));
    const definitions = columns.map((column) => `"${column.name}" ${column.getSQLType()}`);
    const json = JSON.stringify(rows.map((row) => ({ ...row, businessId: this.businessId })));
    await this.executor
      .insert(table)
      .select(sql`select * from json_to_recordset(${json}) as (${sql.raw(definitions.join(', '))})`)
      .onConflictDoUpdate({
        target: [businessId, id],
        set: Object.fromEntries(
          columns.map(({ name }) => [name, sql.raw(`excluded."${toSnakeCase(name)}"`)]),
        ),
      });
  }

  private async listWhere<Table extends TableName>(
    table: Table,
    condition: SQL,
  ): Promise<RecordByTable[Table][]> {
    const { rows } = await this.executor.execute<{ records: RecordByTable[Table][] }>(
      sql`select ${this.selectAsJson(table, condition)} as records`,
    );
    return requireRow(rows).records;
  }

  private selectAsJson(table: TableName, condition: SQL): SQL {
    return sql`(
      select coalesce(json_agg(record), '[]') from (
        select ${SELECTED_FIELDS.get(table)} from ${RECORD_TABLES[table]}
        where business_id = ${this.businessId} and ${condition}
      ) as record
    )`;
  }
}
