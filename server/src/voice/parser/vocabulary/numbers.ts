import type { Language } from '../../../mail/mail.service.js';
import { createLexicon, createPhraseSet } from '../text/lexicon.js';

/** Folded, because number words are also found inside a longer word such as `üçyüzelli`. */
// prettier-ignore
export const NUMBER_WORDS: Record<Language, [string, number][]> = {
  tr: Object.entries({
    sifir: 0, bir: 1, iki: 2, uc: 3, dort: 4, bes: 5, alti: 6, yedi: 7, sekiz: 8, dokuz: 9,
    on: 10, yirmi: 20, otuz: 30, kirk: 40, elli: 50, altmis: 60, yetmis: 70, seksen: 80,
    doksan: 90, yuz: 100, bin: 1000, milyon: 1_000_000, bucuk: 0.5, yarim: 0.5,
  }),
  en: Object.entries({
    zero: 0, one: 1, two: 2, three: 3, four: 4, five: 5, six: 6, seven: 7, eight: 8, nine: 9,
    ten: 10, eleven: 11, twelve: 12, thirteen: 13, fourteen: 14, fifteen: 15, sixteen: 16,
    seventeen: 17, eighteen: 18, nineteen: 19, twenty: 20, thirty: 30, forty: 40, fifty: 50,
    sixty: 60, seventy: 70, eighty: 80, ninety: 90, hundred: 100, thousand: 1000, grand: 1000,
    million: 1_000_000, half: 0.5,
  }),
};

/** Words that look like an inflected number: `bina` (building) is not `bin` in the dative. */
export const NUMBER_HOMOGRAPHS = createPhraseSet({
  tr: 'bina, yüzde!, yüzünden!, onlar, birisi',
  en: 'ones!',
});

export const NUMBER_JOINERS = createPhraseSet({ en: 'and, and a' });
export const DECIMAL_POINTS = createPhraseSet({ tr: 'virgül!, nokta!', en: 'point!' });

export const LIRA = createPhraseSet({
  any: 'lira*, tl, try!',
  tr: `türk lira*, lira para!, tl para!, tele, te le, tllik, tlye, kağıt!, kağıda!, kaat, papel,
    kayme, gayme`,
  en: 'turkish lira, lire, bucks, quid',
});
export const KURUS = createPhraseSet({ any: 'kuruş*, krş' });

export const COUNTERS = createPhraseSet({
  tr: 'tane, adet, tanecik',
  en: 'piece, piece of, pcs, unit, unit of, times',
});

export const SALE_UNITS = createPhraseSet({
  tr: `metre!, kilo!, kg, litre!, kutu!, paket!, koli!, çift!, takım!, set!, rulo!, tüp!, şişe!,
    top!`,
  en: `meter, metre, meter of, metre of, kilo, kilo of, liter of, litre of, box of, pack of,
    pair of, set of, roll of, tube of, bottle of, can of, x!`,
});

/** Words that are a quantity on their own, or multiply the number before them. */
export const QUANTITY_WORDS = createLexicon<number>([
  [1, { tr: 'bi!, birer!, tek!, bitane, birtane', en: 'a!, an!, another' }],
  [2, { tr: 'ikişer', en: 'couple of, a couple of, a couple' }],
  [6, { en: 'half a dozen' }],
  [12, { tr: 'düzine', en: 'dozen, a dozen' }],
]);

/** A number before one of these describes a product. */
export const SPECIFICATION_UNITS = createPhraseSet({
  any: `gb, tb, mb, mah, watt*, w!, volt, voltluk, v!, amp!, amper!, amperlik, btu, mm, cm, hz,
    gig, gigaba*, gigaby*, terab*, pro, plus, ultra`,
  tr: `vat, vatlık, cigabayt*, gblık, inç!, inçlik, metrelik, kiloluk, litrelik, santim*,
    mikrofarad*, devir*, programlı, numara`,
  en: 'inch, pin, port',
});

export const MEASUREMENT_UNITS = createPhraseSet({
  any: 'gb, tb, mah, watt*, w!, volt, voltluk, btu, kg, kilo*',
  tr: `inç!, inçlik, metre*, litre*, derece*, devir*, vat, gün, gündür, günlük, hafta, haftadır,
    ay, aydır, aylık, yıl, yıldır, yıllık, sene*, saat!, saatte, saattir, dakika*, saniye*, kere,
    kez, defa`,
  en: `inch, meter, metre, liter, litre, degree, percent, day, week, month, year, hour, minute,
    second`,
});

export const NON_MONEY_UNITS = createPhraseSet(COUNTERS, MEASUREMENT_UNITS, {
  tr: 'ekran!, hatası, kutu!, paket!, tanıma, okuma, kilidi',
});

/** A number after one of these is a code. */
export const CODE_LABELS = createPhraseSet({
  any: 'pin, imei',
  tr: 'şifre, parola, kod, seri no, seri numara, yüzde!',
  en: 'password, passcode, code, serial, serial number, error',
});

export const DIGIT_REPEATERS = createLexicon<number>([
  [2, { tr: 'çift!', en: 'double' }],
  [3, { en: 'triple' }],
]);
export const SPOKEN_ZEROS = createPhraseSet({ en: 'oh!, o!' });
export const PLUS_SIGNS = createPhraseSet({ tr: 'artı!', en: 'plus' });

export const PHONE_LABELS = createPhraseSet(PLUS_SIGNS, {
  tr: 'telefon, tel, cep, numara, no, nosu, gsm, irtibat, iletişim, da!, de!, şu',
  en: 'phone, telephone, tel, mobile, cell, number, no!, contact, is!, his, her, their',
});
