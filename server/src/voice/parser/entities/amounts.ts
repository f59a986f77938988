import { KURUS_PER_LIRA, MAX_AMOUNT } from '@tezgah/domain';
import type { Match, Utterance } from '../text/utterance.js';
import { CORRECTIONS } from '../vocabulary/grammar.js';
import { CODE_LABELS, KURUS, LIRA, NON_MONEY_UNITS } from '../vocabulary/numbers.js';
import { PRODUCTS } from '../vocabulary/products.js';
import { readNumber, type NumberMatch } from './numbers.js';

/** `value` is in kuruş. */
export interface AmountMatch extends Match<number> {
  hasCurrency: boolean;
}

/** A smaller number without a currency is likelier a count than a price. */
const MIN_BARE_LIRA = 20;
const SPACED_THOUSANDS = /^[1-9]\d?\s\d{3}$/;

function readKurus(utterance: Utterance, start: number): Match<number> | undefined {
  const number = utterance.isBoundary(start) ? undefined : readNumber(utterance, start);
  if (!number || number.value >= KURUS_PER_LIRA || number.hasSuffix) return undefined;
  const unit = utterance.matchAt(KURUS, number.end);
  if (unit) return { ...number, end: unit.end };
  return number.end === utterance.tokens.length ? number : undefined;
}

/** A price may be in the dative (`bin beş yüze anlaştık`) or the ablative (`tanesi dört yüzden`). */
function canBeLira(utterance: Utterance, { start, end, value, hasSuffix }: NumberMatch): boolean {
  if (value < MIN_BARE_LIRA || utterance.matchBefore(CODE_LABELS, start)) return false;
  if (utterance.getToken(start)?.word.startsWith('0')) return false;
  const followsNumber = !utterance.isBoundary(start) && readNumber(utterance, start - 1);
  if (value < 100 && (followsNumber || utterance.matchAt(PRODUCTS, end))) return false;
  if (!utterance.isBoundary(end) && utterance.matchAt(NON_MONEY_UNITS, end)) return false;
  return (
    !hasSuffix ||
    utterance.hasCase(end - 1, 'dative') ||
    (value !== 100 && utterance.hasCase(end - 1, 'ablative'))
  );
}

/** Reads the number of `12 500 TL`. Without the currency, such digits are two numbers. */
function readSpacedThousands(utterance: Utterance, start: number): NumberMatch | undefined {
  const [thousands, rest] = [utterance.getToken(start), utterance.getToken(start + 1)];
  if (!thousands || !rest || !utterance.matchAt(LIRA, start + 2)) return undefined;
  if (!SPACED_THOUSANDS.test(thousands.word + thousands.separator + rest.word)) return undefined;
  return { start, end: start + 2, value: Number(thousands.word + rest.word), hasSuffix: false };
}

export function readAmount(utterance: Utterance, start: number): AmountMatch | undefined {
  const number = readSpacedThousands(utterance, start) ?? readNumber(utterance, start);
  if (!number) return undefined;

  const kurusUnit = utterance.matchAt(KURUS, number.end);
  if (kurusUnit)
    return { start, end: kurusUnit.end, value: Math.round(number.value), hasCurrency: true };

  const liraUnit = utterance.matchAt(LIRA, number.end);
  const kurus = liraUnit && readKurus(utterance, liraUnit.end);
  const value = Math.round(number.value * KURUS_PER_LIRA + (kurus?.value ?? 0));
  if (liraUnit) return { start, end: (kurus ?? liraUnit).end, value, hasCurrency: true };

  return canBeLira(utterance, number)
    ? { start, end: number.end, value, hasCurrency: false }
    : undefined;
}

/** Returns the amount that the speaker meant: not a corrected one, and with a currency if any has. */
export function chooseAmount(
  utterance: Utterance,
  amounts: readonly AmountMatch[],
): AmountMatch | undefined {
  const candidates = amounts.filter(({ end, value }, index) => {
    const isCorrected = index < amounts.length - 1 && utterance.matchAt(CORRECTIONS, end);
    return !isCorrected && value > 0 && value <= MAX_AMOUNT;
  });
  return candidates.find(({ hasCurrency }) => hasCurrency) ?? candidates.at(-1);
}
