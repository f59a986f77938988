import { splitWords } from '@tezgah/domain';
import { createLexicon, createPhraseSet } from '../text/lexicon.js';
import type { NounCase } from '../text/morphology.js';
import { GIVEN_NAMES } from './givenNames.js';
import { SURNAMES } from './surnames.js';

export function isKnownName(word: string): boolean {
  return GIVEN_NAMES.has(word) || SURNAMES.has(word);
}

/** Given names that are also everyday words: `denize düşmüş` names no customer. */
export const NAME_HOMONYMS: ReadonlySet<string> = new Set(
  splitWords(`
    Ata Bahar Bayram Damla Deniz Döndü Duran Durmuş Dursun Esen Güneş Hediye Kıymet Mutlu Nehir
    Rüzgar Sefer Temel Toprak Yağmur Yaprak Yeter
  `),
);

/** These follow a name and are not part of it. */
export const HONORIFICS = createPhraseSet({
  any: 'bey, hanım, usta, abi, abla',
  tr: `beyefendi, hanımefendi, efendi, ağabey, amca, teyze, dayı, hala, yenge, enişte, dede, nine,
    hoca, kardeş, bacı, reis, başkan, ailesi`,
});

/** These precede a name and are not part of it. */
export const TITLES = createPhraseSet({
  any: 'dr',
  tr: 'sayın!, bay!, bayan!, doktor!, avukat!, hacı!, öğretmen!',
  en: 'mr, mrs, ms, miss, mister, doctor',
});

export const NAME_LABELS = createPhraseSet({
  tr: 'müşteri!, müşterimiz!, müşterim!, adı!, ismi!, isim!, ad!, soyad, sahibi!',
  en: 'customer!, client!, name!, name is, named, called, customer is',
});

export const NAME_PREPOSITIONS = createPhraseSet({
  tr: 'bizim!',
  en: 'for, from, to!, of, does, add, save, register, sell, sold',
});

/** In English these mark who is paid; Turkish uses the dative. */
export const RECIPIENT_MARKERS = createPhraseSet({ en: 'to!, paid, pay, gave, sent, refunded' });

/** Words that mostly have a person before them. */
export const NAME_FOLLOWERS = createPhraseSet({
  tr: `adına!, adında!, adlı, isimli, isminde!, diye, getirdi, getirmiş, bıraktı, uğradı, ödedi,
    borç, bakiye, hesabı, carisi, müşteri olarak, bize!, bana!, numarası`,
  en: 'brought, dropped off, owe, paid, bought, balance, account, as a',
});

/** The case of a name before each phrase: `Ali Kurtu rehbere ekle`, `Ali Kurta iş emri aç`. */
export const CASES_BEFORE_PHRASES = createLexicon<NounCase>([
  [
    'accusative',
    {
      tr: `müşteri olarak, yeni müşteri olarak, müşterilere!, müşteri listesine, rehbere!,
        sisteme!, listeye!, ekle*, kaydet*, kayded*`,
    },
  ],
  [
    'dative',
    {
      tr: `ait, iş emir, bir iş emir, yeni iş, yeni bir iş, servis kayıt, tamir kayıt,
        arıza kayıt, kayıt aç*, bir kayıt, müşteri kartı, cari aç*, cari kart, hesap aç*`,
    },
  ],
]);

/** These continue the name of a customer that is a business. */
export const BUSINESS_NAME_WORDS = createPhraseSet({
  any: 'market, ltd, cafe, hotel',
  tr: `inşaat, ticaret, eczane, otel, lokanta, restoran, kafe, emlak, tekstil, gıda, nakliyat,
    turizm, mobilya, otomotiv, kuaför, pastane, apartmanı, sitesi, büfe, limited, iletişim,
    elektronik, teknik, bilişim`,
});
