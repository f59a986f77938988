import { LANGUAGES, type Language } from '../../../mail/mail.service.js';
import { normalizeWord } from './morphology.js';

/**
 * Comma-separated phrases, by language or for `any`. A word matches with any noun suffixes; `word!`
 * matches only as it stands, and `word*` matches whatever starts with it.
 */
export interface Phrases extends Partial<Record<Language | 'any', string>> {
  /** Makes every word without a mark match only as it stands. */
  isExact?: boolean;
}

interface InflectedWord {
  word: string;
  stems: readonly string[];
}

interface Entry<Value> {
  language: Language;
  patterns: readonly string[];
  value: Value;
}

function matchesPattern({ word, stems }: InflectedWord, pattern: string): boolean {
  if (pattern.endsWith('*')) return word.startsWith(pattern.slice(0, -1));
  if (pattern.endsWith('!')) return word === pattern.slice(0, -1);
  return stems.includes(pattern);
}

function getIndexKey(language: Language, wordOrPattern: string): string {
  return language + wordOrPattern.slice(0, 2).replace('!', '');
}

/** Phrases with their values, indexed by their first letters. */
export class Lexicon<Value = unknown> {
  private readonly entriesByKey = new Map<string, Entry<Value>[]>();

  constructor(readonly entries: readonly Entry<Value>[]) {
    const longestFirst = entries.toSorted((a, b) => b.patterns.length - a.patterns.length);
    for (const entry of longestFirst) {
      const key = getIndexKey(entry.language, entry.patterns[0] ?? '');
      this.entriesByKey.set(key, [...(this.entriesByKey.get(key) ?? []), entry]);
    }
  }

  /** Returns the entries that `words` start with, the longest first. */
  listMatches(words: readonly InflectedWord[], language: Language): Entry<Value>[] {
    const entries = this.entriesByKey.get(getIndexKey(language, words[0]?.word ?? '')) ?? [];
    return entries.filter(({ patterns }) =>
      patterns.every((pattern, index) => {
        const word = words[index];
        return word !== undefined && matchesPattern(word, pattern);
      }),
    );
  }

  canStartWith(word: InflectedWord, language: Language): boolean {
    const entries = this.entriesByKey.get(getIndexKey(language, word.word)) ?? [];
    return entries.some(({ patterns }) => matchesPattern(word, patterns[0] ?? ''));
  }

  occursIn(words: readonly InflectedWord[], language: Language): boolean {
    return words.some((_, index) => this.listMatches(words.slice(index), language).length > 0);
  }

  hasBaseForm(stem: string, language: Language): boolean {
    return this.hasWord({ word: stem, stems: [stem] }, language);
  }

  hasWord(word: InflectedWord, language: Language): boolean {
    return this.listMatches([word], language).length > 0;
  }
}

function parseEntries<Value>(value: Value, phrases: Phrases): Entry<Value>[] {
  const parsePattern = (word: string): string =>
    normalizeWord(word.replace(/[!*]$/, '')) +
    (/[!*]$/.exec(word)?.[0] ?? (phrases.isExact ? '!' : ''));
  return LANGUAGES.flatMap((language) =>
    [phrases[language], phrases.any]
      .flatMap((list) => list?.split(',') ?? [])
      .map((phrase) => ({
        language,
        value,
        patterns: phrase.trim().split(/\s+/).map(parsePattern),
      })),
  );
}

/** Builds a lexicon that maps each group of phrases to its value. */
export function createLexicon<const Value>(
  groups: readonly (readonly [Value, Phrases])[],
): Lexicon<Value> {
  return new Lexicon(groups.flatMap(([value, phrases]) => parseEntries(value, phrases)));
}

/** Builds a lexicon without values, from phrases and from other lexicons. */
export function createPhraseSet(...sources: (Phrases | Lexicon)[]): Lexicon {
  return new Lexicon(
    sources.flatMap((source) =>
      source instanceof Lexicon ? source.entries : parseEntries(true, source),
    ),
  );
}
