import { splitWords } from '@tezgah/domain';
import type { Language } from '../../../i18n';

export type ValueKind = 'number' | 'date' | 'payment' | 'metric';

/** The words that express a parsed value which is not itself text. They serve only to highlight. */
export const VALUE_WORDS: Record<Language, Record<ValueKind, string[]>> = {
  tr: {
    number: splitWords(`sıfır bir iki üç dört beş altı yedi sekiz dokuz on yirmi otuz kırk elli
      altmış yetmiş seksen doksan yüz bin milyon buçuk yarım lira TL kuruş`),
    date: splitWords(`bugün bugünkü yarın dün dünkü öbür gün hafta haftaki ay ayki yıl sene bu geçen
      pazartesi salı çarşamba perşembe cuma cumartesi pazar ocak şubat mart nisan mayıs haziran
      temmuz ağustos eylül ekim kasım aralık`),
    payment: splitWords('nakit peşin kredi kart havale EFT veresiye'),
    metric: splitWords('ciro brüt net kâr gider masraf kasa alacak borç bakiye stok azalan açık'),
  },
  en: {
    number: splitWords(`zero one two three four five six seven eight nine ten eleven twelve thirteen
      fourteen fifteen sixteen seventeen eighteen nineteen twenty thirty forty fifty sixty seventy
      eighty ninety hundred thousand million half lira TL`),
    date: splitWords(`today tomorrow yesterday day week month year this last next Monday Tuesday
      Wednesday Thursday Friday Saturday Sunday January February March April May June July August
      September October November December`),
    payment: splitWords('cash credit card transfer account'),
    metric: splitWords(
      'turnover gross net profit expense cash receivable owe balance stock low top',
    ),
  },
};
