import { DAY_MS, getDayStart, KURUS_PER_LIRA, QUANTITY_SCALE, type Instant } from '@tezgah/domain';
import { t } from '../i18n';
import { collectFile } from '../platform/collectFile';
import type { SharedFile } from '../platform/files';
import { yieldToEventLoop } from './chunks';
import type { Cell } from './xlsx/spreadsheetXml';
import { createXlsxFile, type Sheet } from './xlsx/xlsxWriter';

export type { Sheet };

/** A spreadsheet date is the number of days since this one. It has no time zone; ours is Istanbul's. */
const SPREADSHEET_EPOCH_MS = Date.parse(getDayStart('1899-12-30'));

const MAX_COLUMN_WIDTH = 50;
const TEXT_PADDING_WIDTH = 2;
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
}

/** Whole seconds, because a spreadsheet would round 23:59:59.9 into the next day. */
function toSerialDate(instant: Instant): number {
  const elapsedMs = Date.parse(instant) - SPREADSHEET_EPOCH_MS;
  return (elapsedMs - (elapsedMs % 1000)) / DAY_MS;
}

const CELL_FACTORIES: { [Type in ColumnType]: (value: ValueByColumnType[Type]) => Cell } = {
  text: (value) => ({ value, style: 'text' }),
  yesNo: (value) => ({
    value: t(value ? 'spreadsheets.yes' : 'spreadsheets.no'),
    style: 'general',
  }),
  number: (value) => ({ value, style: 'general' }),
  money: (kurus) => ({ value: kurus / KURUS_PER_LIRA, style: 'money' }),
  quantity: (thousandths) => ({ value: thousandths / QUANTITY_SCALE, style: 'general' }),
  day: (day) => ({ value: toSerialDate(getDayStart(day)), style: 'day' }),
  instant: (instant) => ({ value: toSerialDate(instant), style: 'instant' }),
};

/** Also for a column that starts empty, because a number that does not fit is shown as `###`. */
const MIN_WIDTHS: Record<ColumnType, number> = {
  text: 14,
  yesNo: 8,
  number: 10,
  money: 16,
  quantity: 12,
  day: 12,
  instant: 18,
};

/** Defines a column. A row for which `getValue` returns no value has an empty cell. */
export function defineColumn<Row, Type extends ColumnType>(
  header: string,
  type: Type,
  getValue: (row: Row) => ValueByColumnType[Type] | null | undefined,
): Column<Row> {
  const toCell = CELL_FACTORIES[type];
  function createCell(row: Row): Cell {
    const value = getValue(row);
    return value === null || value === undefined || value === '' ? null : toCell(value);
  }
  return { header, type, createCell };
}

function getColumnWidth<Row>({ header, type }: Column<Row>, rows: Cell[][], index: number): number {
  let width = Math.max(MIN_WIDTHS[type], header.length + FILTER_BUTTON_WIDTH);
  for (const cells of type === 'text' ? rows : []) {
    width = Math.max(width, String(cells[index]?.value ?? '').length + TEXT_PADDING_WIDTH);
  }
  return Math.min(width, MAX_COLUMN_WIDTH);
}

/** Creates a sheet with a frozen, filterable header. `name` has at most 31 characters. */
export function createSheet<Row>(
  name: string,
  rows: readonly Row[],
  columns: Column<NoInfer<Row>>[],
): Sheet {
  const cellRows = rows.map((row) => columns.map((column) => column.createCell(row)));
  return {
    name,
    columnWidths: columns.map((column, index) => getColumnWidth(column, cellRows, index)),
    header: columns.map(({ header, type }) => ({
      value: header,
      style: type === 'text' || type === 'yesNo' ? 'leftHeader' : 'rightHeader',
    })),
    rows: cellRows,
  };
}

/** Returns `sheets` as the XLSX file `${name}.xlsx`. */
export function writeWorkbook(name: string, sheets: Sheet[]): Promise<SharedFile> {
  return collectFile(
    createXlsxFile(name, async (writer) => {
      for (const sheet of sheets) {
        await yieldToEventLoop();
        writer.appendRows(sheet);
      }
    }),
  );
}
