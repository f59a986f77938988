import { createPhraseSet } from '../text/lexicon.js';
import { CASH_CUES } from './cashEntries.js';
import { CUES } from './cues.js';
import { CORRECTIONS, FUNCTION_WORDS } from './grammar.js';

export const SALE_VERBS = createPhraseSet(
  CUES.sell,
  CUES.customerBuys,
  CUES.handOver,
  CUES.record,
  CASH_CUES.someonePays,
  CASH_CUES.shopTakes,
  CASH_CUES.payment,
  {
    tr: 'satın, bir satış!, bi satış!, ödeyecek, ödüyor, tahsil*, çek!',
    en: 'a sale, a new sale, a quick sale, paying, put, charge!, charged',
  },
);

export const PRICE_CONTEXT = createPhraseSet({
  tr: 'tanesi, adedi, metresi, fiyat, toplam, hepsi, tutar, tuttu',
  en: 'for, at!, each, apiece, total, price',
});

export const ITEM_SEPARATORS = createPhraseSet({
  tr: 've!, ile!, bir de, bi de, bide!, birde!, artı!, ayrıca, yanına, yanında',
  en: 'and, plus, also, along with',
});

export const WORDS_AROUND_ITEM = createPhraseSet(FUNCTION_WORDS, CORRECTIONS, CUES.customer, {
  tr: `para, ücret, hepsi, kasa!, kasaya, tezgahtan, perakende, geldi, gelen, adama, birine,
    çocuğa, kadına`,
  en: 'via, using, make, made, more, walk in',
});
