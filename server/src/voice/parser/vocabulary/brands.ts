import { createLexicon, createPhraseSet, type Lexicon } from '../text/lexicon.js';

/** Each name matches itself and its aliases: how it is pronounced, and how a recogniser spells that. */
type AliasesByName = Record<string, string>;

const PLAIN_BRANDS = `Arçelik, Beko, Vestel, Profilo, Altus, Regal, Seg, Arzum, Fakir, Sinbo,
  Arnica, Baymak, Nokia, Motorola, Meizu, Alcatel, Vivo, Omix, Asus, Sharp, Panasonic, Toshiba,
  Hitachi, Miele, Indesit, Ariston, Candy, Hoover, Franke, Silverline, Simfer, Kumtel, Luxell,
  Tefal, Rowenta, Braun, Moulinex, Kenwood, Midea, Gree, Airfel, Fujitsu, Buderus, Protherm,
  Ferroli, Alarko, Epson, Brother, Kyocera, Lexmark, Nikon, Fujifilm, Anker, Bose, Logitech,
  Garmin, Amazfit, Roborock, Dreame, Axen, Onvo, Awox, Dijitsu, Telefunken, Finlux, Haier,
  Nintendo, Microsoft, Exper, Hometech, Şenocak, HTC, ZTE, AEG, DJI, GoPro`;

const BRAND_ALIASES: AliasesByName = {
  Apple: 'epıl, eppıl, epil, aple',
  Samsung: 'samsun, samsunk, samsang, semsung',
  Xiaomi:
    'şaomi, şiaomi, şayomi, şiyomi, şiomi, şavmi, şaumi, siyomi, ziyomi, ksiaomi, xiomi, xaomi, şömi',
  Huawei:
    'huavei, huavey, huawey, huvai, huvayi, huvavey, huvavei, havai, havayi, huvey, hawei, vavey',
  Oppo: 'opo',
  Realme: 'rilmi, realmi, riyılmi, real me, relmi',
  Honor: 'honır',
  OnePlus: 'one plus, van plas, vanplas',
  Tecno: 'tekno',
  Infinix: 'infiniks',
  'General Mobile': 'general mobil, ceneral mobil, cenerıl mobayl, general mobayl',
  Casper: 'kasper, kespır, kaspır',
  Reeder: 'ridır',
  Google: 'gugıl',
  Lenovo: 'lenova, lenowo',
  HP: 'eyç pi, eyçpi, haş pe, haşpe, he pe, hpsi',
  Dell: 'del!',
  Acer: 'eysır, eyser, aser',
  MSI: 'em es ay, emesay',
  Monster: 'monstır',
  LG: 'elci, el ci, elji, el ji, lgsi',
  Sony: 'soni',
  Philips: 'filips, philps, phillips',
  TCL: 'ti si el, te ce le',
  Hisense: 'haysens',
  Sunny: 'sanni',
  Grundig: 'grundik',
  Bosch: 'bosh, boşh, boş!',
  Siemens: 'simens, zimens, siemes',
  Electrolux: 'elektrolüks, elektrolux',
  Whirlpool: 'virpul, vörlpul, virlpul',
  Hotpoint: 'hotpoynt, hot point',
  Dyson: 'daysın, dayson',
  Kärcher: 'karşer, kerher',
  DeLonghi: 'delongi, de longhi',
  Daikin: 'daykin',
  Mitsubishi: 'mitsubişi',
  Demirdöküm: 'demir döküm',
  Vaillant: 'vaylant, vayland, vailant',
  Viessmann: 'visman, viesman',
  ECA: 'e ce a',
  Canon: 'kanon',
  JBL: 'ce be le, cey bi el',
};

/** A product line names its brand: an iPhone is an Apple. */
const LINES_BY_BRAND: Record<string, AliasesByName> = {
  Apple: {
    iPhone: 'iphone*, ayfon*, ifon, ayphone, aypon, i phone, ay fon, iphon',
    iPad: 'ayped, aypet, aypad, i pad, ay ped',
    MacBook: 'mekbuk, makbuk, mekbok, macbok, mac book, mek buk',
    iMac: 'aymek',
    AirPods: 'airpod, erpods, eyrpods, erpod, eyırpods, air pods',
    'Apple Watch': 'epıl voç, epıl vaç, apple voç',
  },
  Samsung: { Galaxy: 'galaksi, galaxi, geleksi' },
  Xiaomi: { Redmi: 'red mi, retmi, redmy', Poco: 'poko' },
  Huawei: { MateBook: 'meytbuk', MatePad: 'meytped' },
  Oppo: { Reno: '' },
  Google: { Pixel: '' },
  Lenovo: {
    ThinkPad: 'tinkped, tinkpad, think pad',
    IdeaPad: 'aydiyaped, ideaped, idea pad',
    Legion: 'lejyon',
  },
  HP: {
    Pavilion: 'pavilyon',
    Victus: 'viktus',
    EliteBook: '',
    ProBook: '',
    LaserJet: 'lazerjet',
    DeskJet: '',
  },
  Asus: { ZenBook: 'zenbuk', VivoBook: 'vivobuk', ZenFone: 'zenfon', ROG: '', TUF: '' },
  Dell: { Inspiron: '', Latitude: '', Vostro: '', XPS: '' },
  Acer: { Aspire: 'espayr', Nitro: '' },
  Monster: { Abra: '', Tulpar: '' },
  Casper: { Excalibur: 'ekskalibur', Nirvana: '' },
  Sony: {
    PlayStation: 'pleysteyşın, playsteyşın, pleyşteyşın, play station, pley steyşın',
    PS5: 'ps 5, pe se beş',
    PS4: 'ps 4, pe se dört',
    Xperia: 'iksperya',
    Bravia: '',
  },
  Microsoft: { Xbox: 'iksboks, eksboks, x box', Surface: '' },
};

const MODEL_WORD_ALIASES: AliasesByName = {
  Pro: '',
  Max: 'maks, meks',
  'Pro Max': 'promax, promaks',
  Plus: 'plas',
  Ultra: '',
  Mini: '',
  Air: 'eyr, eyır, er!',
  Lite: 'layt',
  Note: 'nout',
  Tab: '',
  Mate: 'meyt',
  Nova: '',
  Mi: '',
  Fold: '',
  Flip: '',
  'Z Fold': 'zet fold',
  'Z Flip': 'zet flip',
  Edge: '',
  Prime: 'praym',
  Spark: '',
  Camon: '',
  Via: '',
  Yoga: '',
  Switch: 'sviç',
  Slim: '',
  Buds: '',
  'P Smart': 'pe smart',
  'Series X': '',
  'Series S': '',
  Series: '',
  FE: 'ef e, ef i',
  SE: 'es e, es i',
  XR: 'iks ar, iks er, iks re, x r',
  XS: 'iks es, x s',
  X: 'iks',
  C: 'ce!',
  S: 'es!',
  T: '',
};

const MODEL_LETTER_ALIASES: AliasesByName = {
  A: '',
  C: 'ce!',
  F: 'ef!',
  G: 'ge!',
  GM: 'ge me',
  J: 'je!, jey',
  M: 'em!, me!',
  P: 'pe!, pi!',
  S: 'es!, se!',
  T: 'te!, ti!',
  V: '',
  X: 'iks',
  Y: 'ye!',
};

function listSpellings(name: string, aliases: string): { any: string } {
  return { any: aliases ? `${name}, ${aliases}` : name };
}

function createNameLexicon(aliasesByName: AliasesByName): Lexicon<string> {
  return createLexicon(
    Object.entries(aliasesByName).map(([name, aliases]) => [name, listSpellings(name, aliases)]),
  );
}

export const BRANDS = createNameLexicon({
  ...Object.fromEntries(PLAIN_BRANDS.split(',').map((name) => [name.trim(), ''])),
  ...BRAND_ALIASES,
});

export const PRODUCT_LINES = createLexicon<{ brand: string; name: string }>(
  Object.entries(LINES_BY_BRAND).flatMap(([brand, lines]) =>
    Object.entries(lines).map(
      ([name, aliases]) => [{ brand, name }, listSpellings(name, aliases)] as const,
    ),
  ),
);

export const MODEL_WORDS = createLexicon<string>([
  ...Object.entries(MODEL_WORD_ALIASES).map(
    ([name, aliases]) => [name, listSpellings(name, aliases)] as const,
  ),
  ['Note', { tr: 'not' }],
  ['Watch', { tr: 'watch, voç' }],
]);
export const MODEL_LETTERS = createNameLexicon(MODEL_LETTER_ALIASES);

export const BRAND_LABELS = createPhraseSet({ tr: 'marka!, markalı' });

/** Beside one of these, `E18` is not a model. */
export const ERROR_CODE_LABELS = createPhraseSet({
  tr: 'hatası, kodu, arızası',
  en: 'error, code',
});
