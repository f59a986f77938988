import { t } from '../../i18n';
import { toColumnLetter } from '../columnLetters';
import { findMaxBy } from './findMaxBy';
import { findHeaderRow, matchHeaders, type ImportField, type ImportKind } from './headers';
import { ImportFileError } from './importFileError';
import { countColumns, isBlankCell, toCellText, type Cell, type Table } from './table';

export const REQUIRED_FIELDS: Record<ImportKind, ImportField[]> = {
  customers: ['name', 'phone'],
  stock: ['itemName', 'sellPrice'],
};

export interface MappedColumn {
  index: number;
  /** The header, or the column's letter if it has none. */
  title: string;
  /** Null for a column that is not imported. */
  field: ImportField | null;
  /** The first value in the column; empty if it has none. */
  sample: string;
}

export interface DataRow {
  /** As the spreadsheet shows it, from 1. */
  rowNumber: number;
  cells: Cell[];
}

/** A table's data rows, and the field that each of its columns holds. */
export interface Mapping {
  kind: ImportKind;
  tableName: string;
  /** 0 if no header was recognised; every row is then data. */
  headerRowNumber: number;
  columns: MappedColumn[];
  rows: DataRow[];
}

/** Returns the table whose headers fit `kind` best, such as the stock sheet of an export. */
export function chooseTable(kind: ImportKind, tables: Table[]): Table {
  const filledTables = tables.filter(({ rows }) => rows.some((cells) => !cells.every(isBlankCell)));
  const table = findMaxBy(filledTables, ({ rows }) => findHeaderRow(kind, rows)?.fieldCount ?? 0);
  if (!table) throw new ImportFileError('empty');
  return table;
}

function createEmptyHeaders({ rows }: Table): Cell[] {
  return Array.from({ length: countColumns(rows) });
}

export function detectMapping(kind: ImportKind, table: Table): Mapping {
  const headerIndex = findHeaderRow(kind, table.rows)?.index ?? -1;
  const headers = table.rows[headerIndex] ?? createEmptyHeaders(table);
  const rows = table.rows
    .map((cells, index) => ({ rowNumber: index + 1, cells }))
    .slice(headerIndex + 1)
    .filter(({ cells }) => !cells.every(isBlankCell));
  const columns = matchHeaders(kind, headers).map((field, index) => ({
    index,
    title:
      toCellText(headers[index]) ||
      t('spreadsheets.import.column', { letter: toColumnLetter(index) }),
    field,
    sample: toCellText(rows.find(({ cells }) => !isBlankCell(cells[index]))?.cells[index]),
  }));
  return { kind, tableName: table.name, headerRowNumber: headerIndex + 1, columns, rows };
}

/** Gives `field` to the column at `columnIndex`, and takes it from the column that had it. */
export function assignField(
  mapping: Mapping,
  columnIndex: number,
  field: ImportField | null,
): Mapping {
  const columns = mapping.columns.map((column) => {
    if (column.index === columnIndex) return { ...column, field };
    return column.field === field ? { ...column, field: null } : column;
  });
  return { ...mapping, columns };
}

export function findColumn(mapping: Mapping, field: ImportField): MappedColumn | undefined {
  return mapping.columns.find((column) => column.field === field);
}

export function listMissingFields(mapping: Mapping): ImportField[] {
  return REQUIRED_FIELDS[mapping.kind].filter((field) => !findColumn(mapping, field));
}

/** Lists the columns that hold values but are not imported. */
export function listIgnoredColumns(mapping: Mapping): MappedColumn[] {
  return mapping.columns.filter(({ field, sample }) => field === null && sample !== '');
}
