import { createPhraseSet, Lexicon } from '../text/lexicon.js';
import * as calendar from './calendar.js';
import { CASH_CUES, CASH_ENTRY_WORDS, WORDS_AROUND_COLLECTION_NOTE } from './cashEntries.js';
import { CUES } from './cues.js';
import * as devices from './devices.js';
import { CORRECTIONS, FUNCTION_WORDS, GENERAL_WORDS } from './grammar.js';
import {
  CODE_LABELS,
  KURUS,
  LIRA,
  NON_MONEY_UNITS,
  PHONE_LABELS,
  QUANTITY_WORDS,
  SALE_UNITS,
} from './numbers.js';
import * as payments from './payments.js';
import { HONORIFICS, NAME_FOLLOWERS, NAME_LABELS, CASES_BEFORE_PHRASES, TITLES } from './people.js';
import { PRODUCTS } from './products.js';
import { REPORT_CUES, WORDS_AROUND_STOCK_ITEM } from './reportCues.js';
import * as sales from './sales.js';
import * as workOrders from './workOrders.js';

/** A short prefix is safe inside its phrase (`su al*`), but alone it would match many names. */
const SHORT_PREFIX = /^.{1,4}\*$/;

function splitIntoWords(...lexicons: Lexicon[]): Lexicon {
  const wordEntries = createPhraseSet(...lexicons).entries.flatMap((entry) =>
    entry.patterns
      .filter((pattern) => entry.patterns.length === 1 || !SHORT_PREFIX.test(pattern))
      .map((pattern) => [entry.language + pattern, { ...entry, patterns: [pattern] }] as const),
  );
  return new Lexicon([...new Map(wordEntries).values()]);
}

/** Every word that the vocabularies give a meaning. A word outside it may be a name. */
export const KNOWN_WORDS = splitIntoWords(
  ...[calendar, devices, payments, sales, workOrders, CUES, CASH_CUES, REPORT_CUES].flatMap(
    (lexicons) => Object.values<Lexicon>(lexicons),
  ),
  CASH_ENTRY_WORDS,
  CODE_LABELS,
  CASES_BEFORE_PHRASES,
  GENERAL_WORDS,
  HONORIFICS,
  KURUS,
  LIRA,
  NAME_FOLLOWERS,
  NON_MONEY_UNITS,
  PHONE_LABELS,
  PRODUCTS,
  QUANTITY_WORDS,
  SALE_UNITS,
  TITLES,
  WORDS_AROUND_COLLECTION_NOTE,
  WORDS_AROUND_STOCK_ITEM,
);

/** What a command to add a customer holds besides the name and the phone number. */
export const NEW_CUSTOMER_WORDS = splitIntoWords(
  CORRECTIONS,
  CUES.addCustomer,
  CUES.customer,
  CUES.record,
  FUNCTION_WORDS,
  NAME_FOLLOWERS,
  NAME_LABELS,
  PHONE_LABELS,
  CASES_BEFORE_PHRASES,
);

/** The nouns whose suffix can be removed safely, since their base form is known. */
export const TRADE_NOUNS = splitIntoWords(
  PRODUCTS,
  workOrders.ACCESSORIES,
  CASH_CUES.expenseTopic,
  CASH_CUES.incomeTopic,
);
