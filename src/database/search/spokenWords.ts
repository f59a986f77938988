import { sumBy } from '@tezgah/domain';
import { getQueryTerms, getTextTokens } from './searchTerms';

/** How well a spoken word fits a stored one. A higher value is a better fit. */
export const SIMILARITY = { none: 0, initial: 1, approximate: 2, inflected: 3, equal: 4 } as const;

/** The Turkish plural, possessive and case endings without diacritics, or the English plural. */
const SUFFIX_PATTERN =
  /^(?:(?:l[ae]r)?(?:s?[iu]|[iu]?m(?:[iu]z)?)?(?:n?[iu]n|[ny]?[aeiu]|n?[dt][ae]n?|y?l[ae])?|e?s)$/;

/** A Turkish stem's last consonant is voiced before a vowel: `kulaklık`, `kulaklığı`. */
const VOICED_CONSONANTS: Record<string, string> = { k: 'g', p: 'b', t: 'd' };

const MIN_STEM_LENGTH = 3;
const MIN_LENGTH_FOR_ONE_EDIT = 4;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

function isInflectionOf(word: string, stem: string): boolean {
  const voicedStem = stem.replace(/.$/, (letter) => VOICED_CONSONANTS[letter] ?? letter);
  return (
    stem.length >= MIN_STEM_LENGTH &&
    (word.startsWith(stem) || word.startsWith(voicedStem)) &&
    SUFFIX_PATTERN.test(word.slice(stem.length))
  );
}

/** Returns whether at most `editCount` insertions, deletions and substitutions separate the words. */
function isWithinEditDistance(first: string, second: string, editCount: number): boolean {
  if (first === second) return true;
  if (editCount === 0) return false;
  const [firstRest, secondRest] = [first.slice(1), second.slice(1)];
  if (first[0] === second[0]) return isWithinEditDistance(firstRest, secondRest, editCount);
  return (
    isWithinEditDistance(firstRest, secondRest, editCount - 1) ||
    isWithinEditDistance(firstRest, second, editCount - 1) ||
    isWithinEditDistance(first, secondRest, editCount - 1)
  );
}

/** Compares two folded words. A single letter is an initial, and a model number has to be equal. */
export function compareWords(spoken: string, stored: string): number {
  if (spoken === stored) return SIMILARITY.equal;
  if (/\d/.test(spoken + stored)) return SIMILARITY.none;
  if (spoken.length === 1) return stored.startsWith(spoken) ? SIMILARITY.initial : SIMILARITY.none;
  if (isInflectionOf(spoken, stored) || isInflectionOf(stored, spoken)) return SIMILARITY.inflected;

  const length = Math.min(spoken.length, stored.length);
  if (length < MIN_LENGTH_FOR_ONE_EDIT) return SIMILARITY.none;
  const editCount = length < MIN_LENGTH_FOR_TWO_EDITS ? 1 : 2;
  const isApproximate =
    stored.startsWith(spoken) || isWithinEditDistance(spoken, stored, editCount);
  return isApproximate ? SIMILARITY.approximate : SIMILARITY.none;
}

/** Returns the similarity of each spoken word to its best stored word, which then is used up. */
function compareNames(spokenName: string, storedName: string): number[] {
  const storedWords = [...new Set(getTextTokens(storedName))];
  return getQueryTerms(spokenName).map((spoken) => {
    const similarities = storedWords.map((stored) => compareWords(spoken, stored));
    const bestSimilarity = Math.max(SIMILARITY.none, ...similarities);
    if (bestSimilarity > SIMILARITY.none)
      storedWords.splice(similarities.indexOf(bestSimilarity), 1);
    return bestSimilarity;
  });
}

/** Returns whether every spoken word fits a word of `storedName` with at least `minSimilarity`. */
export function matchesName(
  spokenName: string,
  storedName: string,
  minSimilarity: number,
): boolean {
  return compareNames(spokenName, storedName).every((similarity) => similarity >= minSimilarity);
}

/** Returns whether every spoken word is a word of `storedName` or its initial, as in `Ayla K.`. */
export function matchesPersonName(spokenName: string, storedName: string): boolean {
  return compareNames(spokenName, storedName).every(
    (similarity) => similarity === SIMILARITY.equal || similarity === SIMILARITY.initial,
  );
}

/** The last word counts double, because it is the noun of a compound: `şarj kablosu` is a cable. */
function scoreName(spokenName: string, storedName: string): number {
  const similarities = compareNames(spokenName, storedName);
  return sumBy([...similarities, ...similarities.slice(-1)], (similarity) => similarity);
}

/** Sorts `records` from the best fit; of two equal fits, the shorter name comes first. */
export function sortBySimilarity<Named extends { name: string }>(
  spokenName: string,
  records: Named[],
): Named[] {
  return records
    .map((record) => ({ record, score: scoreName(spokenName, record.name) }))
    .sort((a, b) => b.score - a.score || a.record.name.length - b.record.name.length)
    .map(({ record }) => record);
}
