import type { PaymentMethod } from '@tezgah/domain';
import { createLexicon, createPhraseSet } from '../text/lexicon.js';

/** The phrases without a value contain a method's word but name something else. */
export const PAYMENT_METHOD_WORDS = createLexicon<PaymentMethod | undefined>([
  ['cash', { tr: 'nakit, nakden, peşin, elden, keş, trink', en: 'cash' }],
  [
    'card',
    {
      tr: `kart, kredi kart, banka kart, kredikartı, pos, postan!, pos cihazından, temassız,
        tek çekim`,
      en: 'card, credit card, debit card, debit, contactless, visa',
    },
  ],
  [
    'transfer',
    {
      any: 'eft, iban',
      tr: `havale, eftyle, e fe te, fast, bankadan!, banka havale, banka transfer, transfer,
        yattı, yatmış, hesaba yat*, hesaba gel*, hesaba at*, hesaba gönder*`,
      en: 'transfer*, bank transfer, by wire, wired, wire transfer, by bank',
    },
  ],
  [
    undefined,
    {
      tr: `hafıza kart, sd kart, sim kart, ekran kartı, ana kart, ses kart, kontrol kart,
        elektronik kart, güç kart, kart okuyucu, pos komisyon, pos rulo, kart komisyon, kart borç,
        kredi kart borç`,
      en: `memory card, sd card, sim card, graphics card, card reader, cash box, cash register,
        cash drawer, cash entry, cash in!, cash out`,
    },
  ],
]);

export const ON_ACCOUNT_WORDS = createPhraseSet({
  tr: `veresiye, veresi, hesabına!, hesaba!, açık hesap, cari, deftere!, defterine!, borç!,
    borca!, borcuna!, sonra öde*, sonra ver*, parasını sonra, parasını haftaya,
    parasını yarın, haftaya öde*, yarın öde*, ay başı öde*, aybaşı öde*, ödemedi, yazdırdı,
    para almadım`,
  en: 'on account, account, on credit, tab, pay* later, unpaid',
});
