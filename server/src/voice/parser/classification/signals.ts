import { readAmount } from '../entities/amounts.js';
import { findPayerName } from '../entities/customerNames.js';
import { hasFaultWord } from '../entities/faults.js';
import { isOrdinaryWord } from '../entities/nameWords.js';
import { extractPeriod } from '../entities/periods.js';
import { extractPhoneNumber } from '../entities/phoneNumbers.js';
import { extractPaymentMethod } from '../fields/paymentMethod.js';
import { readQuantity } from '../fields/saleItems.js';
import { isFirstPersonPastVerb } from '../text/morphology.js';
import type { Utterance } from '../text/utterance.js';
import { CASH_CUES } from '../vocabulary/cashEntries.js';
import { CUES } from '../vocabulary/cues.js';
import { AMBIGUOUS_DEVICE_WORDS, DEVICE_PARTS, DEVICE_WORDS } from '../vocabulary/devices.js';
import { ON_ACCOUNT_WORDS } from '../vocabulary/payments.js';
import { RECIPIENT_MARKERS } from '../vocabulary/people.js';
import { PRODUCTS } from '../vocabulary/products.js';
import { REPORT_CUES } from '../vocabulary/reportCues.js';

/** Each of these is a signal when the command holds one of its phrases. */
const PHRASES_BY_SIGNAL = {
  ...CUES,
  ...CASH_CUES,
  ...REPORT_CUES,
  devicePart: DEVICE_PARTS,
  onAccount: ON_ACCOUNT_WORDS,
  product: PRODUCTS,
};

type EntitySignal =
  | 'phone'
  | 'name'
  | 'payer'
  | 'amount'
  | 'currency'
  | 'quantity'
  | 'paymentMethod'
  | 'period'
  | 'device'
  | 'fault'
  | 'ownAction'
  | 'productGiven'
  | 'unknownWord';

/** A fact about a command, for the rules to decide on. `metric` means that a metric rule fits. */
export type Signal = keyof typeof PHRASES_BY_SIGNAL | EntitySignal | 'metric';

function hasUnknownWord(utterance: Utterance): boolean {
  const { language } = utterance;
  return utterance.tokens.some(
    (token, index) => utterance.getToken(index) && !isOrdinaryWord(token, language),
  );
}

/** Consumes the entities whose words would otherwise count as cues or amounts. */
function detectEntities(utterance: Utterance): Record<EntitySignal, boolean> {
  const { tokens, language } = utterance;
  const phone = extractPhoneNumber(utterance);
  const name = findPayerName(utterance);
  const isRecipient =
    name && (name.nounCase === 'dative' || utterance.matchBefore(RECIPIENT_MARKERS, name.start));
  if (name) utterance.consumeSpan(name);

  const withoutPeriod = utterance.createCopy();
  const period = extractPeriod(withoutPeriod);
  const amounts = withoutPeriod.findAll(readAmount);
  return {
    phone: phone !== undefined,
    name: name !== undefined,
    payer: name !== undefined && !isRecipient,
    period: period !== undefined,
    amount: amounts.length > 0,
    currency: amounts.some(({ hasCurrency }) => hasCurrency),
    quantity: withoutPeriod
      .findAll(readQuantity)
      .some(({ start }) => amounts.every((amount) => amount.start !== start)),
    paymentMethod: extractPaymentMethod(utterance.createCopy()) !== undefined,
    device:
      tokens.some(({ deviceName }) => deviceName) ||
      utterance.hasPhrase(DEVICE_WORDS) ||
      utterance.hasPhrase(AMBIGUOUS_DEVICE_WORDS),
    fault: hasFaultWord(
      tokens.filter((_, index) => utterance.getToken(index)),
      language,
    ),
    ownAction: tokens.some(({ word }) => isFirstPersonPastVerb(word, language)),
    productGiven: utterance
      .findPhrases(CUES.handOver)
      .some(
        ({ start }) =>
          utterance.matchBefore(PRODUCTS, start) && !utterance.hasCase(start - 1, 'dative'),
      ),
    unknownWord: hasUnknownWord(utterance),
  };
}

export function detectSignals(command: Utterance): Set<Signal> {
  const utterance = command.createCopy();
  const entities = Object.entries(detectEntities(utterance)).filter(([, isPresent]) => isPresent);
  const cues = Object.entries(PHRASES_BY_SIGNAL).filter(([, phrases]) =>
    utterance.hasPhrase(phrases),
  );
  return new Set([...entities, ...cues].map(([signal]) => signal as Signal));
}
