import { sumBy } from '../money/arithmetic.ts';

/** The legal placeholder for a consumer who gives no national ID. */
export const ANONYMOUS_NATIONAL_ID = '11111111111';

function sumDigitsAt(text: string, indexes: number[]): number {
  return sumBy(indexes, (index) => Number(text[index]));
}

/** Checks a company's 10-digit tax number (VKN). */
export function isValidTaxNumber(text: string): boolean {
  if (!/^\d{10}$/.test(text)) return false;
  const sum = sumBy([0, 1, 2, 3, 4, 5, 6, 7, 8], (index) => {
    const shiftedDigit = (Number(text[index]) + 9 - index) % 10;
    return shiftedDigit === 9 ? 9 : (shiftedDigit * 2 ** (9 - index)) % 9;
  });
  return Number(text[9]) === (10 - (sum % 10)) % 10;
}

/** Checks a person's 11-digit national ID (TCKN). */
export function isValidNationalId(text: string): boolean {
  if (!/^[1-9]\d{10}$/.test(text)) return false;
  const weightedSum = 7 * sumDigitsAt(text, [0, 2, 4, 6, 8]) - sumDigitsAt(text, [1, 3, 5, 7]);
  const tenthDigit = ((weightedSum % 10) + 10) % 10;
  const eleventhDigit = sumDigitsAt(text, [0, 1, 2, 3, 4, 5, 6, 7, 8, 9]) % 10;
  return text.endsWith(`${tenthDigit}${eleventhDigit}`);
}

export function isValidTaxId(text: string): boolean {
  return isValidTaxNumber(text) || isValidNationalId(text);
}

export function isValidBuyerTaxId(text: string): boolean {
  return text === ANONYMOUS_NATIONAL_ID || isValidTaxId(text);
}

export function isValidInvoicePrefix(text: string): boolean {
  return /^[A-Z]{3}$/.test(text);
}

/** The key travels in an HTTP header, which holds only visible ASCII characters. */
export function isValidIntegratorKey(text: string): boolean {
  return /^[!-~]{8,500}$/.test(text);
}

export function isE164Phone(text: string): boolean {
  return /^\+[1-9]\d{6,14}$/.test(text);
}

/** Returns one key for the UPC-A, EAN-13 and GTIN-14 spellings of a barcode. */
export function toBarcodeKey(barcode: string): string {
  const compactBarcode = barcode.replace(/\s/g, '').toUpperCase();
  return /^\d{12,14}$/.test(compactBarcode) ? compactBarcode.padStart(14, '0') : compactBarcode;
}
