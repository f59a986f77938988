import { createPhraseSet } from '../text/lexicon.js';
import { CASH_CUES } from './cashEntries.js';
import { CUES } from './cues.js';
import { FILLERS, FUNCTION_WORDS } from './grammar.js';
import { NAME_LABELS } from './people.js';

export const WORK_ORDER_COMMANDS = createPhraseSet(CUES.workOrder, {
  tr: `kayıt aç*, kayıt oluştur*, kayıt gir*, kayıt al*, müşteri kabul, yeni kayıt, aç!, açalım,
    açsana, açar mısın, oluştur, kaydet`,
});

export const DEPOSIT_WORDS = createPhraseSet(CASH_CUES.deposit, { tr: 'avans, peşin' });

export const ESTIMATE_CONTEXT = createPhraseSet({
  tr: `tahmin*, fiyat, ücret, tutar, maliyet, masraf, teklif, bedel, yaklaşık, aşağı yukarı,
    ortalama, toplam, civar, gibi, falan, kadar, dedim, dedik, dendi, söyledim, söyledik, verdim,
    verdik, verildi, anlaştık, konuştuk, biçtim, çektim, olur, eder, tutacak, olarak, da!, de!`,
  en: `estimate*, quote*, price*, cost*, charge him, charge her, about, around, roughly,
    approximately, told, him, her, them, is!, of, at!, for, i!, we, an!, or so`,
});

export const ACCESSORIES = createPhraseSet({
  any: 'mouse, sim, joystick',
  tr: `şarj alet, şarj cihaz, şarj kablo, şarj adaptör, şarj kutu, şarj başlık, şarj istasyon,
    şarjıyla!, güç kablo, hdmi kablo, adaptör, kablo, kılıf, kutu, çanta, kumanda,
    uzaktan kumanda, sim kart, hafıza kart, sd kart, kalem, fare, maus, klavye, kulaklık, kol,
    oyun kol, ayak, askı aparat, aparat, kordon, fatura, garanti belge, hortum, başlık, lens,
    yedek batarya, ekran koruyucu, tepsi, stand`,
  en: `charger, charging cable, charging case, power cable, power cord, power supply,
    power adapter, hdmi cable, adapter, adaptor, cable, cord, case, cover, box, bag, sleeve,
    remote, remote control, sim card, memory card, sd card, stylus, pen, pencil, keyboard,
    headphones, earphones, controller, stand, strap, receipt, dock`,
});

export const ACCESSORY_MODIFIERS = createPhraseSet({
  any: '1, 2, 3',
  tr: `bir!, iki!, üç!, tane, adet, orijinal, orjinal, siyah, beyaz, mavi, kırmızı, şeffaf, deri,
    silikon, kendi!, taşıma`,
  en: 'a!, an!, the, its, his, her, their, one, two, three, original, black, white, leather',
});

export const ACCESSORY_JOINERS = createPhraseSet({
  tr: 've!, ile!, bir de, bi de, da!, de!',
  en: 'and, plus',
});

export const MARKERS_BEFORE_ACCESSORIES = createPhraseSet({
  tr: `yanında, yanında da, yanında bir de, beraberinde, üzerinde, üstünde, içinde, aksesuar,
    aksesuar olarak`,
  en: `with, came with, comes with, along with, together with, including, includes, plus, left,
    accessory, accessory are, also left`,
});

export const MARKERS_AFTER_ACCESSORIES = createPhraseSet({
  tr: `ile!, birlikte, beraber, dahil, yanında, üzerinde, üstünde, içinde, takılı, bizde,
    bizde kaldı, de bizde kaldı, da bizde kaldı, burada, var!, mevcut, bıraktı, bırakıldı, alındı,
    aldım, aldık, verdi, getirdi, geldi, teslim al*, da var, de var, da bırak*, de bırak*, da al*,
    de al*, da verdi, de verdi, da getirdi, de getirdi, da geldi, de geldi, da bizde, de bizde,
    da yanında, de yanında, da burada, de burada, da içinde, de içinde, da üstünde, de üstünde,
    da üzerinde, de üzerinde`,
  en: 'included, received, too, as well, left with',
});

const INTAKE_WORDS = createPhraseSet(CUES.intake, CUES.customer, NAME_LABELS, {
  tr: `adına!, adında!, adlı, isimli, marka, markalı, model, tamire!, tamir için, servise!, diyor,
    dedi, diyo, söyledi, söylüyor, kaydet*, kayded*, oluştur*, ekle!, yaz!, gir!, numarası, aradı,
    uğradı`,
  en: `brand, model, says, said, he, she, his, her, on his, on her, on the, on a, of his, of her,
    for repair, belongs to, from`,
});

/** Trimmed from the start of a fault. */
export const WORDS_BEFORE_FAULT = createPhraseSet(INTAKE_WORDS, FUNCTION_WORDS, CUES.record, {
  tr: `cihaz, makine, makina, arıza!, arızası!, şikayet, sorun!, sorunu!, derdi, geldi, gelmiş,
    aldım, aldık, alındı, tamir!, servis!, komşu!`,
  en: `open!, start, repair!, job, order, service, device, fault!, problem!, issue!, complaint,
    came in, left a`,
});

/** Trimmed from the end of a fault, which may well end in a function word: `çizgi var`, `turn on`. */
export const WORDS_AFTER_FAULT = createPhraseSet(INTAKE_WORDS, FILLERS, {
  tr: 'bir!, yeni!, olan, fiyat verdim, fiyat verdik',
});
