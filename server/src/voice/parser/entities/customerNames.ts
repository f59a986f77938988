import type { Lexicon } from '../text/lexicon.js';
import type { NounCase, Reading } from '../text/morphology.js';
import { isCapitalized, type Token } from '../text/tokenize.js';
import type { Match, Span, Utterance } from '../text/utterance.js';
import { CASH_CUES } from '../vocabulary/cashEntries.js';
import { GIVEN_NAMES } from '../vocabulary/givenNames.js';
import { FUNCTION_WORDS } from '../vocabulary/grammar.js';
import {
  BUSINESS_NAME_WORDS,
  CASES_BEFORE_PHRASES,
  HONORIFICS,
  NAME_FOLLOWERS,
  NAME_HOMONYMS,
  NAME_LABELS,
  NAME_PREPOSITIONS,
  TITLES,
} from '../vocabulary/people.js';
import { SURNAMES } from '../vocabulary/surnames.js';
import {
  chooseNameReading,
  formatName,
  isGivenName,
  isListedName,
  isOrdinaryWord,
  getNameEndingLength,
} from './nameWords.js';

interface NameOptions {
  /** The Turkish cases that the customer can have in this kind of command. */
  expectedCases: readonly NounCase[];
  minScore?: number;
  /** Where a command has no free text, any word outside these can be the surname. */
  commandWords?: Lexicon;
}

export interface NameMatch extends Match<string> {
  nounCase: NounCase;
  score: number;
}

/** No single kind of evidence is required, so a name in no list is still found by its context. */
const EVIDENCE_SCORES = {
  hasHonorific: 4,
  hasLabel: 3,
  startsWithGivenName: 3,
  isCapitalized: 2,
  hasFollower: 2,
  hasPreposition: 1,
  endsLikeSurname: 1,
  hasExpectedCase: 1,
  hasSeveralWords: 1,
  startsClause: 1,
  endsClause: 0.5,
};
type Evidence = Record<keyof typeof EVIDENCE_SCORES, boolean>;

const DEFAULT_MIN_SCORE = 3;
const MAX_NAME_WORD_COUNT = 4;
const OCCUPATION_ENDING = /c[iu]$/;

/** Tells whether a word such as `Cuma` (Friday) or `Can` is a name here, from the words around it. */
export function isUsedAsName(utterance: Utterance, index: number): boolean {
  const token = utterance.getToken(index);
  if (!token || !GIVEN_NAMES.has(token.readings[0]?.stem ?? '')) return false;
  const hasMarker =
    utterance.matchBefore(NAME_LABELS, index) ?? utterance.matchAt(NAME_FOLLOWERS, index + 1);
  if (hasMarker) return true;

  const nextToken = utterance.getToken(index + 1);
  if (!nextToken || utterance.isBoundary(index + 1)) return false;
  if (utterance.matchAt(HONORIFICS, index + 1)) return true;
  if (isOrdinaryWord(nextToken, utterance.language)) return false;
  return (
    SURNAMES.has(chooseNameReading(nextToken, []).stem) ||
    (isCapitalized(nextToken) && !isGivenName(nextToken))
  );
}

function canContinueName(
  utterance: Utterance,
  { start, end }: Span,
  options: NameOptions,
): boolean {
  const { language } = utterance;
  const [previous, token] = [utterance.getToken(end - 1), utterance.getToken(end)];
  if (!previous || !token || utterance.isBoundary(end) || token.deviceName) return false;
  if (chooseNameReading(previous, []).stem !== previous.word) return false;
  if (utterance.matchAt(HONORIFICS, end)) return false;
  if (isCapitalized(previous) && isCapitalized(token))
    return !FUNCTION_WORDS.hasWord(token, language);
  if (utterance.matchAt(BUSINESS_NAME_WORDS, end)) return true;
  // Whoever capitalises a name in the middle of a sentence capitalises all of it.
  if (isCapitalized(previous) && !utterance.isBoundary(end - 1)) return false;

  const isSecondWord = end - start === 1;
  const isOrdinary = isOrdinaryWord(token, language, options.commandWords);
  if (isSecondWord) return !isOrdinary || SURNAMES.has(chooseNameReading(token, []).stem);
  const isAfterMiddleName = GIVEN_NAMES.has(previous.word) && !SURNAMES.has(previous.word);
  return isOrdinary
    ? isAfterMiddleName && isListedName(token)
    : isAfterMiddleName || isListedName(token);
}

/** An unlisted word before the start of a name describes the person, as in `tesisatçı Ali`. */
function isDescription(utterance: Utterance, index: number): boolean {
  const [token, nextToken] = [utterance.getToken(index), utterance.getToken(index + 1)];
  if (!token || !nextToken || utterance.isBoundary(index + 1)) return false;
  if (isListedName(token) || nextToken.deviceName) return false;
  if (isCapitalized(nextToken) && !isCapitalized(token)) return true;
  const { stem } = chooseNameReading(nextToken, []);
  if (!GIVEN_NAMES.has(stem)) return false;
  const followingToken = utterance.isBoundary(index + 2)
    ? undefined
    : utterance.getToken(index + 2);
  const startsOwnName =
    followingToken &&
    (!isOrdinaryWord(followingToken, utterance.language) ||
      HONORIFICS.hasWord(followingToken, utterance.language));
  return Boolean(startsOwnName) || OCCUPATION_ENDING.test(token.word);
}

function readNameSpan(utterance: Utterance, start: number, options: NameOptions): Span | undefined {
  const token = utterance.getToken(start);
  if (!token || token.word.length < 2) return undefined;
  if (isOrdinaryWord(token, utterance.language) && !isUsedAsName(utterance, start))
    return undefined;

  if (isDescription(utterance, start)) return undefined;

  let end = start + 1;
  while (end - start < MAX_NAME_WORD_COUNT && canContinueName(utterance, { start, end }, options))
    end += 1;
  return { start, end };
}

function collectEvidence(
  utterance: Utterance,
  { start, end }: Span,
  reading: Reading,
  options: NameOptions,
): Evidence {
  const tokens = utterance.tokens.slice(start, end);
  const isProperNoun = (token: Token, index: number): boolean =>
    isCapitalized(token) && (start + index > 0 || token.text.includes("'"));
  const hasExpectedCase = options.expectedCases.includes(reading.nounCase);
  const isInNamePosition =
    utterance.isBoundary(start) && (hasExpectedCase || reading.nounCase === 'nominative');
  const isEverydayWord =
    tokens.length === 1 && NAME_HOMONYMS.has(reading.stem) && !isInNamePosition;
  return {
    hasHonorific: Boolean(
      utterance.matchAt(HONORIFICS, end) ?? utterance.matchBefore(TITLES, start),
    ),
    hasLabel: Boolean(utterance.matchBefore(NAME_LABELS, start)),
    startsWithGivenName: !isEverydayWord && tokens.slice(0, 1).some(isGivenName),
    isCapitalized: tokens.some(isProperNoun),
    hasFollower: Boolean(utterance.matchAt(NAME_FOLLOWERS, end)),
    hasPreposition: Boolean(utterance.matchBefore(NAME_PREPOSITIONS, start)),
    endsLikeSurname:
      tokens.length > 1 && (SURNAMES.has(reading.stem) || getNameEndingLength(reading.stem) > 2),
    hasExpectedCase,
    hasSeveralWords: tokens.length > 1,
    startsClause: utterance.isBoundary(start),
    endsClause: utterance.isBoundary(end),
  };
}

function sumEvidence(evidence: Record<string, boolean>): number {
  return Object.entries(EVIDENCE_SCORES).reduce(
    (sum, [kind, score]) => (evidence[kind] ? sum + score : sum),
    0,
  );
}

/** An honorific takes the suffix in place of the name: `Emre Bey'den`. */
function readHonorific(utterance: Utterance, start: number): Match<NounCase> | undefined {
  const honorific = utterance.matchAt(HONORIFICS, start);
  if (!honorific || utterance.isBoundary(start)) return undefined;
  const reading = utterance
    .getToken(start)
    ?.readings.find(({ stem }) => HONORIFICS.hasBaseForm(stem, utterance.language));
  return { ...honorific, value: reading?.nounCase ?? 'nominative' };
}

function listPossibleCases(utterance: Utterance, { end }: Span, options: NameOptions): NounCase[] {
  if (utterance.language !== 'tr') return [];
  const [phrase] = CASES_BEFORE_PHRASES.listMatches(utterance.tokens.slice(end), 'tr');
  return [...options.expectedCases, ...(phrase ? [phrase.value] : [])];
}

function readName(
  utterance: Utterance,
  start: number,
  options: NameOptions,
): NameMatch | undefined {
  const span = readNameSpan(utterance, start, options);
  const lastToken = span && utterance.getToken(span.end - 1);
  if (!span || !lastToken) return undefined;

  const honorific = readHonorific(utterance, span.end);
  const reading = chooseNameReading(
    lastToken,
    honorific ? [] : listPossibleCases(utterance, span, options),
  );
  return {
    start: utterance.matchBefore(TITLES, start)?.start ?? start,
    end: (honorific ?? span).end,
    value: formatName(utterance.tokens.slice(start, span.end), reading.stem, utterance.language),
    nounCase: honorific?.value ?? reading.nounCase,
    score: sumEvidence(collectEvidence(utterance, span, reading, options)),
  };
}

/** Returns the run of words with the most evidence of being a customer's name. */
function findCustomerName(utterance: Utterance, options: NameOptions): NameMatch | undefined {
  return utterance
    .findAll((_, index) => readName(utterance, index, options))
    .filter(({ score }) => score >= (options.minScore ?? DEFAULT_MIN_SCORE))
    .sort((a, b) => b.score - a.score)[0];
}

/** A Turkish verb such as `ödedi` needs a subject, so less evidence makes a name there. */
export function findPayerName(utterance: Utterance): NameMatch | undefined {
  const needsSubject = utterance.language === 'tr' && utterance.hasPhrase(CASH_CUES.someonePays);
  return findCustomerName(utterance, {
    expectedCases: ['ablative', 'genitive'],
    minScore: needsSubject ? 2 : DEFAULT_MIN_SCORE,
  });
}

export function extractCustomerName(
  utterance: Utterance,
  options: NameOptions,
): string | undefined {
  const name = findCustomerName(utterance, options);
  if (name) utterance.consumeSpan(name);
  return name?.value;
}
