import type { CellStyle } from './cellStyles';
import type { Cell } from './spreadsheetXml';

// Widths are in characters.
const MAX_COLUMN_WIDTH = 50;
const TEXT_PADDING_WIDTH = 2;
const FILTER_BUTTON_WIDTH = 2;
const DEFAULT_NUMBER_WIDTH = 12;
const NUMBER_WIDTH_BY_STYLE: Partial<Record<CellStyle, number>> = { money: 16, instant: 18 };

function measureCell(cell: Cell | undefined): number {
  if (!cell) return 0;
  if (typeof cell.value === 'string') return cell.value.length + TEXT_PADDING_WIDTH;
  return NUMBER_WIDTH_BY_STYLE[cell.style] ?? DEFAULT_NUMBER_WIDTH;
}

export function measureColumnWidths(header: Cell[], rows: Cell[][]): number[] {
  return header.map((headerCell, index) => {
    const width = rows.reduce(
      (maxWidth, cells) => Math.max(maxWidth, measureCell(cells[index])),
      measureCell(headerCell) + FILTER_BUTTON_WIDTH,
    );
    return Math.min(width, MAX_COLUMN_WIDTH);
  });
}
