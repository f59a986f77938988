import { DAY_MS, KURUS_PER_LIRA, QUANTITY_SCALE, toShopDateTime } from '@tezgah/domain';
import { t } from '../i18n';
import type { SharedFile } from '../platform/files';
import { yieldToEventLoop } from './chunks';
import type { Cell } from './xlsx/spreadsheetXml';
import { XlsxWriter, type Sheet } from './xlsx/xlsxWriter';

export type { Sheet };

/** A spreadsheet date is the number of days since this one. */
const SPREADSHEET_EPOCH_MS = Date.parse('1899-12-30');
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

export interface Column<Row> {
  header: string;
  type: ColumnType;
  createCell: (row: Row) => Cell;
  measureWidth: (row: Row) => number;
}

interface CellFormat<Value> {
  toCell: (value: Value) => Cell;
  getWidth: (value: Value) => number;
}

function toSerialDate(isoDate: string): number {
  return (Date.parse(isoDate) - SPREADSHEET_EPOCH_MS) / DAY_MS;
}

const CELL_FORMATS: { [Type in ColumnType]: CellFormat<ValueByColumnType[Type]> } = {
  text: { toCell: (value) => ({ value, style: 'text' }), getWidth: (value) => value.length + 2 },
  yesNo: {
    toCell: (value) => ({
      value: t(value ? 'spreadsheets.yes' : 'spreadsheets.no'),
      style: 'general',
    }),
    getWidth: () => 8,
  },
  number: { toCell: (value) => ({ value, style: 'general' }), getWidth: () => 10 },
  money: {
    toCell: (kurus) => ({ value: kurus / KURUS_PER_LIRA, style: 'money' }),
    getWidth: () => 16,
  },
  quantity: {
    toCell: (thousandths) => ({ value: thousandths / QUANTITY_SCALE, style: 'general' }),
    getWidth: () => 12,
  },
  day: { toCell: (day) => ({ value: toSerialDate(day), style: 'day' }), getWidth: () => 12 },
  // A spreadsheet date has no time zone, so the cell holds Istanbul's wall-clock time.
  instant: {
    toCell: (instant) => ({ value: toSerialDate(`${toShopDateTime(instant)}Z`), style: 'instant' }),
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
  return {
    name,
    columnWidths: columns.map((column) => getColumnWidth(column, rows)),
    header: columns.map(({ header, type }) => ({
      value: header,
      style: type === 'text' || type === 'yesNo' ? 'leftHeader' : 'rightHeader',
    })),
    rows: rows.map((row) => columns.map((column) => column.createCell(row))),
  };
}

/** Returns `sheets` as the XLSX file `${name}.xlsx`. */
export async function writeWorkbook(name: string, sheets: Sheet[]): Promise<SharedFile> {
  const writer = new XlsxWriter();
  for (const sheet of sheets) {
    await yieldToEventLoop();
    writer.appendRows(sheet);
  }
  return writer.finishFile(name);
}
