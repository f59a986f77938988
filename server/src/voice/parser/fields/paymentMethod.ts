import type { PaymentMethod } from '@tezgah/domain';
import type { Utterance } from '../text/utterance.js';
import { CORRECTIONS } from '../vocabulary/grammar.js';
import { PAYMENT_METHOD_WORDS } from '../vocabulary/payments.js';

/** Consumes every mention of a method, and returns the first that the speaker did not correct. */
export function extractPaymentMethod(utterance: Utterance): PaymentMethod | undefined {
  const mentions = utterance.findPhrases(PAYMENT_METHOD_WORDS).filter(({ value }) => value);
  const mention = mentions.find(({ end }) => !utterance.matchAt(CORRECTIONS, end));
  for (const span of mentions) utterance.consumeSpan(span);
  return mention?.value;
}
