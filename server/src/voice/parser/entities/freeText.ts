import type { Language } from '../../../mail/mail.service.js';
import type { Lexicon } from '../text/lexicon.js';
import { spellStem, stripInnerSuffixes } from '../text/morphology.js';
import { joinTokens, type Token } from '../text/tokenize.js';
import type { Utterance } from '../text/utterance.js';
import { TRADE_NOUNS } from '../vocabulary/knownWords.js';

/** The last noun of a compound keeps its possessive: `şarj kablosundan` is `şarj kablosu`. */
function findBaseForm(token: Token, isCompound: boolean, language: Language): string | undefined {
  const isNoun = (stem: string): boolean => TRADE_NOUNS.hasBaseForm(stem, language);
  if (!isCompound || language !== 'tr') return token.stems.find(isNoun);
  return token.readings.find(({ stem }) => stripInnerSuffixes([stem], language).some(isNoun))?.stem;
}

/** Returns `tokens` as written, except that a known last noun loses its case suffix or plural. */
export function formatNounPhrase(tokens: readonly Token[], language: Language): string {
  const lastToken = tokens.at(-1);
  const baseForm = lastToken && findBaseForm(lastToken, tokens.length > 1, language);
  if (!lastToken || !baseForm) return joinTokens(tokens);
  return joinTokens(tokens.with(-1, { ...lastToken, text: spellStem(lastToken.text, baseForm) }));
}

/** Returns what no stage consumed, without the `ignoredWords` at the ends of each part. */
export function getRemainingText(utterance: Utterance, ignoredWords: Lexicon): string | undefined {
  const parts = utterance
    .listRemainingSpans()
    .map((span) => formatNounPhrase(utterance.trimSpan(span, ignoredWords), utterance.language));
  return parts.filter(Boolean).join(' ') || undefined;
}
