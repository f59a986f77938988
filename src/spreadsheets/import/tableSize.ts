import { ImportFileError } from './importFileError';

/** Above a worksheet's 1,048,576 rows, which a list can fill with blank ones. */
export const MAX_TABLE_ROW_COUNT = 1_100_000;
export const MAX_COLUMN_COUNT = 1000;
const MAX_CELL_COUNT = 20_000_000;

/** One stray cell far from the list makes a small file span more cells than memory holds. */
export function assertTableSize(rowCount: number, columnCount: number): void {
  if (rowCount > MAX_TABLE_ROW_COUNT) throw new ImportFileError('too_many_rows');
  if (columnCount > MAX_COLUMN_COUNT || rowCount * columnCount > MAX_CELL_COUNT) {
    throw new ImportFileError('too_many_cells');
  }
}
