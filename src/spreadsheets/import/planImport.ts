import { MAX_IMPORT_ROW_COUNT, splitWords, type DecimalSeparator } from '@tezgah/domain';
import { t } from '../../i18n';
import { splitIntoChunks, yieldToEventLoop } from '../chunks';
import { readCustomerRow } from './customerRows';
import type { ImportField } from './headers';
import { ImportFileError } from './importFileError';
import { getRecordKey, type ImportRecord, type RecordPredicate } from './importRecord';
import { findColumn, listMissingFields, type DataRow, type Mapping } from './mapping';
import { detectDecimalSeparator } from './numberCells';
import { RowReader, type RowNotice } from './rowReader';
import { readStockRow } from './stockRows';
import { isBlankCell, toCellText } from './table';

const CHUNK_ROW_COUNT = 250;
const NUMBER_FIELDS: ImportField[] = [
  'balance',
  'debit',
  'credit',
  'buyPrice',
  'sellPrice',
  'qty',
  'minQty',
];
const TOTAL_LABEL = /^((genel|ara)?toplam(lar)?|(grand|sub)?totals?)$/;

export interface PlanOptions {
  isExisting: RecordPredicate;
  /** Applies to the sell prices about which the file does not say. */
  pricesIncludeVat: boolean;
}

/** What importing a table would do. Each of its data rows is in exactly one of the lists. */
export interface ImportPlan {
  records: ImportRecord[];
  /** Rows that need no import: existing records, repeated rows and totals. */
  skippedRows: RowNotice[];
  /** What the user has to fix. A row can have several problems. */
  problems: RowNotice[];
}

interface ValidRow {
  rowNumber: number;
  record: ImportRecord;
}

type ValidRows = [ValidRow, ...ValidRow[]];

function findDecimalSeparator(mapping: Mapping): DecimalSeparator | null {
  const indexes = NUMBER_FIELDS.flatMap((field) => findColumn(mapping, field)?.index ?? []);
  return detectDecimalSeparator(
    indexes.flatMap((index) => mapping.rows.map(({ cells }) => cells[index])),
  );
}

function toNotice({ rowNumber, record }: ValidRow, message: string): RowNotice {
  return { rowNumber, columnTitle: null, value: record.input.name, message };
}

function sortByRowNumber(notices: RowNotice[]): RowNotice[] {
  return [...notices].sort((left, right) => left.rowNumber - right.rowNumber);
}

class ImportPlanner {
  private readonly plan: ImportPlan = { records: [], skippedRows: [], problems: [] };
  private readonly validRowsByKey = new Map<string, ValidRows>();
  private readonly decimalSeparator: DecimalSeparator | null;

  constructor(
    private readonly mapping: Mapping,
    private readonly options: PlanOptions,
  ) {
    this.decimalSeparator = findDecimalSeparator(mapping);
  }

  async createPlan(): Promise<ImportPlan> {
    for (const rows of splitIntoChunks(this.mapping.rows, CHUNK_ROW_COUNT)) {
      await yieldToEventLoop();
      for (const row of rows) this.readRow(row);
    }
    for (const groups of splitIntoChunks([...this.validRowsByKey.values()], CHUNK_ROW_COUNT)) {
      await yieldToEventLoop();
      for (const rows of groups) this.planRecord(rows);
    }
    const { records, skippedRows, problems } = this.plan;
    return {
      records,
      skippedRows: sortByRowNumber(skippedRows),
      problems: sortByRowNumber(problems),
    };
  }

  private readRow(row: DataRow): void {
    const { rowNumber, cells } = row;
    const value = toCellText(cells.find((cell) => !isBlankCell(cell)));
    const notice = { rowNumber, columnTitle: null, value };
    if (TOTAL_LABEL.test(splitWords(value).join(''))) {
      this.plan.skippedRows.push({ ...notice, message: t('spreadsheets.skipped.total') });
    } else if (cells.length > this.mapping.columns.length) {
      // An unquoted delimiter, such as a decimal comma, has shifted the cells that follow it.
      this.plan.problems.push({ ...notice, message: t('spreadsheets.problems.extraCells') });
    } else {
      this.readRecord(row);
    }
  }

  private readRecord(row: DataRow): void {
    const reader = new RowReader(this.mapping, row, this.decimalSeparator);
    const record =
      this.mapping.kind === 'customers'
        ? readCustomerRow(reader)
        : readStockRow(reader, this.options.pricesIncludeVat);
    this.plan.problems.push(...reader.problems);
    if (!record || reader.problems.length > 0) return;

    const key = getRecordKey(record);
    const validRow = { rowNumber: row.rowNumber, record };
    const earlierRows = this.validRowsByKey.get(key);
    if (earlierRows) earlierRows.push(validRow);
    else this.validRowsByKey.set(key, [validRow]);
  }

  /** Plans the `rows` that describe one customer or item. If they disagree, none is imported. */
  private planRecord(rows: ValidRows): void {
    const { records, skippedRows, problems } = this.plan;
    const [firstRow, ...laterRows] = rows;
    if (this.options.isExisting(firstRow.record)) {
      for (const row of rows) skippedRows.push(toNotice(row, t('spreadsheets.skipped.existing')));
      return;
    }

    const differingRow = laterRows.find(
      ({ record }) => JSON.stringify(record) !== JSON.stringify(firstRow.record),
    );
    if (differingRow) {
      for (const row of rows) {
        const { rowNumber } = row === firstRow ? differingRow : firstRow;
        problems.push(
          toNotice(row, t(`spreadsheets.problems.conflict.${this.mapping.kind}`, { rowNumber })),
        );
      }
      return;
    }

    records.push(firstRow.record);
    for (const row of laterRows) {
      skippedRows.push(
        toNotice(row, t('spreadsheets.skipped.repeated', { rowNumber: firstRow.rowNumber })),
      );
    }
  }
}

/** Checks every row and saves nothing. The plan is empty while a required field has no column. */
export async function planImport(mapping: Mapping, options: PlanOptions): Promise<ImportPlan> {
  if (mapping.rows.length > MAX_IMPORT_ROW_COUNT) throw new ImportFileError('too_many_rows');
  if (listMissingFields(mapping).length > 0) return { records: [], skippedRows: [], problems: [] };
  return new ImportPlanner(mapping, options).createPlan();
}
