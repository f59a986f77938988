import type { Language } from '../../../mail/mail.service.js';
import { hasVerbEnding, spellStem, type NounCase, type Reading } from '../text/morphology.js';
import type { Token } from '../text/tokenize.js';
import { GIVEN_NAMES } from '../vocabulary/givenNames.js';
import { KNOWN_WORDS } from '../vocabulary/knownWords.js';
import { isKnownName } from '../vocabulary/people.js';
import { SURNAME_ENDINGS, SURNAMES } from '../vocabulary/surnames.js';
import { parseNumberToken } from './numbers.js';

/** Weighed against the length of a surname ending. Few names end like an ablative by chance. */
const SCORE_BY_CASE: Partial<Record<NounCase, number>> = {
  ablative: 6,
  dative: 2.5,
  genitive: 2.5,
  accusative: 2.5,
};
const MIN_NAME_LENGTH = 3;
const MAX_ENDING_LENGTH = 8;

export function isGivenName(token: Token): boolean {
  return token.readings.some(({ stem }) => GIVEN_NAMES.has(stem));
}

export function isListedName(token: Token): boolean {
  return token.readings.some(({ stem }) => isKnownName(stem));
}

/** Tells whether `token` has a meaning other than a name. It may be a name as well. */
export function isOrdinaryWord(
  token: Token,
  language: Language,
  knownWords = KNOWN_WORDS,
): boolean {
  if (token.deviceName || /\d/.test(token.word) || parseNumberToken(token, language)) return true;
  if (knownWords.hasWord(token, language)) return true;
  return !isListedName(token) && !token.text.includes("'") && hasVerbEnding(token.word, language);
}

/** Most Turkish surnames are compounds, so an unlisted one tends to end like a listed one. */
export function getNameEndingLength(stem: string): number {
  for (let length = Math.min(stem.length - 2, MAX_ENDING_LENGTH); length >= 2; length -= 1) {
    const ending = stem.slice(-length);
    if (SURNAME_ENDINGS.has(ending) || (length >= MIN_NAME_LENGTH && SURNAMES.has(ending)))
      return length;
  }
  return 0;
}

function findListedReading(
  { word, readings }: Token,
  expectedCases: readonly NounCase[],
): Reading | undefined {
  const listedReadings = readings.filter(({ stem }) => isKnownName(stem));
  // `Aliye` is a name, and also `Ali` in the dative.
  const dativeReading = listedReadings.find(({ stem }) => word === `${stem}ye`);
  if (dativeReading && expectedCases.includes('dative')) return dativeReading;
  // `Ayşenin` is far more often from `Ayşe` than from `Ayşen`.
  return listedReadings[0]?.nounCase === 'genitive' ? listedReadings.at(-1) : listedReadings[0];
}

/** Decides where a name ends and its suffix starts. `expectedCases` are those its role can take. */
export function chooseNameReading(token: Token, expectedCases: readonly NounCase[]): Reading {
  const [firstReading = { stem: token.word, nounCase: 'nominative' }] = token.readings;
  const listedReading = findListedReading(token, expectedCases);
  if (listedReading) return listedReading;

  const getScore = ({ stem, nounCase }: Reading): number =>
    getNameEndingLength(stem) + (SCORE_BY_CASE[nounCase] ?? 0);
  return token.readings
    .filter(
      ({ stem, nounCase }) => expectedCases.includes(nounCase) && stem.length >= MIN_NAME_LENGTH,
    )
    .reduce((best, reading) => (getScore(reading) > getScore(best) ? reading : best), firstReading);
}

/** Returns the name as it is filed: capitalised, without its suffix, and an initial with its dot. */
export function formatName(tokens: readonly Token[], lastStem: string, language: Language): string {
  return tokens
    .map(({ text, separator }, index) => {
      const word = index === tokens.length - 1 ? spellStem(text, lastStem) : text;
      const dot = word.length === 1 && separator.startsWith('.') ? '.' : '';
      return word.charAt(0).toLocaleUpperCase(language) + word.slice(1) + dot;
    })
    .join(' ');
}
