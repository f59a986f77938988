import { createLexicon, createPhraseSet } from '../text/lexicon.js';

/** After a value, these take it back: `beş yüz, pardon, altı yüz lira`. */
export const CORRECTIONS = createPhraseSet({
  isExact: true,
  tr: 'yok, değil, pardon, hayır, yanlış, daha doğrusu',
  en: 'no, sorry, i mean, make that, actually',
});

/**
 * Phrases with `true` are dropped before anything is read, since they can split a name or a number
 * or look like a question. Those with `false` contain one but have a meaning.
 */
export const INTERRUPTIONS = createLexicon<boolean>([
  [
    true,
    {
      isExact: true,
      tr: `şey, ee, eee, eeee, ıı, ııı, ıııı, hmm, hımm, yani, hani, işte, yahu, hadi, haydi,
        lütfen, acaba, valla, vallahi, neyse, dinle, tamam mı, olur mu, oldu mu, olmaz mı,
        anladın mı, biliyor musun, değil mi, di mi, ne bileyim, nasıl desem, ne olur, nolur,
        adı neydi, neydi adı, sana zahmet, bi zahmet, bir zahmet, rica etsem, bi dakika,
        bir saniye, bi saniye, eyvallah, sağ ol, sağol, teşekkürler, teşekkür ederim,
        kolay gelsin, hayırlı işler, selamün aleyküm, soyadı, soyismi, soyisim, soyad`,
      en: `um, umm, uh, uhh, erm, hmm, please, kindly, listen, you know, thanks, thank you,
        cheers, surname, last name`,
    },
  ],
  [false, { isExact: true, tr: 'bir şey, bi şey, hiçbir şey, her şey' }],
]);

/** Words that add nothing at either end of a free text. */
export const FILLERS = createPhraseSet({
  isExact: true,
  tr: `ya, be, ha, he, hah, hey, e, aa, dur, şöyle, tamam, tamamdır, peki, evet, bakalım, bakayım,
    bak, baksana, şimdi, hemen, demin, az önce, biraz önce, bu arada, unutmadan, abi, abicim,
    usta, ustam, hocam, kardeşim, kanka, canım, patron, asistan, tezgah, merhaba, selam, günaydın,
    falan, filan, ve, ile, de, da, ama, ayrıca, için, diye, olarak, ki, bi, bir de, bi de`,
  en: `er, okay, ok, so, well, hey, hi, hello, just, now, right now, alright, all right, yeah,
    yes, go ahead, and, but, also, then, too, as well, for, for me, with, the, a, an`,
});

/** Words that carry no field by themselves. */
export const FUNCTION_WORDS = createPhraseSet(FILLERS, {
  isExact: true,
  tr: `bu, şu, o, bunu, şunu, onu, bunun, onun, buna, şuna, ona, ben, benim, bana, biz, bizim,
    sen, kendi, bir, biri, birisi, mi, mu, miydi, muydu, misin, musun, misiniz, miyiz, miyim,
    gibi, kadar, göre, daha, yine, gene, hem, ise, ait, tane, tanesi, adet, bizde, bize, yeni,
    bugün, bugünkü, dün, dünkü, sabah, bu sabah, şu an, şu anda, su an, su anda, şuan, şu anki,
    hâlâ, artık, var, vardı, varmış, oldu, olsun, olan, olacak, olur, et, etti, ettim, ettik,
    edildi, edelim, eder, yap, yaptı, yaptım, yaptık, yapıldı, yapalım, yapar, yapsana, lazım,
    gerek, istiyorum, toplam, toplamda`,
  en: `i, im, ive, id, we, weve, you, he, she, it, they, me, us, him, her, them, my, our, his,
    its, their, this, that, these, those, there, here, some, of, to, from, in, into, on, at, by,
    as, about, is, are, was, were, be, been, has, have, had, got, do, does, did, can, could,
    would, will, let, lets, like, want, need, new, today, yesterday, this morning, currently,
    still, who, whose, which, total, in total, altogether`,
});

/** Frequent words of no other list. Knowing them keeps them out of names. */
export const GENERAL_WORDS = createPhraseSet({
  tr: `adam, kadın, çocuk, kız, oğlu!, oğlan, eşi, anne, baba, arkadaş, komşu, akraba, misafir,
    öğrenci, kişi, herkes, millet, kimse, bayan, genç!, yaşlı, eski, eskiden, büyük, küçük, iyi,
    kötü, güzel, acil, acele, çabuk, hızlı, çok, az!, biraz, hiç, hep, hepsi, her!, bütün, tüm,
    tam!, tamamen, komple, sadece, yalnız, bazen, bazı, sürekli, devamlı, ara sıra, arada, aniden,
    birden, galiba, herhalde, sanırım, belki, zaten, tekrar, yeniden, başka, diğer, aynı, ilk,
    ikinci, üçüncü, önce, sonra, üst, alt, iç, dış, yan, sağ, sol, orta, karşı, ev, dükkan,
    mahalle, apartman, daire, site, sokak, cadde, okul, cami, hastane, ofis, işyeri, mutfak,
    salon, banyo, yer, araba, burada, orada, siyah, beyaz, kırmızı, mavi, yeşil, sarı, pembe, mor,
    gri, lacivert, turuncu, şeffaf, renk, renkli, gümüş, gold, orijinal, orjinal, akıllı,
    ankastre, dijital, otomatik, elektrikli, garanti, garantili, şifre, adres, not, açıklama,
    bakkal, berber, kasap, manav, terzi, kapıcı, muhtar, imam, taksici, eczacı, fırıncı, kuaför,
    esnaf, kiracı, toz, nem, çamur, havuz, tuvalet, klozet, lavabo, çünkü, fakat, ancak, veya,
    yoksa, bile, böyle, şöyle, öyle, nerede, neden, niye, zaman, fazla, yarısı, kalanı`,
  en: `man, woman, lady, guy, kid, wife, husband, son, daughter, mother, father, friend, neighbor,
    neighbour, people, everyone, anyone, someone, somebody, old, big, small, good, bad, urgent,
    quick, quickly, fast, very, really, all, any, anything, every, only, sometimes, always, again,
    other, same, first, second, before, after, up, down, out, off, over, back, front, left, right,
    top, bottom, home, house, shop, store, office, kitchen, walk, black, white, red, blue, green,
    yellow, pink, grey, gray, silver, gold, clear, original, smart, warranty, password, address,
    note, because, or, if, when, where, why, get, go, make, made, take, give, put, come, came,
    see, know, think, look, more, much, many, far, moment, time`,
});
