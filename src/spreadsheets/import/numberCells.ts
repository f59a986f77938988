import {
  KURUS_PER_LIRA,
  MAX_AMOUNT,
  MAX_QUANTITY,
  multiplyByRatio,
  parseAmount,
  parseQuantity,
  QUANTITY_SCALE,
  VAT_RATES,
  type DecimalSeparator,
  type NumberParseResult,
  type VatRate,
} from '@tezgah/domain';
import { t } from '../../i18n';
import type { CellParser, CellResult } from './rowReader';
import { toCellText, type Cell } from './table';

/** `1.250` or `1,250 TL`: the captured separator could mark thousands or decimals. */
const SINGLE_GROUP = /^[^\d.,]*[1-9]\d{0,2}([.,])\d{3}\D*$/;
/** `12,5` or `1.250,50 TL`: the captured separator can only mark decimals. */
const SHORT_FRACTION = /\d([.,])\d{1,2}\D*$/;
/** `83,3333` or `99.90000000000001`: a computed number that a program wrote as text. */
const LONG_FRACTION = /^-?\d+[.,]\d{4,}$/;
const UNIT_SUFFIX = /(adet|ad|tane|pcs|pieces?)\.?$/i;
/** Number cells are binary fractions; the digits beyond millionths are noise. */
const NUMBER_CELL_SCALE = 1_000_000;

/** Returns the decimal separator that `cells` use, or null if they show none or both. */
export function detectDecimalSeparator(cells: Cell[]): DecimalSeparator | null {
  const separators = new Set(
    cells.map((cell) => typeof cell === 'string' && SHORT_FRACTION.exec(cell)?.[1]),
  );
  if (separators.has(',') === separators.has('.')) return null;
  return separators.has(',') ? ',' : '.';
}

/** Accounting programs write −250 as `(250)` or `250-`. */
function toSignedText(cell: Cell): string {
  return toCellText(cell).replace(/^\((.+)\)$|^(.*\d)-$/, '-$1$2');
}

/** Returns the number that a program wrote in `cell`, or null for text that a person typed. */
function findComputedNumber(cell: Cell): number | null {
  if (typeof cell === 'number') return cell;
  const text = toCellText(cell);
  return LONG_FRACTION.test(text) ? Number(text.replace(',', '.')) : null;
}

/** Rounds half up, as the spreadsheet displays the result of a formula such as `=100/1,2`. */
function scaleNumber(number: number, scale: number, maxValue: number): NumberParseResult {
  if (Math.abs(number) * scale > maxValue) return { error: 'too_large' };
  return {
    value: multiplyByRatio(Math.round(number * NUMBER_CELL_SCALE), scale, NUMBER_CELL_SCALE),
  };
}

function readAmount(cell: Cell, decimalSeparator: DecimalSeparator): NumberParseResult {
  const number = findComputedNumber(cell);
  if (number !== null) return scaleNumber(number, KURUS_PER_LIRA, MAX_AMOUNT);
  const text = toSignedText(cell);
  if (SINGLE_GROUP.exec(text)?.[1] === decimalSeparator) return { error: 'ambiguous' };
  return parseAmount(text, decimalSeparator);
}

function readQuantity(cell: Cell, decimalSeparator: DecimalSeparator | null): NumberParseResult {
  const number = findComputedNumber(cell);
  if (number !== null) return scaleNumber(number, QUANTITY_SCALE, MAX_QUANTITY);
  const text = toSignedText(cell).replace(UNIT_SUFFIX, '');
  if (decimalSeparator) return parseQuantity(text, decimalSeparator);
  return SINGLE_GROUP.test(text) ? { error: 'ambiguous' } : parseQuantity(text);
}

/** Where the file shows no decimal separator, `2.500` is 2,500 lira, as it is in every form. */
export function parseAmountCell(
  cell: Cell,
  decimalSeparator: DecimalSeparator | null,
): CellResult<number> {
  const { value, error } = readAmount(cell, decimalSeparator ?? ',');
  if (error === 'ambiguous') return { error: t('spreadsheets.problems.ambiguousNumber') };
  return error ? { error: t(`validation.amount.${error}`) } : { value };
}

export function parseQuantityCell(
  cell: Cell,
  decimalSeparator: DecimalSeparator | null,
): CellResult<number> {
  const { value, error } = readQuantity(cell, decimalSeparator);
  if (error === 'ambiguous') return { error: t('spreadsheets.problems.ambiguousNumber') };
  return error ? { error: t(`validation.quantity.${error}`) } : { value };
}

export function refuseNegative(parseCell: CellParser<number>): CellParser<number> {
  return (cell, decimalSeparator) => {
    const result = parseCell(cell, decimalSeparator);
    return 'value' in result && result.value < 0 ? { error: t('validation.negative') } : result;
  };
}

/** Takes `20`, `%20`, `20%`, and the `0,2` that a cell formatted as a percentage holds. */
export function parseVatRateCell(cell: Cell): CellResult<VatRate> {
  const text = toCellText(cell);
  const digits = /^%?\s*(\d+|\d*[.,]\d+)\s*%?$/.exec(text)?.[1];
  const number = Number(digits?.replace(',', '.'));
  const value = VAT_RATES.find(
    (rate) => number === rate || (number === rate / 100 && !text.includes('%')),
  );
  return value === undefined ? { error: t('spreadsheets.problems.vatRate') } : { value };
}
