import type { DeviceType } from '@tezgah/domain';
import { createLexicon, createPhraseSet } from '../text/lexicon.js';

export const DEVICE_WORDS = createLexicon<DeviceType>([
  [
    'phone',
    {
      tr: 'telefon, cep telefon, akıllı telefon, tuşlu telefon, telfon',
      en: 'phone, smartphone, cellphone, cell phone, mobile phone, mobile',
    },
  ],
  ['tablet', { any: 'tablet', tr: 'tablet bilgisayar' }],
  [
    'laptop',
    {
      any: 'laptop, notebook, netbook',
      tr: `leptop, labtop, lap top, notbuk, dizüstü, diz üstü, dizüstü bilgisayar,
        diz üstü bilgisayar, laptop bilgisayar, bilgisayar`,
      en: 'computer, laptop computer',
    },
  ],
  [
    'desktop',
    {
      any: 'pc, desktop',
      tr: `masaüstü, masa üstü, masaüstü bilgisayar, masa üstü bilgisayar, bilgisayar! kasa,
        oyun bilgisayar`,
      en: 'desktop computer, desktop pc, gaming pc',
    },
  ],
  [
    'tv',
    {
      any: 'tv, led tv, smart tv, lcd tv, oled tv',
      tr: 'televizyon, tivi, teve, tvsi, plazma',
      en: 'television, telly',
    },
  ],
  ['watch', { any: 'smartwatch', tr: 'akıllı saat, kol saat', en: 'smart watch' }],
  ['console', { tr: 'konsol, oyun konsol', en: 'console, game console' }],
  ['printer', { any: 'printer', tr: 'lazer yazıcı, fotokopi makin*' }],
  [
    'camera',
    { tr: 'fotoğraf makin*, güvenlik kamera, video kamera, aksiyon kamera', en: 'dslr, camcorder' },
  ],
  ['washing_machine', { tr: 'çamaşır makin*, çamaşırmakin*', en: 'washing machine, washer' }],
  ['dishwasher', { tr: 'bulaşık makin*, bulaşıkmakin*', en: 'dishwasher, dish washer' }],
  [
    'refrigerator',
    {
      tr: 'buzdolap, buz dolap, derin dondurucu, difriz',
      en: 'refrigerator, fridge, fridge freezer',
    },
  ],
  ['oven', { tr: 'fırın, ankastre ocak, set üstü ocak', en: 'oven, stove, cooker, hob' }],
  [
    'air_conditioner',
    { tr: 'klima', en: 'air conditioner, air conditioning, aircon, ac!, ac unit' },
  ],
  ['boiler', { tr: 'kombi, şofben, termosifon', en: 'boiler, combi, combi boiler, water heater' }],
  [
    'small_appliance',
    {
      any: 'blender, airfryer, air fryer, kettle',
      tr: `süpürge, elektrikli süpürge, elektrik süpürge, robot süpürge, ütü, mikser, blendır,
        ketıl, su ısıtıcı, fritöz, mikrodalga, mikrodalga fırın, kahve makin*, çay makin*,
        tost makin*, tıraş makin*, dikiş makin*, fön makin*, saç kurutma, saç kurutma makin*,
        mutfak robot, vantilatör`,
      en: `vacuum, vacuum cleaner, robot vacuum, iron, mixer, toaster, microwave, microwave oven,
        coffee machine, coffee maker, hair dryer`,
    },
  ],
  [
    'other',
    {
      any: 'drone, scooter',
      tr: 'kurutma makin*, davlumbaz, aspiratör, projeksiyon, uydu alıcı, su sebil',
      en: 'dryer, tumble dryer, projector',
    },
  ],
]);

/** The device when no other is named, and otherwise a part of it or of its fault. */
export const AMBIGUOUS_DEVICE_WORDS = createLexicon<DeviceType>([
  ['headphones', { tr: 'kulaklık', en: 'headphones, earphones, earbuds, headset' }],
  ['watch', { tr: 'saati, saatin!', en: 'watch' }],
  ['camera', { tr: 'kamera', en: 'camera' }],
  ['printer', { tr: 'yazıcı' }],
  ['washing_machine', { tr: 'çamaşır' }],
  ['dishwasher', { tr: 'bulaşık' }],
  ['refrigerator', { tr: 'dolap, dondurucu', en: 'freezer' }],
  ['oven', { tr: 'ocak' }],
  ['other', { any: 'monitör, modem', en: 'router' }],
]);

export const DEVICE_PARTS = createPhraseSet({
  any: `lcd, led, panel, fan, motor, ram, ssd, hdd, disk, usb, hdmi, wifi, wi fi, bluetooth,
    face id, lens, port, bios, windows`,
  tr: `ekran, cam, dokunmatik, batarya, pil, şarj, soket, giriş, hoparlör, ahize, mikrofon,
    kamera, flaş, tuş, düğme, buton, klavye, menteşe, kapak, kapı, çerçeve, anakart, ana kart,
    ekran kart, entegre, işlemci, harddisk, sensör, yazılım, şebeke, sinyal, ses, görüntü, ışık,
    lamba, titreşim, pompa, kazan, tambur, rulman, kayış, conta, lastik, körük, filtre, hortum,
    rezistans, termostat, kompresör, kondansatör, amortisör, ventil, vana, eşanjör, kömür, kilit,
    çekmece, raf, sepet, pervane, gaz, su, buz, program, kartuş, toner, kafa, kordon, arka, ön,
    internet, piksel, deterjan, basınç, petek, analog`,
  en: `screen, display, glass, touch, touchscreen, touchpad, trackpad, battery, charge, charging,
    socket, jack, speaker, microphone, mic, camera, flash, key, button, keyboard, hinge, lid,
    door, frame, motherboard, board, drive, sensor, software, network, signal, sound, audio,
    picture, image, backlight, light, power, pump, drum, bearing, belt, seal, gasket, filter,
    hose, element, thermostat, compressor, capacitor, valve, lock, gas, water, ice, cartridge,
    toner, paper, strap`,
});

/** Any negative Turkish verb also counts as a fault, so none is listed. */
export const FAULT_WORDS = createPhraseSet({
  tr: `arıza*, bozuk*, bozul*, kırık*, kırılmış*, kırıldı*, kırılma, kırmış, çatla*, çizik*,
    çizgi*, çizil*, patla*, şişmiş, şişti, şişik, şişme, yanık!, yanmış, yandı, yanıp, kopuk,
    kopmuş, koptu, düşmüş, düştü, düşür*, ıslan*, dökül*, ezil*, yamul*, gevşe*, tıkan*, tıkalı,
    sıkış*, takıl*, donuyo*, donma*, dondu, donmuş, kasıyo*, kasma*, yavaş*, ısınıyo*, ısınma*,
    kapanıyo*, kapanıp, kapanmış, kendi kendine, kapandı, kapanma*, akıt*, sızdır*, kaçır*, kaçak,
    kaçmış, damlat*, titri*, titre*, sallan*, gürültü*, cızırtı*, koku*, karlan*, buzlan*, leke*,
    bulanık, karanlık, karar!, kararıyo*, karardı, kararmış, sorun*, problem*, şikayet*, sıkıntı*,
    hata, hasar*, temas, temassızlık, darbe, oksit*, virüs*, öldü, ölmüş, ölü!, kilitlen*,
    unutmuş, unutul*, değişim*, değişecek, değişcek, değişmesi, değiştiril*, yenilenecek, bozmuş,
    kesiliyo*, ötüyo*, zıplıyo*, kirli, duman, kıvılcım, paslan*, erimiş, çökmüş, çöktü, silinmiş,
    format*, bakım, bakılacak, temizlen*, yüklenecek, kurulacak, kurtar*, basılacak, dolum*,
    ses yap*, ses geliyo*, ses çıkar*, buz yap*, kar yapıyo*, üflüyo*, buz tut*, çabuk bit*,
    hızlı bit*, hemen bit*, gidip geliyo*, sigorta at*, reset at*, yeniden başl*, logo*,
    mavi ekran, siyah ekran, su al*, ses yok, görüntü yok, şebeke yok, sinyal yok, tık yok,
    ışık yok, güç yok, su yok, görüntü git*, ekran git*, kısa devre, yırtıl*, yırtık, delik,
    delin*`,
  en: `broke*, crack*, smash*, shatter*, damage*, dead, died, dies, fault*, defect*, problem,
    issue, error, fail*, wont, doesnt, isnt, cant, cannot, not!, stopped, keeps, stuck, frozen,
    freezes, freezing, slow, overheat*, leak*, noise, noisy, loud, swollen, bent, loose, burnt,
    burned, blown, jammed, jams, jamming, paper jam, grinding, rattl*, buzz*, smell*, smok*,
    drip*, unresponsive, weak, flicker*, blurry, blank, lines, drain*, dropped it, dropped in,
    fell, spill*, wet, virus, crash*, restart*, reboot*, shut*, boot loop, replac*, blue screen,
    black screen, no sound, no picture, no power, no signal, no display, no image, no service,
    no hot water, needs a new, needs new, needs cleaning`,
});
