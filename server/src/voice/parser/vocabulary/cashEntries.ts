import { createPhraseSet } from '../text/lexicon.js';
import { CUES } from './cues.js';
import { CORRECTIONS, FUNCTION_WORDS } from './grammar.js';

/** Phrases that tell which way money moved. Each key is a signal of the classification rules. */
export const CASH_CUES = {
  income: createPhraseSet({
    tr: `gelir, tahsil*, para giriş, kasa giriş, nakit giriş, giriş!, lira* giriş, girdi!,
      ödeme al*, ödeme gel*, satışından!, satıştan!`,
    en: `income, collect!, collected, collection, receive*, cash in!, money in!, payment from,
      got paid, paid me, paid us, earned`,
  }),
  expense: createPhraseSet({
    tr: 'gider, masraf, harca*, çıkış, para çık*, iade et*, iade yap*, geri ver*, geri öde*',
    en: `expense, spent, spend, cash out, money out, paid out, pay out, payout, outgoing, withdr*,
      refund*`,
  }),
  intoCashBox: createPhraseSet({
    tr: 'kasaya!, çekmeceye!',
    en: `into the till, to the till, into the cash, to the cash, into the register,
      to the register, into the drawer, deposited`,
  }),
  outOfCashBox: createPhraseSet({
    tr: 'kasadan!, çekmeceden!',
    en: `from the till, out of the, from the cash, from the register, from the drawer, took out,
      take out`,
  }),
  shopPays: createPhraseSet({
    tr: `ödedim, ödedik, ödendi, ödeme yapıldı, yatırıldı, öde!, ödüyorum, ödeme yaptım,
      ödeme yaptık, verdim, verdik, verildi, gönderdim, gönderdik, yolladım, yolladık, yatırdım,
      yatırdık, attım, attık, gitti, çıktı, çıktım, çık!, tuttu, bayıldım, bayıldık, satın aldım,
      satın aldık, havale yaptım, havale ettim, eft yaptım`,
    en: 'i paid, we paid, i bought, we bought, i gave, we gave, i sent, we sent, cost',
  }),
  someonePays: createPhraseSet({
    tr: `ödedi, ödediler, ödemiş, ödeme yaptı, verdi, vermiş, gönderdi, göndermiş, yolladı,
      yollamış, yatırdı, yatırmış, attı, atmış, kapattı, çektirdi, havale yaptı, havale yapmış,
      havale etti, eft yaptı, eft yapmış`,
    en: 'paid, pay, gave, sent, settled, transferred, wired',
  }),
  shopTakes: createPhraseSet({
    tr: 'aldım, aldık, alındı, çektim, çektik, çekildi, topladım',
    en: 'got, took, bought, purchased',
  }),
  moneyArrives: createPhraseSet({
    tr: `geldi, gelmiş, gelen, yattı, yatmış, koydum, koyduk, koy!, kondu, konuldu, bıraktı,
      getirdi, kazandım, kazandık`,
    en: 'came in, put, added',
  }),
  purchasePrice: createPhraseSet({
    tr: 'liraya!, liralık, tlye, tllik',
    en: 'bought, purchased, worth',
  }),
  payment: createPhraseSet({ tr: 'ödeme', en: 'payment' }),
  deposit: createPhraseSet({
    tr: 'kapora, kaparo, kapara, peşinat, ön ödeme',
    en: 'deposit, down payment, upfront',
  }),
  incomeTopic: createPhraseSet({
    tr: `hurda, hurdacı, bahşiş, işçilik, tamir, servis ücret, servis para, montaj, sermaye,
      siftah`,
    en: 'scrap, tip, labor, labour, repair, service fee, float',
  }),
  expenseTopic: createPhraseSet({
    tr: `kira, fatura, elektrik, su, doğalgaz, doğal gaz, internet, aidat, maaş, haftalık,
      yevmiye, avans, harçlık, prim, sigorta, sgk, ssk, bağkur, bağ kur, vergi, kdv, stopaj,
      muhasebe, muhasebeci, mali müşavir, noter, ceza, harç, komisyon, kredi taksit, yemek,
      kahvaltı, çay, çaycı, kahve, simit, döner, pide, lahmacun, market, alışveriş, mutfak,
      damacana, sucu, benzin, mazot, yakıt, akaryakıt, otopark, taksi, yol, dolmuş, kargo,
      kargocu, kurye, nakliye, temizlik, temizlikçi, kırtasiye, poşet, reklam, tabela, kartvizit,
      toptancı, tedarikçi, parçacı, malzeme, parça, mal!, hırdavat, nalbur, lehim, havya,
      tornavida, çırak, kalfa, eleman, personel, ev sahibi, dükkan sahibi, mal sahibi, belediye,
      tadilat, boya, bankaya!`,
    en: `rent, bill, electricity, electric, water, internet, utilities, salary, wage, advance,
      insurance, tax, vat, accountant, fine, commission, lunch, breakfast, dinner, food, tea,
      coffee, groceries, fuel, petrol, diesel, parking, taxi, shipping, postage, courier, cargo,
      cleaning, cleaner, stationery, advertising, supplier, wholesaler, supplies, parts, tool,
      apprentice, staff, landlord`,
  }),
};

/** The words that say that money moved, as opposed to what for. */
export const CASH_ENTRY_WORDS = createPhraseSet(
  CASH_CUES.shopPays,
  CASH_CUES.someonePays,
  CASH_CUES.shopTakes,
  CASH_CUES.moneyArrives,
  CUES.record,
  {
    tr: `gelir, gider, masraf, tahsil*, harca*, giriş, çıkış, girdi!, kasa, çekmece, para giriş,
      para çıkış, para al*, para çek*, para gel*, para gir*, para çık*, para ver*`,
    en: `income, expense, collect*, receive*, earned, spent, spend, outgoing, withdr*, till,
      cash box, cashbox, cash register, cash drawer, drawer, cash entry, entry, cash in!, cash out`,
  },
);

export const WORDS_AROUND_NOTE = createPhraseSet(FUNCTION_WORDS, CORRECTIONS, CASH_CUES.payment, {
  tr: 'müşteriden!, parayı!, akşam!, tutar, tutarında, açıklama, not!, notu!, karşılığı, hareket',
  en: 'money, amount, note, out, take, worth, via, using, through, made, down',
});

/** A collection always lowers the customer's debt, so saying so is no note. */
export const WORDS_AROUND_COLLECTION_NOTE = createPhraseSet(WORDS_AROUND_NOTE, CUES.customer, {
  tr: `borç, hesap, bakiye, veresiye, alacak, karşılık, mahsuben, istinaden, kalan, eski, kısmı,
    tamamı, hepsi, gelip, uğradı`,
  en: 'debt, account, balance, tab, toward, off, back, against, what, owe*',
});
