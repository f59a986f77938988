import { createPhraseSet } from '../text/lexicon.js';

/** What repair shops sell. The list is evidence for a sale; an item need not be in it. */
export const PRODUCTS = createPhraseSet({
  any: `powerbank, power bank, usb, hdmi, ssd, hdd, ram, lcd, led, mouse, modem, toner, tripod,
    stand, aux, type c, lightning, magsafe, webcam, airpods, fan, motor, panel, lens`,
  tr: `kılıf, kap!, kapak, cam, koruyucu, jelatin, film!, kablo, şarj alet, şarj cihaz, şarj!,
    şarjı!, başlık, adaptör, kulaklık, hoparlör, batarya, pil, ekran, soket, bellek, flaş,
    hafıza kart, sd kart, sim kart, disk, harddisk, klavye, fare, maus, kumanda, tutucu, tutacak,
    aparat, askı, çanta, kordon, kayış, kalem, dönüştürücü, çevirici, çoklayıcı, priz, fiş!,
    uzatma, ampul, lamba, sigorta, anten, kartuş, mürekkep, macun, sprey, bant, yapıştırıcı, vida,
    filtre, hortum, conta, pompa, rezistans, termostat, rulman, kompresör, kondansatör, amortisör,
    ventil, vana, kömür, torba, fırça, çözücü, parlatıcı, temizleyici, anakart, mikrofon, kol!,
    kolu!, lastik, körük, gaz, yedek parça, aksesuar`,
  en: `case, cover, protector, glass, cable, cord, charger, adapter, adaptor, plug, headphones,
    earphones, earbuds, headset, speaker, battery, screen, display, port, memory card, sd card,
    sim card, drive, stick, disk, keyboard, mice, remote, remote control, controller, holder,
    mount, bag, sleeve, strap, stylus, hub, router, bulb, fuse, cartridge, ink, paste, spray,
    tape, filter, hose, seal, gasket, pump, belt, element, thermostat, bearing, compressor,
    capacitor, valve`,
});
