import type { IntentFields } from '../../voice.dto.js';
import { DIRECTION_RULES } from '../classification/directionRules.js';
import { applyRules } from '../classification/rules.js';
import type { Signal } from '../classification/signals.js';
import { chooseAmount, readAmount } from '../entities/amounts.js';
import { findPayerName } from '../entities/customerNames.js';
import { getRemainingText } from '../entities/freeText.js';
import { extractPhoneNumber } from '../entities/phoneNumbers.js';
import type { Utterance } from '../text/utterance.js';
import {
  CASH_ENTRY_WORDS,
  WORDS_AROUND_COLLECTION_NOTE,
  WORDS_AROUND_NOTE,
} from '../vocabulary/cashEntries.js';
import { CORRECTIONS } from '../vocabulary/grammar.js';
import { extractPaymentMethod } from './paymentMethod.js';

function extractAmount(utterance: Utterance): number | undefined {
  const amounts = utterance.findAll(readAmount);
  const chosenAmount = chooseAmount(utterance, amounts);
  for (const amount of amounts) {
    if (amount === chosenAmount || utterance.matchAt(CORRECTIONS, amount.end))
      utterance.consumeSpan(amount);
  }
  return chosenAmount?.value;
}

export function extractCashEntryFields(
  utterance: Utterance,
  signals: ReadonlySet<Signal>,
): IntentFields<'cash_entry'> {
  const direction = applyRules(DIRECTION_RULES, signals);
  extractPhoneNumber(utterance);
  const amount = extractAmount(utterance);
  // A customer makes the entry a collection, so the name of someone who was paid stays in the note.
  const payer = direction === 'out' ? undefined : findPayerName(utterance);
  if (payer) utterance.consumeSpan(payer);
  const method = extractPaymentMethod(utterance);
  utterance.consumePhrases(CASH_ENTRY_WORDS);
  const note = getRemainingText(
    utterance,
    payer ? WORDS_AROUND_COLLECTION_NOTE : WORDS_AROUND_NOTE,
  );
  return { direction, amount, method, note, customerName: payer?.value };
}
