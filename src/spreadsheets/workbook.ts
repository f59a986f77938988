import { KURUS_PER_LIRA, QUANTITY_SCALE, toShopDateTime } from '@tezgah/domain';
import type * as XlsxWriter from 'write-excel-file/universal-single-thread';
import { t } from '../i18n';
import type { SharedFile } from '../platform/files';

const XLSX_MIME_TYPE = 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const MAX_COLUMN_WIDTH = 50;
/** The width, in characters, of the filter button in a header cell. */
const FILTER_BUTTON_WIDTH = 4;

/** What a column of each type takes: kuruş, thousandths, a `ShopDay` or an `Instant`. */
interface ValueByColumnType {
  text: string;
  yesNo: boolean;
  number: number;
  money: number;
  quantity: number;
  day: string;
  instant: string;
}

type ColumnType = keyof ValueByColumnType;
type Cell = XlsxWriter.Cell;

export interface Column<Row> {
  header: string;
  type: ColumnType;
  createCell: (row: Row) => Cell;
  measureWidth: (row: Row) => number;
}

export type Sheet = XlsxWriter.Sheet<XlsxWriter.FileContent>;

interface CellFormat<Value> {
  toCell: (value: Value) => Cell;
  getWidth: (value: Value) => number;
}

const CELL_FORMATS: { [Type in ColumnType]: CellFormat<ValueByColumnType[Type]> } = {
  // `@` keeps `=1+1` and `0532…` text even after the user edits the cell.
  text: { toCell: (value) => ({ value, format: '@' }), getWidth: (value) => value.length + 2 },
  yesNo: {
    toCell: (value) => t(value ? 'spreadsheets.yes' : 'spreadsheets.no'),
    getWidth: () => 8,
  },
  number: { toCell: (value) => ({ value }), getWidth: () => 10 },
  money: {
    toCell: (kurus) => ({ value: kurus / KURUS_PER_LIRA, format: '#,##0.00' }),
    getWidth: () => 16,
  },
  quantity: {
    toCell: (thousandths) => ({ value: thousandths / QUANTITY_SCALE }),
    getWidth: () => 12,
  },
  day: { toCell: (day) => ({ value: new Date(day), format: 'dd.mm.yyyy' }), getWidth: () => 12 },
  // A spreadsheet date has no time zone, so the cell holds Istanbul's wall-clock time.
  instant: {
    toCell: (instant) => ({
      value: new Date(`${toShopDateTime(instant)}Z`),
      format: 'dd.mm.yyyy hh:mm',
    }),
    getWidth: () => 18,
  },
};

/** Defines a column. A row for which `getValue` returns no value has an empty cell. */
export function defineColumn<Row, Type extends ColumnType>(
  header: string,
  type: Type,
  getValue: (row: Row) => ValueByColumnType[Type] | null | undefined,
): Column<Row> {
  const { toCell, getWidth } = CELL_FORMATS[type];
  function mapValue<Result>(
    row: Row,
    convert: (value: ValueByColumnType[Type]) => Result,
  ): Result | null {
    const value = getValue(row);
    return value === null || value === undefined || value === '' ? null : convert(value);
  }
  return {
    header,
    type,
    createCell: (row) => mapValue(row, toCell),
    measureWidth: (row) => mapValue(row, getWidth) ?? 0,
  };
}

function getColumnWidth<Row>(column: Column<Row>, rows: readonly Row[]): number {
  const headerWidth = column.header.length + FILTER_BUTTON_WIDTH;
  const width = rows.reduce(
    (maxWidth, row) => Math.max(maxWidth, column.measureWidth(row)),
    headerWidth,
  );
  return Math.min(width, MAX_COLUMN_WIDTH);
}

/** Creates a sheet with a frozen, filterable header. `name` has at most 31 characters. */
export function createSheet<Row>(
  name: string,
  rows: readonly Row[],
  columns: Column<NoInfer<Row>>[],
): Sheet {
  const headerCells = columns.map(({ header, type }): Cell => ({
    value: header,
    fontWeight: 'bold',
    align: type === 'text' || type === 'yesNo' ? 'left' : 'right',
  }));
  return {
    sheet: name,
    data: [headerCells, ...rows.map((row) => columns.map((column) => column.createCell(row)))],
    columns: columns.map((column) => ({ width: getColumnWidth(column, rows) })),
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: columns.length },
    },
  };
}

/** Returns `sheets` as the XLSX file `${name}.xlsx`. */
export async function writeWorkbook(name: string, sheets: Sheet[]): Promise<SharedFile> {
  // An inline `require` keeps the library out of the app's start-up.
  const {
    default: writeXlsxFile,
  }: typeof XlsxWriter = require('write-excel-file/universal-single-thread');
  const bytes = new Uint8Array(await writeXlsxFile(sheets).toArrayBuffer());
  return { name: `${name}.xlsx`, mimeType: XLSX_MIME_TYPE, bytes };
}
