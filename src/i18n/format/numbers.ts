import type { DecimalSeparator } from '@tezgah/domain';
import { getLanguage } from '..';
import { groupDigits } from '../groupDigits';

const MINUS_SIGN = '−';

export function getDecimalSeparator(): DecimalSeparator {
  return getLanguage() === 'tr' ? ',' : '.';
}

/** Formats the magnitude of an integer that is scaled by `digitCount` decimal digits. */
function formatMagnitude(value: number, digitCount: number): string {
  const digits = String(Math.abs(value)).padStart(digitCount + 1, '0');
  const integerPart = groupDigits(digits.slice(0, -digitCount), getLanguage());
  return `${integerPart}${getDecimalSeparator()}${digits.slice(-digitCount)}`;
}

/** `12.345`. A message's own counts need no call, because `t` groups them. */
export function formatCount(count: number): string {
  return groupDigits(String(count), getLanguage());
}

/** `₺1.250,50`, or `−₺50,00`. */
export function formatAmount(kurus: number): string {
  return `${kurus < 0 ? MINUS_SIGN : ''}₺${formatMagnitude(kurus, 2)}`;
}

/** `+₺300,00`, or `−₺50,00`. */
export function formatSignedAmount(kurus: number): string {
  return `${kurus > 0 ? '+' : ''}${formatAmount(kurus)}`;
}

/** The text of an amount input: `1.250,50`, or nothing for null. */
export function formatAmountInput(kurus: number | null | undefined): string {
  return kurus === null || kurus === undefined ? '' : formatAmount(kurus).replace('₺', '');
}

/** `2`, `1,5` or `−1`. It also serves as the text of a quantity input. */
export function formatQuantity(thousandths: number): string {
  const magnitude = formatMagnitude(thousandths, 3).replace(/[.,]?0{1,3}$/, '');
  return `${thousandths < 0 ? MINUS_SIGN : ''}${magnitude}`;
}

/** `%20` in Turkish, `20%` in English. */
export function formatPercent(percent: number): string {
  const number = formatQuantity(Math.round(percent * 1000));
  return getLanguage() === 'tr' ? `%${number}` : `${number}%`;
}
