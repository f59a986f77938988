import { MAX_AMOUNT, MAX_QUANTITY } from '../limits.ts';

export type DecimalSeparator = ',' | '.';
export type NumberParseError = 'empty' | 'invalid' | 'ambiguous' | 'too_precise' | 'too_large';
export type NumberParseResult =
  { value: number; error?: undefined } | { value?: undefined; error: NumberParseError };

const IGNORED_TEXT = /\s|₺|try|tl|lira/gi;

/** `12 lira 50` or `12 50`: without the ignored text, the two numbers would join into 1250. */
const SEPARATE_NUMBERS = /\d\s*(?:₺|try|tl|lira)\s*\d|\d\s+\d{1,2}(?!\d)/i;

/** `2.500` or `2,500`: the separator could mark either thousands or decimals. */
const SINGLE_GROUP = /^[-−+]?[1-9]\d{0,2}([.,])\d{3}$/;

/** Each pattern captures the integer part and the fraction digits. */
const NUMBER_PATTERNS = [
  /^(\d*)(?:[.,](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
];

function parseScaledInteger(text: string, digitCount: number, maxValue: number): NumberParseResult {
  if (text === '') return { error: 'empty' };
  const unsignedText = text.replace(/^[-−+]/, '');
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(unsignedText)).find(Boolean);
  if (!match || !/\d/.test(unsignedText)) return { error: 'invalid' };

  const integerDigits = (match[1] ?? '').replace(/\D/g, '');
  const fractionDigits = (match[2] ?? '').padEnd(digitCount, '0');
  if (/[1-9]/.test(fractionDigits.slice(digitCount))) return { error: 'too_precise' };

  const magnitude = Number(integerDigits + fractionDigits.slice(0, digitCount));
  if (magnitude > maxValue) return { error: 'too_large' };
  return { value: /^[-−]/.test(text) ? 0 - magnitude : magnitude };
}

/**
 * Parses typed lira into signed kuruş. `2.500` is always 2,500 lira; `2,500` is ambiguous where the
 * comma is the `decimalSeparator`.
 */
export function parseAmount(
  text: string,
  decimalSeparator: DecimalSeparator = ',',
): NumberParseResult {
  if (SEPARATE_NUMBERS.test(text)) return { error: 'invalid' };
  const numberText = text.replace(IGNORED_TEXT, '');
  const separator = SINGLE_GROUP.exec(numberText)?.[1];
  if (separator === ',' && decimalSeparator === ',') return { error: 'ambiguous' };
  const ungroupedText = separator ? numberText.replace(separator, '') : numberText;
  return parseScaledInteger(ungroupedText, 2, MAX_AMOUNT);
}

/** Parses a typed quantity into signed thousandths. `decimalSeparator` decides `1,500`. */
export function parseQuantity(
  text: string,
  decimalSeparator: DecimalSeparator = ',',
): NumberParseResult {
  if (SEPARATE_NUMBERS.test(text)) return { error: 'invalid' };
  const numberText = text.replace(/\s/g, '');
  const separator = SINGLE_GROUP.exec(numberText)?.[1];
  const isGrouped = separator !== undefined && separator !== decimalSeparator;
  const ungroupedText = isGrouped ? numberText.replace(separator, '') : numberText;
  return parseScaledInteger(ungroupedText, 3, MAX_QUANTITY);
}
