import type { Language } from '../../../mail/mail.service.js';
import { GIVEN_NAMES } from '../vocabulary/givenNames.js';
import { isKnownName } from '../vocabulary/people.js';
import { listReadings, normalizeWord, stripInnerSuffixes, type Reading } from './morphology.js';

export interface DeviceName {
  brand?: string;
  model?: string;
}

export interface Token {
  /** As written. */
  text: string;
  /** The spaces and punctuation up to the next token. */
  separator: string;
  /** `text`, normalised. */
  word: string;
  /** `word` and each stem that it may have. */
  stems: string[];
  readings: Reading[];
  /** Set on a token that stands for a whole brand and model. */
  deviceName?: DeviceName;
}

/** A word or a number such as `1.250,50`, with any suffix after an apostrophe, then its separator. */
const TOKEN_PATTERN =
  /((?:\+(?=\d))?(?:[\p{L}\d]|(?<=\d)[.,:/](?=\d))+(?:'\p{L}+)?)((?:(?!\+\d)[^\p{L}\d])*)/gu;

/** Any apostrophe but that of `O'Neill`. */
const SUFFIX_APOSTROPHE = /(?<!^o)'/i;

/** A Turkish suffix that was written with a space in place of its apostrophe. */
const DETACHED_SUFFIX = / (n?[ıiuü]n|d[ae]n|ten|y[ıiuü]|[ıuü]|[ıiuü]n[ıiuü]n)(?![\p{L}\d])/gu;

function normalizeText(text: string, language: Language): string {
  return (language === 'tr' ? text.replace(DETACHED_SUFFIX, "'$1") : text)
    .normalize()
    .replace(/\p{M}/gu, '')
    .replace(/[’‘`´]/g, "'")
    .replace(/₺ ?(\d[\d.,]*\d|\d)/g, '$1 TL')
    .replace(/₺|(?<=\d)(tl|lira)/gi, ' TL');
}

export function createToken(text: string, separator: string, language: Language): Token {
  const word = normalizeWord(text);
  const readings = listReadings(word, language);
  const apostropheIndex = text.search(SUFFIX_APOSTROPHE);
  if (apostropheIndex >= 0) {
    const stem = normalizeWord(text.slice(0, apostropheIndex));
    const reading = readings.find((candidate) => candidate.stem === stem) ?? readings[1];
    const nounCase = reading?.nounCase ?? 'nominative';
    return { text, separator, word, stems: [word, stem], readings: [{ stem, nounCase }] };
  }
  // A name is no inflection of a shorter word: `Ayla` is not `ay` (month) with a suffix.
  if (isKnownName(word)) return { text, separator, word, stems: [word], readings };
  const caselessStems = readings.map(({ stem }) => stem);
  const isInflectedName = caselessStems.some((stem) => GIVEN_NAMES.has(stem));
  return {
    text,
    separator,
    word,
    stems: isInflectedName ? caselessStems : stripInnerSuffixes(caselessStems, language),
    readings,
  };
}

export function tokenizeText(text: string, language: Language): Token[] {
  return [...normalizeText(text, language).matchAll(TOKEN_PATTERN)].map(
    ([, word = '', separator = '']) => createToken(word, separator, language),
  );
}

export function isClauseEnd(token: Token): boolean {
  return /[,.;:!?]/.test(token.separator);
}

export function isCapitalized(token: Token): boolean {
  return /^\p{Lu}(?!\p{Lu})/u.test(token.text);
}

/** Returns `tokens` as they were written. */
export function joinTokens(tokens: readonly Token[]): string {
  return tokens
    .map(({ text, separator }, index) => (index < tokens.length - 1 ? text + separator : text))
    .join('');
}
