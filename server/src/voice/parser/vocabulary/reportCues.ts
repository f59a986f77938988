import { createPhraseSet } from '../text/lexicon.js';
import { FUNCTION_WORDS } from './grammar.js';

/** Phrases that tell which figure is asked for. Each key is a signal of the classification rules. */
export const REPORT_CUES = {
  question: createPhraseSet({
    tr: `ne!, nedir, neydi, neymiş, neler*, neyi, neyimiz, nekadar, kaç, kaçtı, kaçmış, kaçtır,
      hangi*, kim, kimler*, nasıl*, mı!, mu!, mıydı, muydu, mıymış, nereye, nerelere, mıyız,
      mıdır, göster!, gösterir, göstersene, söyle!, söyler, söylesene, listele*, rapor*, özet*,
      döküm, sorgula*, öğren*, görmek, göreyim, görelim, hesapla*, bi bak!, bir bak!, bi baksana,
      bakar mısın, kontrol et!`,
    en: `what, how, which, who!, whos, show, tell, list, report, summary, check!, give me, do we,
      do i, did we, did i, are we, is there, are there, have we, any, anything, does!`,
  }),
  future: createPhraseSet({ tr: 'yarın, haftaya!, seneye!', en: 'tomorrow, next' }),
  which: createPhraseSet({ tr: 'hangi*, neler*', en: 'which, what' }),
  price: createPhraseSet({ tr: 'fiyat, kaç para, kaç lira, kaça!, ücret', en: 'price, cost' }),
  timeUnit: createPhraseSet({
    tr: 'gün!, saat!, dakika!, hafta!, ay!, kilometre, zaman, süre',
    en: 'day, hour, minute, time, mile',
  }),

  turnover: createPhraseSet({
    tr: `ciro*, jiro, siftah yap*, hasılat*, ne kadar iş yap*, kaç para iş yap*, liralık iş yap*,
      paralık iş yap*, kadarlık iş yap*, ne iş yaptık, işler nasıl*, toplam satış, satış toplam,
      satış rakam, satış tutar, kaç para yaptı*, ne kadar yaptı*, ne yaptık, ne yapmışız,
      dükkan ne yap*, kaç lira yaptı*`,
    en: `turnover, turn over, revenue, takings, total sales, sales total, sales figure,
      did we make, did i make, did we take, did i take, have we made, have we taken, business`,
  }),
  sales: createPhraseSet({ tr: 'satış, satan*, gelir', en: 'sales!, income, sells' }),
  gross: createPhraseSet({ tr: 'brüt, bürüt, brut kar', en: 'gross' }),
  net: createPhraseSet({ any: 'net!', tr: 'nette, netimiz' }),
  profit: createPhraseSet({
    tr: `kâr, kârlılık, kârlı mıyız, kazanç, kazandı*, kazanmış*, zarar, cebe kal*, cep ne kal*,
      cep ne kadar kal*, elimize ne kal*, elime ne kal*, elimizde ne kaldı, düştükten sonra,
      düşünce, çıkınca, bize ne kal*, bana ne kal*`,
    en: 'profit*, earn*, bottom line, loss',
  }),
  spending: createPhraseSet({
    tr: 'gider, masraf, harca*, para nereye, para nerelere, para git*',
    en: 'expense, spend*, spent, costs!, outgoings, expenditure',
  }),

  bestSeller: createPhraseSet({
    tr: `çok satan*, çok satılan*, iyi satan*, çok giden*, iyi giden*, popüler, en çok ne git*,
      en çok ne gid*, en çok neler git*`,
    en: 'best sell*, bestsell*, top sell*, top item, top product, popular, most sold',
  }),
  superlative: createPhraseSet({ tr: 'en çok, daha çok, en fazla, en iyi', en: 'most, best, top' }),
  goods: createPhraseSet({ tr: 'ürün, mal, malzeme, parça', en: 'item, product, part, goods' }),

  cashBox: createPhraseSet({
    tr: `kasa, çekmecede, ne kadar para var, kaç para var, kaç paramız, ne kadar nakit,
      nakit durum, nakit mevcut, nakit ne kadar, nakit bakiye`,
    en: `till, register, drawer, cashbox, cash box, cash balance, much cash, cash on hand,
      cash in hand, cash position, money do we have`,
  }),
  balance: createPhraseSet({ tr: 'bakiye, hesap, cari, ekstre', en: 'balance, account, tab' }),
  debt: createPhraseSet({
    tr: `borç, borçlu*, alacak, veresiye, verecek, ödeyecek, ödemesi gerek*, piyasa, dışarıda,
      dışarda, takıntı, takmış, taktı, tahsil edilecek, tahsil edilme*, ödenmemiş, ödemeyen*,
      müşterilerde!, millette!, açık hesap`,
    en: `owe*, owing, debt*, receivable, outstanding balance, total outstanding, is outstanding,
      unpaid, customer credit, to collect`,
  }),
  /** What the shop owes is not recorded. */
  ownDebt: createPhraseSet({
    tr: 'borcum!, borcumuz!, borçlarım*, borçluyu*',
    en: 'i owe!, we owe!',
  }),

  stock: createPhraseSet({
    tr: 'stok, depo, rafta, envanter',
    en: 'stock, inventory, on the shelf',
  }),
  availability: createPhraseSet({
    tr: `var, varmış, mevcut, kaldı, kalmış, kalan, elimizde, elimde, elde!, bizde!, kaç tane,
      kaç adet, sayısı, adedi`,
    en: 'have, got, left, available, remain*, on hand, how many',
  }),
  remainder: createPhraseSet({
    tr: 'kaldı, kalmış, elimizde, elimde, elde!, bizde!, kaç tane, kaç adet',
    en: 'left, do we have, have we got',
  }),
  shortage: createPhraseSet({
    tr: `azal*, az kal*, az olan*, biten*, bitmek, bitmek üzere, bitmiş*, bitiyor, bitti,
      bitecek*, bitmeye, tüken*, kritik, eksik*, eksil*, düşük, düşen*, stok az!, minimum, asgari,
      kalmayan*, kalmadı, kalmamış, suyunu çek*`,
    en: `low, running out, run out, out of stock, out of, short, minimum, almost out,
      almost finished, almost gone, nearly finished, nearly out, sold out`,
  }),

  reorder: createPhraseSet({
    tr: `sipariş verme*, sipariş verilecek*, sipariş verelim, sipariş etme*, sipariş ed*,
      sipariş geçme*, sipariş liste, almam* lazım, almam* gerek*, alınacak*`,
    en: 'reorder*, restock*, to order, should i order, should we order',
  }),

  jobs: createPhraseSet({
    tr: `iş, işemri, emir, cihaz, tamir, servis, onarım, açık sipariş, bekleyen sipariş,
      sipariş bekl*, kayıt, tezgahta, atölyede, arıza, bekleyenler*`,
    en: 'order, job, repair, ticket, device, work, bench',
  }),
  pending: createPhraseSet({
    tr: `açık, bekleyen*, bekliyor, beklemede, devam ed*, bitmemiş, bitmeyen, bitmedi,
      tamamlanma*, kapanmamış, kapanmayan, teslim edilme*, teslim etmedi*, yapılacak iş,
      teslim edilecek iş, teslim edilecek cihaz, teslim edilecek kaç, tamirde!, tamirdeki,
      serviste!, servisteki, sırada, sıradaki, eldeki, elimizdeki`,
    en: `open!, pending, waiting, outstanding, unfinished, ongoing, active, in progress,
      undelivered, in for repair`,
  }),
};

export const WORDS_AROUND_STOCK_ITEM = createPhraseSet(
  FUNCTION_WORDS,
  REPORT_CUES.question,
  REPORT_CUES.stock,
  REPORT_CUES.availability,
  REPORT_CUES.shortage,
  {
    tr: `durum, miktar, seviye, kontrol, hiç, dükkanda, bakar, bakabilir, kaç metre, kaç kutu,
      kaç paket, kaç kilo, kaç tüp, yok`,
    en: 'many, much, level, count, quantity, unit, piece, at the moment',
  },
);
