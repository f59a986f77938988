import { splitWords } from '@tezgah/domain';

/** Shows where a surname ends and its suffix starts. A surname need not be listed. */
export const SURNAMES: ReadonlySet<string> = new Set(
  splitWords(`
    Acar Açıkgöz Adıgüzel Ağaoğlu Ak Akar Akarsu Akay Akbaba Akbaş Akbayır Akbulut Akçay Akdağ
    Akdemir Akdeniz Akdoğan Akgül Akgün Akın Akıncı Akkaya Akkoç Akkurt Akkuş Akman Akpınar Aksoy
    Aksu Aktaş Aktürk Akyıldız Akyol Akyüz Aladağ Albayrak Alkan Alp Altan Altay Altın Altındağ
    Altınok Altıntaş Altıok Altun Altuntaş Arabacı Aras Arı Arıcı Arık Arıkan Arslan Aslan Aşık
    Aşkın Ata Atak Atalay Atasoy Ateş Atıcı Atik Atmaca Avcı Ay Ayaz Aydemir Aydın Aydoğan Aydoğdu
    Aygün Ayhan Aykut Aytekin Babacan Bağcı Bakır Bal Balaban Balcı Balta Baltacı Baran Bardakçı
    Barut Baş Başak Başar Başaran Başer Baştürk Batur Bayar Baydar Bayındır Bayır Baykal Bayrak
    Bayraktar Bayram Baysal Bektaş Beyaz Bıçakçı Biçer Bilen Bilge Bilgiç Bilgin Bilir Bingöl Bora
    Bostancı Boyacı Boz Bozan Bozdağ Bozkurt Bölük Budak Bulut Can Candan Candemir Canpolat Cengiz
    Ceylan Civelek Coşkun Çağan Çağlar Çakal Çakar Çakıcı Çakır Çakmak Çalık Çalışkan Çam Çankaya
    Çavdar Çavuş Çekiç Çelebi Çelik Çetin Çetinkaya Çevik Çınar Çiçek Çiftçi Çimen Çoban Çolak Dağ
    Dağlı Dal Dalgıç Dalkılıç Değirmenci Delice Demir Demiral Demiray Demirbaş Demircan Demirci
    Demirel Demirkaya Demirtaş Deniz Dereli Dikmen Dilek Diler Dinç Dinçer Doğan Doğanay Doğru Doğu
    Dönmez Duman Durak Duran Durgun Durmaz Durmuş Dursun Duru Dündar Düzgün Efe Ege Eker Ekici
    Ekinci Ekmekçi Ekşi Elmas Emir Engin Er Eraslan Erbaş Ercan Erdal Erdem Erden Erdoğan Eren Ergin
    Ergün Eriş Erkan Erkoç Eroğlu Erol Ersoy Ertaş Ertem Ertürk Esen Eser Fındık Fırtına Fidan Gedik
    Gencer Genç Gezer Gezgin Göçer Gök Gökçe Gökmen Göktaş Göl Gönen Gönül Gül Güleç Gülen Güler
    Gülmez Gültekin Gümüş Günay Günaydın Gündoğan Gündoğdu Gündüz Güner Güneş Güney Güngör Gür
    Gürbüz Gürel Gürkan Gürler Gürses Gürsoy Güven Güzel Işık Işıklı İlhan İlter İnal İnan İnce İnci
    İpek Kabak Kaçar Kahraman Kahveci Kahya Kalay Kalaycı Kale Kalender Kalkan Kanat Kandemir Kaplan
    Kaptan Kara Karaaslan Karabacak Karabulut Karaca Karaçam Karadağ Karadeniz Karaduman Karagöz
    Karahan Karakaş Karakaya Karakoç Karakurt Karakuş Karaman Karasu Karataş Kartal Kasap Kavak Kaya
    Kaygusuz Kayhan Kaymaz Kaynak Keçeci Keleş Keser Kesici Keskin Kılıç Kılınç Kıran Kırmızı Kızıl
    Kiraz Koca Kocabaş Kocaman Koç Koçak Koçer Konuk Korkmaz Korkut Koyun Koyuncu Köksal Köroğlu
    Köse Kul Kurnaz Kurt Kurtuluş Kuru Kuş Kutlay Kutlu Kuzu Küçük Mercan Mert Mete Metin Mumcu
    Mutlu Nalbant Oflaz Oğuz Okumuş Okur Olgun Onur Oral Orhan Orman Oruç Öğüt Öksüz Ölmez Önal
    Önder Öner Ören Öz Özalp Özaydın Özbay Özbek Özbey Özcan Özçelik Özdemir Özden Özdoğan Özel Özen
    Özer Özgen Özgül Özgür Özkan Özkaya Özmen Özsoy Öztaş Öztekin Öztürk Pala Pamuk Parlak Pehlivan
    Peker Pınar Polat Sabancı Sağır Sağlam Saka Sakarya Salman Sancak Saraç Sarı Sarıgül Sarıkaya
    Sarıtaş Savaş Sayar Saygın Seçkin Sert Seven Sever Sevim Sevinç Sevindik Sezen Sezer Sezgin
    Solak Solmaz Soydan Soylu Soysal Sönmez Subaşı Sümer Şahin Şanlı Şeker Şen Şenel Şener Şengül
    Şenol Şentürk Şimşek Tan Tanış Tanrıverdi Taş Taşçı Taşdemir Taşkın Tatar Tekeli Tekin Temel
    Temiz Tepe Terzi Tetik Tezcan Tok Toker Topal Topaloğlu Topçu Toprak Topuz Torun Tosun Tuna
    Tunalı Tuncer Tunç Turan Turgut Turhan Tüfekçi Tümer Türk Türker Türkmen Türkoğlu Tüzün Uçan
    Uçar Uğur Ulaş Ulu Uludağ Ulusoy Ural Uslu Uyar Uygun Uysal Uzun Ülker Ünal Üner Ünlü Ünsal
    Ünver Üstün Varol Vural Yağcı Yakut Yalçın Yalçınkaya Yalın Yaman Yanık Yanmaz Yaşar Yaşlı Yavuz
    Yavuzer Yazıcı Yener Yeşil Yeşilyurt Yetkin Yıldırım Yıldız Yılmaz Yiğit Yolcu Yoldaş Yorulmaz
    Yörük Yumuşak Yurdakul Yurt Yüce Yücel Yüksel Zengin Zeybek Zorlu

    Adams Baker Black Brown Clark Davis Evans Green Harris Johnson Jones Lee Lewis Miller Roberts
    Smith Taylor Thomas Turner Walker White Williams Wilson
  `),
);

/** Typical last syllables of surnames, besides the listed names themselves. */
export const SURNAME_ENDINGS: ReadonlySet<string> = new Set(
  splitWords(`
    oğlu gil soy man men han kan tan san van ner ler lar maz mez bay tay ray gin gün kın göz dere
    ova tuğ buğ yol cı cu lı lu er ar el al ık uk ak ek
  `),
);
