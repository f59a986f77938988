import { parsePhoneNumberFromString } from 'libphonenumber-js';
import type { Language } from '../../../mail/mail.service.js';
import type { Match, Utterance } from '../text/utterance.js';
import { DIGIT_REPEATERS, PHONE_LABELS, PLUS_SIGNS, SPOKEN_ZEROS } from '../vocabulary/numbers.js';
import { combineTerms, parseNumberToken } from './numbers.js';

/** Written digits, or the value of one number word. */
type Term = Match<string | number>;

interface Candidate extends Match<string> {
  score: number;
}

const MIN_DIGIT_COUNT = 10;
const MAX_DIGIT_COUNT = 15;
/** As in `beş yüz otuz iki`. */
const MAX_TERMS_PER_GROUP = 4;
/** How many terms of another number may precede the phone number. */
const MAX_SKIPPED_TERM_COUNT = 3;
/** Turkish numbers are read in groups of 3, 3, 2 and 2 digits. */
const USUAL_GROUPING = /\b\d{3} \d{3} (\d\d|0 \d) (\d\d|0 \d)$/;

function readTokenTerms(utterance: Utterance, index: number): Term[] {
  const token = utterance.getToken(index);
  if (!token) return [];
  const span = { start: index, end: index + 1 };
  if (/^\+?\d/.test(token.word)) return [{ ...span, value: token.word.replace(/\D/g, '') }];
  if (utterance.matchAt(SPOKEN_ZEROS, index)) return [{ ...span, value: 0 }];

  const repeater = utterance.matchAt(DIGIT_REPEATERS, index);
  const numberToken = repeater ? utterance.getToken(repeater.end) : token;
  const values = parseNumberToken(numberToken, utterance.language)?.terms ?? [];
  const copyCount = repeater ? repeater.value - 1 : 1;
  return Array.from({ length: copyCount }, () =>
    values.map((value) => ({ ...span, value })),
  ).flat();
}

function readTermSequence(utterance: Utterance, start: number): Match<Term[]> | undefined {
  const terms: Term[] = [];
  for (let end = start; ; end += 1) {
    const tokenTerms = readTokenTerms(utterance, end);
    if (tokenTerms.length === 0) return end > start ? { start, end, value: terms } : undefined;
    terms.push(...tokenTerms);
  }
}

function toDigitGroup(terms: readonly Term[], language: Language): string | undefined {
  const values = terms.map(({ value }) => value);
  if (values.every((value) => typeof value === 'number')) {
    const number = combineTerms(values, language);
    return number !== undefined && Number.isInteger(number) && number < 1000
      ? String(number)
      : undefined;
  }
  return values.length === 1 ? String(values[0]) : undefined;
}

/** Yields each way to read the first of `terms` as digit groups: `üç yüz kırk` is 340 or 300 40. */
function* listGroupings(
  terms: readonly Term[],
  language: Language,
  groups: readonly string[] = [],
  termCount = 0,
): Generator<{ groups: readonly string[]; termCount: number }> {
  const digitCount = groups.join('').length;
  if (digitCount > MAX_DIGIT_COUNT) return;
  if (digitCount >= MIN_DIGIT_COUNT) yield { groups, termCount };

  for (
    let end = Math.min(termCount + MAX_TERMS_PER_GROUP, terms.length);
    end > termCount;
    end -= 1
  ) {
    const group = toDigitGroup(terms.slice(termCount, end), language);
    if (group) yield* listGroupings(terms, language, [...groups, group], end);
  }
}

/** Splitting `otuz iki` into 30 and 2 would pad a number that lacks a digit into a wrong one. */
function hasSplitNumber(groups: readonly string[]): boolean {
  const text = groups.join(' ');
  return /[1-9]0 [1-9]\b|\b[2-9] 1\d\d\b|\d00 [1-9]\d?\b/.test(text) && !USUAL_GROUPING.test(text);
}

function listCandidates(utterance: Utterance, terms: readonly Term[]): Candidate[] {
  const start = terms[0]?.start ?? 0;
  const hasPlus =
    utterance.tokens[start]?.word.startsWith('+') || utterance.matchBefore(PLUS_SIGNS, start);
  const isSpoken = terms.every(({ value }) => typeof value === 'number');

  return [...listGroupings(terms, utterance.language)].flatMap(({ groups, termCount }) => {
    const usesAllTerms = termCount === terms.length;
    const hasSurplusDigits = !usesAllTerms && terms.at(-1)?.end === utterance.tokens.length;
    const end = terms[termCount - 1]?.end ?? start;
    if ((hasSurplusDigits && !utterance.isBoundary(end)) || (isSpoken && hasSplitNumber(groups)))
      return [];

    const phoneNumber = parsePhoneNumberFromString((hasPlus ? '+' : '') + groups.join(''), 'TR');
    if (!phoneNumber?.isValid()) return [];
    const score = 2 * Number(USUAL_GROUPING.test(groups.join(' '))) + Number(usesAllTerms);
    return { start, end, value: phoneNumber.number, score };
  });
}

function countDigits({ value: terms }: Match<Term[]>): number {
  return terms.map(({ value }) => value).join('').length;
}

/** Consumes a written or spoken phone number with its label, and returns it in E.164. */
export function extractPhoneNumber(utterance: Utterance): string | undefined {
  const [sequence] = utterance
    .findAll(readTermSequence)
    .sort((a, b) => countDigits(b) - countDigits(a));
  const terms = sequence?.value ?? [];
  // Only a trunk zero shows that a phone number starts in the middle of the sequence.
  const [bestCandidate] = terms
    .slice(0, MAX_SKIPPED_TERM_COUNT + 1)
    .flatMap(({ value }, index) =>
      index === 0 || String(value).startsWith('0')
        ? listCandidates(utterance, terms.slice(index))
        : [],
    )
    .sort((a, b) => b.score - a.score);
  if (!bestCandidate) return undefined;

  const { start } = utterance.expandSpan(bestCandidate, PHONE_LABELS);
  utterance.consumeSpan({ start, end: bestCandidate.end });
  return bestCandidate.value;
}
