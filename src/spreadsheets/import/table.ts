import { toStorableText } from '@tezgah/domain';
import { formatDay } from '../../i18n/format';

/** A CSV file has only text cells. A cell past the end of its row is undefined. */
export type Cell = string | number | boolean | Date | null | undefined;

/** A CSV file or a worksheet. Empty rows stay, so that `rows[0]` is row 1 of the spreadsheet. */
export interface Table {
  name: string;
  rows: Cell[][];
}

export function toCellText(cell: Cell): string {
  if (cell instanceof Date) return formatDay(cell.toISOString().slice(0, 10));
  return toStorableText(String(cell ?? ''))
    .normalize()
    .trim();
}

/** People and accounting formats write a dash for "none". */
export function isBlankCell(cell: Cell): boolean {
  return /^[\s\-–—]*$/.test(String(cell ?? ''));
}

/** `A` for index 0, `AA` for index 26. */
export function toColumnLetter(index: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (index % 26));
  return index < 26 ? letter : toColumnLetter(Math.floor(index / 26) - 1) + letter;
}
