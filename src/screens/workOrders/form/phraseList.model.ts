/** Faults and accessories are free text, in which chips add and remove comma-separated phrases. */
import { foldText } from '@tezgah/domain';

/** A comma before a digit is a decimal separator, as in `3,5 mm`. */
const PHRASE_SEPARATOR = /,(?!\d)/;

export function splitPhrases(text: string): string[] {
  return text
    .split(PHRASE_SEPARATOR)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

export function includesPhrase(phrases: string[], phrase: string): boolean {
  return phrases.map(foldText).includes(foldText(phrase));
}

export function togglePhrase(text: string, phrase: string): string {
  const phrases = splitPhrases(text);
  const otherPhrases = phrases.filter((other) => foldText(other) !== foldText(phrase));
  return (includesPhrase(phrases, phrase) ? otherPhrases : [...phrases, phrase]).join(', ');
}

/** Returns each phrase once, the most frequent first; ties keep their order in `phrases`. */
export function rankPhrases(phrases: string[]): string[] {
  const entryByKey = new Map<string, { phrase: string; frequency: number }>();
  for (const phrase of phrases) {
    const key = foldText(phrase);
    const entry = entryByKey.get(key) ?? { phrase, frequency: 0 };
    entryByKey.set(key, { ...entry, frequency: entry.frequency + 1 });
  }
  return [...entryByKey.values()]
    .sort((left, right) => right.frequency - left.frequency)
    .map(({ phrase }) => phrase);
}
