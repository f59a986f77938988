import { parseAmount } from '@tezgah/domain';
import type { Language } from '../../../mail/mail.service.js';
import type { Token } from '../text/tokenize.js';
import type { Match, Utterance } from '../text/utterance.js';
import {
  DECIMAL_POINTS,
  NUMBER_HOMOGRAPHS,
  NUMBER_JOINERS,
  NUMBER_WORDS,
} from '../vocabulary/numbers.js';

export interface NumberMatch extends Match<number> {
  hasSuffix: boolean;
}

interface NumberToken {
  /** `üçyüzelli` is 3, 100 and 50. */
  terms: number[];
  isDigits: boolean;
  hasSuffix: boolean;
}

interface Sum {
  /** The finished thousands and millions. */
  total: number;
  /** What follows the last of those. */
  group: number;
  lastScale: number;
  /** The next added term must be smaller than this. */
  termLimit: number;
}

const EMPTY_SUM: Sum = { total: 0, group: 0, lastScale: Infinity, termLimit: Infinity };
const HALF = 0.5;

function splitNumberWords(word: string, language: Language): number[] | undefined {
  if (word === '') return [];
  for (const [numberWord, value] of NUMBER_WORDS[language]) {
    if (!word.startsWith(numberWord)) continue;
    const otherTerms = splitNumberWords(word.slice(numberWord.length), language);
    if (otherTerms) return [value, ...otherTerms];
  }
  return undefined;
}

function parseDigits(word: string): number[] | undefined {
  // A recogniser writes both `2.500` and `2,500` for thousands, whatever the language.
  const hundredths = parseAmount(word, '.').value;
  return hundredths === undefined ? undefined : [hundredths / 100];
}

export function parseNumberToken(
  token: Token | undefined,
  language: Language,
): NumberToken | undefined {
  if (!token || NUMBER_HOMOGRAPHS.hasWord(token, language)) return undefined;
  const isDigits = /^\d/.test(token.word);
  for (const stem of token.stems) {
    const terms = isDigits ? parseDigits(stem) : splitNumberWords(stem, language);
    if (terms) return { terms, isDigits, hasSuffix: stem !== token.word };
  }
  return undefined;
}

function addDigits(sum: Sum, value: number): Sum | undefined {
  if (value >= sum.termLimit || (value === 0 && sum !== EMPTY_SUM)) return undefined;
  return { ...sum, group: sum.group + value, termLimit: 0 };
}

/** English has "fifteen hundred"; in Turkish, `bir yüz` and `otuz iki yüz` are two numbers. */
function canMultiplyHundred(group: number, language: Language): boolean {
  return language === 'en' ? group < 100 : group < 10 && group !== 1;
}

/** Returns undefined where `term` cannot continue the number, and so starts another. */
function addTerm(sum: Sum, term: number, language: Language): Sum | undefined {
  const { total, group, lastScale } = sum;
  if (sum !== EMPTY_SUM && total + group === 0) return undefined;
  if (term >= 1000) {
    if (term >= lastScale) return undefined;
    return { total: total + (group || 1) * term, group: 0, lastScale: term, termLimit: 1000 };
  }
  if (term === 100) {
    if (!canMultiplyHundred(group, language)) return undefined;
    return { ...sum, group: (group || 1) * 100, termLimit: 100 };
  }
  if (term === HALF) {
    return { ...sum, group: total > 0 && group === 0 ? lastScale / 2 : group + HALF, termLimit: 0 };
  }
  const nextSum = addDigits(sum, term);
  const isTens = term % 10 === 0 && term >= (language === 'en' ? 20 : 10);
  return nextSum && { ...nextSum, termLimit: isTens ? 10 : 0 };
}

function addTerms(sum: Sum, terms: readonly number[], language: Language): Sum | undefined {
  return terms.reduce<Sum | undefined>(
    (result, term) => result && addTerm(result, term, language),
    sum,
  );
}

/** Returns the value of `terms` if they form exactly one number. */
export function combineTerms(terms: readonly number[], language: Language): number | undefined {
  const sum = addTerms(EMPTY_SUM, terms, language);
  return sum && sum.total + sum.group;
}

function readSum(
  utterance: Utterance,
  start: number,
  initialSum: Sum,
  maxValue: number,
): NumberMatch | undefined {
  const { language } = utterance;
  let sum = initialSum;
  let match: NumberMatch | undefined;
  for (let index = start; ;) {
    const numberToken = parseNumberToken(utterance.getToken(index), language);
    if (!numberToken) return match;
    const { terms, isDigits, hasSuffix } = numberToken;
    const nextSum = isDigits ? addDigits(sum, terms[0] ?? 0) : addTerms(sum, terms, language);
    if (!nextSum || nextSum.total + nextSum.group > maxValue) return match;

    sum = nextSum;
    match = { start, end: index + 1, value: sum.total + sum.group, hasSuffix };
    if (hasSuffix || utterance.isBoundary(match.end)) return match;
    index = utterance.matchAt(NUMBER_JOINERS, match.end)?.end ?? match.end;
  }
}

/** Reads what follows a spoken decimal point, where a leading zero counts. */
function readFraction(utterance: Utterance, start: number): NumberMatch | undefined {
  const digits = readSum(utterance, start, EMPTY_SUM, 999);
  if (!digits) return undefined;
  if (digits.value > 0) return { ...digits, value: Number(`0.${Math.trunc(digits.value)}`) };
  const rest = readFraction(utterance, digits.end);
  return rest ? { ...rest, value: rest.value / 10 } : digits;
}

/** Reads the longest number up to `maxValue`, in words, digits or both: `3 bin 500`, `iki buçuk`. */
export function readNumber(
  utterance: Utterance,
  start: number,
  maxValue = Infinity,
): NumberMatch | undefined {
  const integer = readSum(utterance, start, EMPTY_SUM, maxValue);
  const point = integer && utterance.matchAt(DECIMAL_POINTS, integer.end);
  const fraction = point && readFraction(utterance, point.end);
  if (!integer || !fraction) return integer;

  const value = integer.value + fraction.value;
  const scaled = readSum(
    utterance,
    fraction.end,
    { ...EMPTY_SUM, group: value, termLimit: 0 },
    maxValue,
  );
  return scaled
    ? { ...scaled, start, value: Math.round(scaled.value) }
    : { ...fraction, start, value };
}
