import { foldText } from '@tezgah/domain';
import type { Language } from '../../../mail/mail.service.js';

export type NounCase =
  'nominative' | 'accusative' | 'dative' | 'locative' | 'ablative' | 'genitive' | 'instrumental';

/** One way to split a word into a stem and a case suffix. */
export interface Reading {
  stem: string;
  nounCase: NounCase;
}

/**
 * Suffixes on folded text. A Turkish suffix takes a buffer letter (y, n, s) after a vowel. Where
 * two patterns fit a word, the likelier one is first.
 */
const CASE_SUFFIXES: Record<Language, [NounCase, RegExp][]> = {
  tr: [
    ['ablative', /[dt][ae]n$/],
    ['ablative', /(?<=[iu])nd[ae]n$/],
    ['genitive', /(?<![aeiou])[iu]n(ki)?$/],
    ['genitive', /(?<=[aeiou\d])n[iu]n(ki)?$/],
    ['dative', /(?<=[aeiou\d])y[ae]$/],
    ['dative', /(?<![aeiou])[ae]$/],
    ['dative', /(?<=[iu])n[ae]$/],
    ['accusative', /(?<=[aeiou\d])y[iu]$/],
    ['accusative', /(?<![aeiou])[iu]$/],
    ['accusative', /(?<=[iu])n[iu]$/],
    ['locative', /[dt][ae](ki)?$/],
    ['locative', /(?<=[iu])nd[ae](ki)?$/],
    ['instrumental', /(?<=[aeiou\d])yl[ae]$/],
    ['instrumental', /(?<![aeiou])l[ae]$/],
  ],
  en: [['genitive', /s$/]],
};

/** The suffixes that precede the case, outermost first: in Turkish, possessive and then plural. */
const INNER_SUFFIX_LAYERS: Record<Language, RegExp[][]> = {
  tr: [
    [/(?<![aeiou])[iu](m|m[iu]z)?$/, /(?<=[aeiou\d])(s[iu]|m[iu]z|(?<![dt][iu])m)$/],
    [/l[ae]r$/],
  ],
  en: [[/es$/, /(?<=\d)(st|nd|rd)$|th$/]],
};

/** Undoes what a suffix does to its stem: `kulaklığı` is from `kulaklık`, `kaydı` from `kayıt`. */
const STEM_CHANGES: Record<Language, [RegExp, string][]> = {
  tr: [
    [/g$/, 'k'],
    [/b$/, 'p'],
    [/d$/, 't'],
    [/^(em|is)([rm])$/, '$1i$2'],
    [/^(kay|nak)[dt]$/, '$1it'],
  ],
  en: [[/ie$/, 'y']],
};

const MIN_STEM_LENGTH = 2;

/** Folding would turn these into other words: `şu` (that) into `su` (water), `ön` into `on`. */
const UNFOLDED_WORDS = new Set([
  'şu',
  'şuna',
  'şöyle',
  'ön',
  'önü',
  'önde',
  'önden',
  'öldü',
  'ölmüş',
]);

const TURKISH_VERB_ENDING =
  /..([iu]yo(r[a-z]*)?|m[iu]s(t[iu]r?|l[ae]r)?|[ae]c[ae](k|kl[ae]r|g?[iu]?[mz])|[dt][iu](m|k|l[ae]r)?|[ae]l[iu]m)$/;
const TURKISH_NEGATIVE_VERB_ENDING = /..m([iu]yo(r[a-z]*)?|[ae]d[iu]|[ae]m[iu]s)$/;

/** Returns the form in which spoken words and vocabulary words are compared. */
export function normalizeWord(text: string): string {
  const lowerCaseText = text.toLowerCase();
  return UNFOLDED_WORDS.has(lowerCaseText) ? lowerCaseText : foldText(text).replaceAll("'", '');
}

function stripSuffix(word: string, suffix: RegExp, language: Language): string[] {
  const stem = word.replace(suffix, '');
  if (stem === word || (stem.length < MIN_STEM_LENGTH && !/\d/.test(stem))) return [];
  const changes = STEM_CHANGES[language].filter(([pattern]) => pattern.test(stem));
  return [stem, ...changes.map(([pattern, original]) => stem.replace(pattern, original))];
}

/** Returns every reading that the spelling allows, the nominative first. */
export function listReadings(word: string, language: Language): Reading[] {
  const inflectedReadings = CASE_SUFFIXES[language].flatMap(([nounCase, suffix]) =>
    stripSuffix(word, suffix, language).map((stem) => ({ stem, nounCase })),
  );
  return [{ stem: word, nounCase: 'nominative' }, ...inflectedReadings];
}

/** Returns `caselessStems` and what remains of each without its possessive or plural. */
export function stripInnerSuffixes(caselessStems: readonly string[], language: Language): string[] {
  const stems = [...caselessStems];
  for (const suffixes of INNER_SUFFIX_LAYERS[language]) {
    stems.push(
      ...stems.flatMap((stem) => suffixes.flatMap((suffix) => stripSuffix(stem, suffix, language))),
    );
  }
  return [...new Set(stems)];
}

/** Returns the folded `stem` in the letters of `text`, the word that it was stripped from. */
export function spellStem(text: string, stem: string): string {
  const apostropheCount = text.slice(0, stem.length).split("'").length - 1;
  const spelling = text.slice(0, stem.length + apostropheCount);
  return normalizeWord(spelling) === stem ? spelling : spelling.slice(0, -1) + stem.slice(-1);
}

export function hasVerbEnding(word: string, language: Language): boolean {
  return (language === 'tr' ? TURKISH_VERB_ENDING : /...(ing|ed)$/).test(word);
}

/** `doldurttum`, `aldık`: the speaker did something. */
export function isFirstPersonPastVerb(word: string, language: Language): boolean {
  return language === 'tr' && /..[dt][iu][mk]$/.test(word);
}

/** `ötüyor`, `gitmiş`: the tenses in which a state is described. */
export function isDescriptiveVerb(word: string, language: Language): boolean {
  return (language === 'tr' ? /.([iu]yo|m[iu]s)/ : /...(ing|ed)$/).test(word);
}

export function isNegativeVerb(word: string, language: Language): boolean {
  return language === 'tr' && TURKISH_NEGATIVE_VERB_ENDING.test(word);
}
