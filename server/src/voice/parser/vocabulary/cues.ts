import { createPhraseSet } from '../text/lexicon.js';

/** Phrases that point to an intent. Each key is a signal of the classification rules. */
export const CUES = {
  /** The assistant never deletes, and takes a withdrawn command for none. */
  refusal: createPhraseSet({
    tr: `sil!, silin!, siler, silelim, silsene, silinsin, silebilir, silmek, kaldır!, iptal,
      sıfırla!, hatırlat*, vazgeç*, boşver, boş ver, geri al!, yazma!, kaydetme!, satma!, satmadı*`,
    en: `delete, erase, cancel, undo, void, remind*, never mind, nevermind, forget it, dont add,
      dont record, dont sell, remove the, remove all, remove customer`,
  }),
  /** A fault that holds a word of `refusal`: in the trade, a part that is `iptal` is dead. */
  refusalInFault: createPhraseSet({
    tr: `ahize iptal, anakart iptal, dokunmatik iptal, ekran iptal, face id iptal, hoparlör iptal,
      kamera iptal, mikrofon iptal, şebeke iptal, sil tuş, iptal tuş`,
    en: 'delete key, delete button, cancel button',
  }),
  /** Work that has a screen but no intent. */
  otherAction: createPhraseSet({
    tr: `ara!, arar mısın, arasana, mesaj, sms, whatsapp, mail, haber ver*, güncelle!, değiştir!,
      düzelt!, düzenle!, yazdır!, fatura kes*, yedekle*, yedek al*, ayarlar, çıkış yap!, oturum,
      stoğa!, stoka!, zam yap*, iade al*, kapat!, bul!, dışa aktar*, uygulama`,
    en: `call!, text!, message, email, update, edit, rename, change the, print!, invoice, backup,
      settings, sign out, log out, close, find, export, mark as, as done, as ready, as delivered`,
  }),
  /** Requests for a general assistant whose words resemble the trade's: `kar` is also snow. */
  otherTopic: createPhraseSet({
    tr: `hava nasıl, hava kaç, hava durum, kar yağ*, kar bekle*, fırtına, sıcaklık, alarm, şarkı,
      çal!, müzik, albüm, dizi, sinema, restoran, fragman, seans, rezervasyon, maç!, maçı!, dolar,
      euro, borsa, trafik, bilet, tarif, puan, tv program, televizyon program, saat kaç`,
    en: `weather, alarm, timer, song, music, playlist, movie, recipe, traffic, flight, dollar,
      euro, stock market, stock price, joke, news`,
  }),
  /** A report on work that is already open. */
  finished: createPhraseSet({
    tr: `teslim ettim, teslim ettik, teslim edildi, teslim et!, teslim aldı!, tamamlandı,
      tamir bitti, tamir edildi, hazır mı, ne durumda`,
    en: 'picked up, delivered, is ready, is done, is finished, is fixed',
  }),
  record: createPhraseSet({
    tr: `aç!, açalım, açar, açsana, açın!, açıver, açabilir, açılsın, açmak, açıyorum, açıyoruz,
      oluştur*, ekle*, kaydet*, kayded*, kayıt, yaz!, yazalım, yazar!, yazsana, yazın!, yazıver,
      yazabilir, yazdım, yazılsın, gir!, girelim, girer, girsene, giriver, işle!, düş!, geç!`,
    en: `add, create, record, log, enter, register, save, book, start a, start new, open a,
      open an, open up, open new, write, write down, note down, put down, new!`,
  }),
  workOrder: createPhraseSet({
    tr: `iş emir, işemri, iş emri*, iş kayıt, servis kayıt, tamir kayıt, arıza kayıt,
      onarım kayıt, cihaz kayıt, servis fiş, tamir fiş, iş fiş, servis form, cihaz kabul,
      cihaz giriş, servis giriş, tamir giriş, yeni iş!, yeni servis, yeni tamir, yeni arıza,
      yeni cihaz, iş aç*, servis aç*, fiş aç*, servise al*, tamire al*`,
    en: `work order, workorder, repair order, service order, job card, ticket, new repair,
      new job, new order, a repair, a job, repair job, intake, book* in!, check* in!`,
  }),
  repair: createPhraseSet({
    tr: 'tamir, tamirat, tamirlik, onarım, servis',
    en: 'repair*, fix*, service, job',
  }),
  /** Work named as what a payment is for. */
  billedJob: createPhraseSet({
    tr: 'değişim*, bakım, tamir, format*, ücret, parası, için!',
    en: 'replacement, repair, fee',
  }),
  intake: createPhraseSet({
    tr: `getirdi*, getirmiş*, bıraktı*, bırakmış*, bırakıldı, teslim aldım, teslim aldık,
      teslim alındı, tamire gel*, servise gel*`,
    en: `brought, brought in, bring* in, drop* off, came in with, left his, left her, left a,
      handed in, took in, take in`,
  }),
  customer: createPhraseSet({
    tr: 'müşteri, cari, rehber, kişi!',
    en: 'customer, client, contact',
  }),
  addCustomer: createPhraseSet({
    tr: `yeni müşteri, yeni bir müşteri, yeni bi müşteri, müşteri ekle*, müşteri kaydet*,
      müşteri kayded*, müşteri kayıt, müşteri oluştur*, müşteri aç*, müşteri gir*, müşteri olarak,
      müşteri kartı, müşteri liste ekle*, müşteri tanımla*, müşterilere!, rehbere!, yeni cari,
      cari aç*, cari kart, cari ekle*, cari hesap aç*, yeni kişi, kişi ekle*`,
    en: `new customer, new client, new contact, add customer, add client, add contact,
      add a customer, add a client, create customer, create a customer, register customer,
      save customer, as a customer, as a client, as customer, customer record, to customers,
      to the customer list`,
  }),
  sell: createPhraseSet({
    tr: `sat!, sattı*, satmış*, satıldı*, satılan*, satılmış*, satılıyo*, satılacak, satılsın,
      satalım, satar, satsana, satıver*, satıyo*, satış!, satışı!, okuttum`,
    en: 'sell!, sold, selling, sale!, ring up, rang up, ring it up',
  }),
  customerBuys: createPhraseSet({
    tr: 'aldı!, aldılar, almış, alıyor, götürdü',
    en: 'bought, buys, buying, purchased, took, takes',
  }),
  handOver: createPhraseSet({
    tr: 'verdim, verdik, verildi, ver!, gitti, çıktı, çık!',
    en: 'gave, give',
  }),
};
