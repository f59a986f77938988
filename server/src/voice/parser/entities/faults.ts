import type { Language } from '../../../mail/mail.service.js';
import { isDescriptiveVerb, isNegativeVerb } from '../text/morphology.js';
import { joinTokens, type Token } from '../text/tokenize.js';
import type { Utterance } from '../text/utterance.js';
import { DEVICE_PARTS, FAULT_WORDS } from '../vocabulary/devices.js';
import { WORDS_AFTER_FAULT, WORDS_BEFORE_FAULT } from '../vocabulary/workOrders.js';

/** A longer remark is kept even if none of its words is known. */
const MAX_FRAGMENT_LENGTH = 2;

export function hasFaultWord(tokens: readonly Token[], language: Language): boolean {
  return (
    FAULT_WORDS.occursIn(tokens, language) ||
    tokens.some(({ word }) => isNegativeVerb(word, language))
  );
}

function isInformative(tokens: readonly Token[], language: Language): boolean {
  return (
    tokens.length > MAX_FRAGMENT_LENGTH ||
    hasFaultWord(tokens, language) ||
    DEVICE_PARTS.occursIn(tokens, language) ||
    tokens.some(({ word }) => isDescriptiveVerb(word, language))
  );
}

/** Returns what no stage consumed, in the speaker's words, without stray fragments. */
export function getFault(utterance: Utterance): string | undefined {
  const { language } = utterance;
  const parts = utterance
    .listRemainingSpans()
    .map((span) => utterance.trimSpan(span, WORDS_BEFORE_FAULT, WORDS_AFTER_FAULT))
    .filter((tokens) => tokens.length > 0);
  const hasKnownFault = parts.some((tokens) => hasFaultWord(tokens, language));
  const faultParts = parts.filter((tokens) => !hasKnownFault || isInformative(tokens, language));
  return faultParts.map(joinTokens).join(', ') || undefined;
}
