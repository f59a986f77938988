import type { PeriodUnit } from '@tezgah/domain';
import { createLexicon, createPhraseSet } from '../text/lexicon.js';

export const MONTHS = createLexicon<number>([
  [1, { tr: 'ocak', en: 'january, jan' }],
  [2, { tr: 'şubat', en: 'february, feb' }],
  [3, { tr: 'mart', en: 'march' }],
  [4, { tr: 'nisan', en: 'april' }],
  [5, { tr: 'mayıs', en: 'may' }],
  [6, { tr: 'haziran', en: 'june' }],
  [7, { tr: 'temmuz', en: 'july' }],
  [8, { tr: 'ağustos', en: 'august' }],
  [9, { tr: 'eylül', en: 'september' }],
  [10, { tr: 'ekim', en: 'october' }],
  [11, { tr: 'kasım', en: 'november, nov' }],
  [12, { tr: 'aralık', en: 'december, dec' }],
]);

const WEEKEND_PHRASES = { tr: 'hafta son, haftasonu', en: 'weekend' };
export const WEEKENDS = createPhraseSet(WEEKEND_PHRASES);

/** Days since Monday. */
export const WEEKDAYS = createLexicon<number>([
  [0, { tr: 'pazartesi, hafta baş, haftabaşı', en: 'monday' }],
  [1, { tr: 'salı', en: 'tuesday' }],
  [2, { tr: 'çarşamba', en: 'wednesday' }],
  [3, { tr: 'perşembe', en: 'thursday' }],
  [4, { tr: 'cuma', en: 'friday' }],
  [5, { tr: 'cumartesi', en: 'saturday' }],
  [5, WEEKEND_PHRASES],
  [6, { tr: 'pazar', en: 'sunday' }],
]);

export const PERIOD_UNITS = createLexicon<PeriodUnit>([
  ['day', { tr: 'gün, günlük, iş gün', en: 'day, working day, business day' }],
  ['week', { tr: 'hafta, haftaki, haftalık', en: 'week' }],
  ['month', { tr: 'ay, ayki, aylık', en: 'month' }],
  ['year', { tr: 'yıl, yılki, yıllık, sene, seneki, senelik', en: 'year' }],
]);
export const QUARTERS = createPhraseSet({ tr: 'çeyrek', en: 'quarter' });
export const HOUR_UNITS = createPhraseSet({ tr: 'saat', en: 'hour, an hour' });
export const ARTICLES = createLexicon<number>([
  [1, { tr: 'bi!', en: 'a!' }],
  [2, { en: 'a couple of, couple of' }],
]);

export const DATE_JOINERS = createPhraseSet({ tr: 'ayının!', en: 'of, the' });
export const DAY_OF_MONTH_LABELS = createPhraseSet({ tr: 'ayın!, bu ayın!', en: 'the' });
export const RANGE_JOINERS = createPhraseSet({
  tr: 'ile!, ila!, ve!',
  en: 'to!, and, through, until',
});

export const PERIOD_OFFSETS = createLexicon<number>([
  [0, { tr: 'bu!, içinde bulunduğumuz', en: 'this, current' }],
  [-1, { tr: 'geçen!, geçtiğimiz, önceki, bir önceki, evvelki', en: 'last, previous, past' }],
]);

/** Days from today. */
export const PAST_DAYS = createLexicon<number>([
  [0, { tr: 'bugün*, bu gün*, bu sabah, sabahtan, gün sonu', en: 'today, this morning' }],
  [-1, { tr: 'dün, dünkü', en: 'yesterday' }],
  [
    -2,
    {
      tr: 'evvelsi gün*, evvelki gün*, önceki gün*, dünden önceki gün*',
      en: 'day before yesterday',
    },
  ],
]);

export const FUTURE_DAYS = createLexicon<number>([
  [
    0,
    {
      tr: 'bugün, bu gün, bu akşam, akşam, akşamüstü, öğlene, öğleden sonra, gün içinde, aynı gün',
      en: 'today, tonight, this evening, this afternoon, same day, end of the day, end of day',
    },
  ],
  [1, { tr: 'yarın, ertesi gün', en: 'tomorrow' }],
  [2, { tr: 'öbür gün, öbürgün, öbürsü gün, yarından sonra', en: 'day after tomorrow' }],
]);

export const WEEK_AHEAD = createPhraseSet({
  tr: 'haftaya!, gelecek hafta, önümüzdeki hafta, öbür hafta',
  en: 'next week, next week on',
});

/** Days after the last day of this month. */
export const MONTH_BOUNDARIES = createLexicon<number>([
  [0, { tr: 'ay son, aysonu', en: 'end of the month, end of month, month end' }],
  [1, { tr: 'ay baş, aybaşı', en: 'start of next month' }],
]);

/** The current period, where no other is named. */
export const CURRENT_PERIODS = createLexicon<PeriodUnit>([
  ['day', { tr: 'günlük, günün!', en: 'daily, the day' }],
  ['week', { tr: 'haftalık, haftanın!', en: 'weekly, the week' }],
  ['month', { tr: 'aylık, ayın!', en: 'monthly, the month' }],
  ['year', { tr: 'yıllık, senelik, yılın!, senenin!', en: 'yearly, annual, the year' }],
]);

/** The current period up to today. */
export const PERIOD_STARTS = createLexicon<PeriodUnit>([
  [
    'week',
    {
      tr: 'hafta başından, bu hafta başından, haftabaşından',
      en: 'week to date, start of the week, beginning of the week',
    },
  ],
  [
    'month',
    {
      tr: 'ay başından, bu ay başından, aybaşından',
      en: 'month to date, start of the month, beginning of the month',
    },
  ],
  [
    'year',
    {
      tr: 'yıl başından, bu yıl başından, yılbaşından, sene başından',
      en: 'year to date, start of the year, beginning of the year',
    },
  ],
]);

export const TRAILING_PERIOD_MARKERS = createPhraseSet({
  tr: 'son!, geçen!, geçtiğimiz',
  en: 'last, past, previous',
});
export const AGO_MARKERS = createPhraseSet({ tr: 'önce, önceki, evvel, evvelki', en: 'ago' });
export const SINCE_MARKERS = createPhraseSet({ tr: 'beri, bu yana, itibaren', en: 'since' });
export const DURATION_MARKERS = createPhraseSet({
  tr: 'sonra, içinde, içerisinde',
  en: 'in!, within',
});

/** After a day, these show that it is when something happened and not a deadline. */
export const PAST_EVENT_MARKERS = createPhraseSet(AGO_MARKERS, SINCE_MARKERS, {
  tr: `getirdi*, getirmiş, geldi, gelmiş, bıraktı*, düşmüş, düştü, düşür*, bozul*, kırılmış,
    kırıldı, almış`,
});

export const CLOCK_LABELS = createPhraseSet({ tr: 'saat!', en: 'at!, by!' });

export const TIMES_OF_DAY = createPhraseSet({
  tr: `günü, sabah, öğle, öğlen, öğleden sonra, öğleden önce, akşam, akşamüstü, akşam üstü,
    mesai bitimi`,
  en: 'morning, noon, afternoon, evening, night, am!, pm!, oclock',
});

export const DEADLINE_WORDS = createPhraseSet({
  tr: `teslim, teslimat, teslim ed*, teslim et*, teslim al*, teslim tarih, termin, hazır*, kadar,
    yetiş*, biter, bitecek, bitir*, bitsin, bitmesi, bitmiş ol*, alacak, alıcak, alır, alsın,
    almaya, gelip, gelecek, gelir!, gelsin, uğra*, verece*, veric*, veririz, veririm, verelim,
    verilecek, söz, söz ver*, lazım*, istiyo*, halled*, en geç, çıkar!, sürer!`,
  en: `due, due on, due date, ready, ready on, by!, deadline, deliver*, deliver on, pick up,
    pick up on, pickup, pick it up, picking it up, collect*, promise*, done, finish*, until,
    before, need* it, need* it back, want* it, want* it back`,
});

export const DUE_DATE_CONTEXT = createPhraseSet(DEADLINE_WORDS, DURATION_MARKERS, TIMES_OF_DAY, {
  tr: `bu!, önümüzdeki, olacak, olur, olsun, olmalı, olması, dedim, dedik, inşallah, tarih, için,
    gibi, değil, pardon`,
  en: 'this, next, coming, the, for, will!, be!, should, must, to be, it!',
});
