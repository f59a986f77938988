import type { DecimalSeparator } from '@tezgah/domain';
import { t } from '../../i18n';
import type { ImportField } from './headers';
import { findColumn, REQUIRED_FIELDS, type DataRow, type Mapping } from './mapping';
import { isBlankCell, toCellText, type Cell } from './table';

/** `#N/A`, `#REF!` and the like, also as a Turkish spreadsheet spells them. */
const FORMULA_ERROR = /^#(N\/A|YOK|[\p{Lu}/0]+[!?])$/u;

/** `error` tells the user how to fix the cell. */
export type CellResult<Value> = { value: Value } | { error: string };

/** Parses a cell that is not blank. `decimalSeparator` is the file's, or null if unknown. */
export type CellParser<Value> = (
  cell: Cell,
  decimalSeparator: DecimalSeparator | null,
) => CellResult<Value>;

/** Why a row is not imported. */
export interface RowNotice {
  rowNumber: number;
  /** Null when the notice is about the whole row. */
  columnTitle: string | null;
  value: string;
  message: string;
}

/** Reads the fields of one row, and collects the problems of all of them. */
export class RowReader {
  readonly problems: RowNotice[] = [];

  constructor(
    readonly mapping: Mapping,
    private readonly row: DataRow,
    private readonly decimalSeparator: DecimalSeparator | null,
  ) {}

  /** Returns null for a blank or absent cell, and for an invalid one, which it reports. */
  readField<Value>(field: ImportField, parseCell: CellParser<Value>): Value | null {
    const result = this.parseField(field, parseCell);
    if ('value' in result) return result.value;
    this.reportProblem(field, result.error);
    return null;
  }

  reportProblem(field: ImportField, message: string): void {
    this.problems.push({
      rowNumber: this.row.rowNumber,
      columnTitle: findColumn(this.mapping, field)?.title ?? null,
      value: toCellText(this.getCell(field)),
      message,
    });
  }

  private parseField<Value>(
    field: ImportField,
    parseCell: CellParser<Value>,
  ): CellResult<Value | null> {
    const cell = this.getCell(field);
    if (isBlankCell(cell)) {
      const isRequired = REQUIRED_FIELDS[this.mapping.kind].includes(field);
      return isRequired ? { error: t('spreadsheets.problems.required') } : { value: null };
    }
    if (cell instanceof Date) return { error: t('spreadsheets.problems.date') };
    if (FORMULA_ERROR.test(String(cell))) return { error: t('spreadsheets.problems.formula') };
    return parseCell(cell, this.decimalSeparator);
  }

  private getCell(field: ImportField): Cell {
    const column = findColumn(this.mapping, field);
    return column && this.row.cells[column.index];
  }
}
