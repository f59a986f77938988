import type { Language } from '../../../mail/mail.service.js';
import { DETERMINERS, INTERRUPTIONS } from '../vocabulary/grammar.js';
import type { Token } from './tokenize.js';

export function removeInterruptions(tokens: readonly Token[], language: Language): Token[] {
  return tokens.filter((token, index) => {
    const previousToken = tokens[index - 1];
    const isNoun =
      token.word === 'sey' && previousToken && DETERMINERS.hasWord(previousToken, language);
    return isNoun || !INTERRUPTIONS.hasWord(token, language);
  });
}
