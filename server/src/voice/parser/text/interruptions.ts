import { INTERRUPTIONS } from '../vocabulary/grammar.js';
import { Utterance } from './utterance.js';

/** Drops hesitations and tag questions, each with the punctuation before it. */
export function removeInterruptions(utterance: Utterance): Utterance {
  const tokens = [...utterance.tokens];
  const interruptions = utterance.findPhrases(INTERRUPTIONS).filter(({ value }) => value);
  for (const { start, end } of interruptions.reverse()) {
    const lastRemoved = tokens.splice(start, end - start).at(-1);
    const previous = tokens[start - 1];
    if (previous && lastRemoved) {
      tokens[start - 1] = { ...previous, separator: lastRemoved.separator };
    }
  }
  return new Utterance(tokens, utterance.language, utterance.today);
}
