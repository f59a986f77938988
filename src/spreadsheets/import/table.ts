import { toStorableText } from '@tezgah/domain';
import { formatDay } from '../../i18n/format';

/** A CSV file has only text cells. A cell past the end of its row is undefined. */
export type Cell = string | number | boolean | Date | null | undefined;

/** A CSV file or a worksheet. Empty rows stay, so that `rows[0]` is row 1 of the spreadsheet. */
export interface Table {
  name: string;
  rows: Cell[][];
}

export function countColumns(rows: Cell[][]): number {
  return rows.reduce((columnCount, cells) => Math.max(columnCount, cells.length), 0);
}

/** A spreadsheet shows `###` for a number that is formatted as a date but is none. */
function formatDateCell(date: Date): string {
  const year = date.getUTCFullYear();
  return year >= 1 && year <= 9999 ? formatDay(date.toISOString().slice(0, 10)) : '###';
}

export function toCellText(cell: Cell): string {
  if (cell instanceof Date) return formatDateCell(cell);
  return toStorableText(String(cell ?? ''))
    .normalize()
    .trim();
}

/** People and accounting formats write a dash for "none". */
export function isBlankCell(cell: Cell): boolean {
  return /^[\s\-–—]*$/.test(String(cell ?? ''));
}
