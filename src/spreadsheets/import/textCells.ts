import {
  isValidBuyerTaxId,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  splitWords,
  sumBy,
} from '@tezgah/domain';
import { z } from 'zod';
import { t } from '../../i18n';
import { parsePhone } from '../../i18n/format';
import type { CellResult } from './rowReader';
import { toCellText, type Cell } from './table';

const SCIENTIFIC_NOTATION = /^\d([.,]\d+e\+?|e\+)\d+$/i;
/** A number cell holds 15 digits, and one that was once saved as `8,69E+12` ends in zeros. */
const ROUNDED_NUMBER = /^(\d{16,}|\d{6,}0{6})$/;
/** `8.690.123.456.789`: a barcode that a number format has grouped in thousands. */
const GROUPED_BARCODE = /^\d{1,3}([.,\u00a0\u202f]\d{3}){3,}$/;
/** E.164's 15 digits after the international prefix `00`. */
const MAX_PHONE_DIGIT_COUNT = 17;
const TAX_NUMBER_LENGTH = 10;
const UPC_LENGTH = 12;

const YES_WORDS = ['evet', 'e', 'dahil', 'var', 'dogru', 'yes', 'y', 'true', 'x', '1'];
const NO_WORDS = ['hayir', 'h', 'haric', 'yok', 'yanlis', 'no', 'n', 'false', '0'];

const emailSchema = z.email().max(MAX_NAME_LENGTH);

function limitLength(value: string, maxLength: number): CellResult<string> {
  return value.length > maxLength ? { error: t('validation.tooLong', { maxLength }) } : { value };
}

/** A name is one line with ordinary spaces, though its cell may be wrapped or pasted. */
export function parseNameCell(cell: Cell): CellResult<string> {
  const name = toCellText(cell).replace(/\s+/g, (gap) => (/[\t\r\n\u00a0]/.test(gap) ? ' ' : gap));
  return limitLength(name, MAX_NAME_LENGTH);
}

export function parseNoteCell(cell: Cell): CellResult<string> {
  return limitLength(toCellText(cell), MAX_NOTE_LENGTH);
}

export function parseEmailCell(cell: Cell): CellResult<string> {
  const { data } = emailSchema.safeParse(toCellText(cell).replace(/İ/g, 'i').toLowerCase());
  return data ? { value: data } : { error: t('validation.email') };
}

export function parseYesNoCell(cell: Cell): CellResult<boolean> {
  const word = splitWords(toCellText(cell)).join(' ');
  if (YES_WORDS.includes(word)) return { value: true };
  return NO_WORDS.includes(word) ? { value: false } : { error: t('spreadsheets.problems.yesNo') };
}

/** Parses digits that name something, unless a spreadsheet has rounded them as a number. */
function parseIdentifier(
  cell: Cell,
  parseText: (text: string) => CellResult<string>,
): CellResult<string> {
  // Programs write `'0123` or `="0123"` to keep digits as text, and `8690000000012.0` for a number.
  const text = toCellText(cell)
    .replace(/^'|^="(.*)"$/, '$1')
    .replace(/^(\d{8,})[.,]0+$/, '$1');
  const isRounded =
    SCIENTIFIC_NOTATION.test(text) || (typeof cell === 'number' && ROUNDED_NUMBER.test(text));
  return isRounded ? { error: t('spreadsheets.problems.lostDigits') } : parseText(text);
}

export function parsePhoneCell(cell: Cell): CellResult<string> {
  return parseIdentifier(cell, (text) => {
    if (text.replace(/\D/g, '').length > MAX_PHONE_DIGIT_COUNT) {
      return { error: t('spreadsheets.problems.severalPhones') };
    }
    const value = parsePhone(text);
    return value ? { value } : { error: t('validation.phone') };
  });
}

export function parseTaxIdCell(cell: Cell): CellResult<string> {
  return parseIdentifier(cell, (text) => {
    // A number cell drops leading zeros. The check digit confirms the restored number.
    const value =
      typeof cell === 'number'
        ? text.padStart(TAX_NUMBER_LENGTH, '0')
        : text.replace(/[\s.-]/g, '');
    if (!/^\d{10,11}$/.test(value)) return { error: t('validation.taxIdLength') };
    return isValidBuyerTaxId(value) ? { value } : { error: t('validation.taxIdCheckDigit') };
  });
}

function isValidUpc(digits: string): boolean {
  const weightedDigits = digits
    .split('')
    .map((digit, index) => Number(digit) * (index % 2 === 0 ? 3 : 1));
  return digits.length === UPC_LENGTH && sumBy(weightedDigits, (value) => value) % 10 === 0;
}

export function parseBarcodeCell(cell: Cell): CellResult<string> {
  return parseIdentifier(cell, (text) => {
    if (GROUPED_BARCODE.test(text)) return limitLength(text.replace(/\D/g, ''), MAX_NAME_LENGTH);
    const hasLostLeadingZero = typeof cell === 'number' && isValidUpc(`0${text}`);
    return limitLength(hasLostLeadingZero ? `0${text}` : text, MAX_NAME_LENGTH);
  });
}
