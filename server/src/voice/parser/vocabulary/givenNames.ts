import { splitWords } from '@tezgah/domain';

/** Evidence that a word starts a name. A name need not be listed. */
export const GIVEN_NAMES: ReadonlySet<string> = new Set(
  splitWords(`
    Abbas Abdi Abdullah Abdulkadir Abdurrahman Abidin Adem Adil Adnan Affan Ahmet Akif Akın Alaattin
    Alev Ali Alican Alihan Aliye Alp Alparslan Alpay Alper Alperen Altan Altay Anıl Aras Arda Arif
    Arife Armağan Arzu Asena Asım Asiye Aslan Aslı Aslıhan Asuman Asya Ata Atakan Atalay Atilla Avni
    Ayberk Aybüke Ayça Aycan Aydın Ayfer Aygül Ayhan Aykut Ayla Aylin Aynur Aysel Aysu Aysun Ayşe
    Ayşegül Ayşen Ayşenur Aytaç Aytekin Ayten Azime Aziz Azize Azra Bahadır Bahar Bahattin Bahri
    Banu Baran Barbaros Barış Basri Başak Batu Batuhan Bayram Bedia Bedirhan Bedri Bedriye Begüm
    Behçet Behiye Bekir Belgin Belkıs Belma Bengü Bengisu Berat Beren Berfin Beril Berk Berkan
    Berkant Berkay Berke Berna Berra Berrin Besim Betül Beyhan Beyza Bihter Bilal Bilge Binali
    Binnur Birgül Birol Birsen Bora Buğra Buket Burak Burcu Burçin Burhan Buse Bülent Bünyamin Büşra
    Cafer Cahit Can Canan Candan Caner Cansel Cansu Cavit Celal Celil Cem Cemal Cemil Cemile Cemre
    Cengiz Cenk Cennet Ceren Cevat Cevdet Ceyda Ceyhun Ceylan Cihan Cihat Coşkun Cuma Cumali Cüneyt
    Çağatay Çağdaş Çağla Çağlar Çağrı Çetin Çiğdem Damla Davut Defne Demet Deniz Derya Devrim Dicle
    Didem Dilan Dilara Dilber Dilek Dinçer Doğan Doğukan Doruk Döndü Duran Durmuş Dursun Duru Duygu
    Dündar Ebru Ebubekir Ece Ecem Ecrin Eda Edanur Edip Efe Ege Egemen Ekin Ekrem Ela Elçin Elif
    Elvan Emel Emin Emine Emir Emirhan Emrah Emre Ender Enes Engin Enis Ensar Enver Eray Ercan
    Ercüment Erdal Erdem Erdi Erdinç Erdoğan Eren Ergin Ergün Erhan Erkan Erkin Erman Erol Ersan
    Ersin Ertan Ertuğrul Esat Esen Eser Esin Esma Esra Eşref Ethem Evren Evrim Eylem Eylül Eymen
    Eyüp Ezgi Fadime Fahrettin Fahri Faik Faruk Fatih Fatma Fatoş Fazıl Fazilet Fehmi Ferda Ferdi
    Ferhat Feride Feridun Ferit Fethi Fevzi Feyza Feyyaz Fırat Figen Fikret Fikri Filiz Fuat Fulya
    Funda Furkan Füsun Galip Gamze Gaye Gizem Gonca Gökay Gökçe Gökhan Gökmen Göksel Göktuğ Gönül
    Görkem Gözde Gül Gülay Gülbahar Gülcan Gülçin Gülden Güler Gülizar Gülnur Gülsen Gülseren Gülsüm
    Gülşah Gülşen Gülten Günay Güneş Güngör Gürkan Gürsel Güven Güzin Habib Habibe Hacer Hafize
    Hakan Hakkı Haldun Hale Halide Halil Halim Halime Halis Halit Haluk Hamdi Hamide Hamit Hamza
    Handan Hande Hanife Harun Hasan Hasibe Hasret Haşim Hatice Havva Hayati Haydar Hayrettin Hayri
    Hayriye Hazal Hediye Hıdır Hicran Hidayet Hikmet Hilal Hilmi Hulusi Huriye Hülya Hümeyra
    Hüsamettin Hüseyin Hüsniye Hüsnü Ilgaz Irmak Işıl İbrahim İbo İclal İdil İdris İhsan İlayda
    İlhan İlhami İlkay İlker İlknur İlyas İnci İpek İrem İrfan İsa İshak İskender İslam İsmail İsmet
    İzzet Jale Jülide Kaan Kadir Kadri Kadriye Kağan Kamil Kamile Kamuran Kasım Kazım Kemal Kenan
    Kerem Kerim Keriman Kevser Kezban Kıvanç Kıymet Koray Korhan Köksal Kubilay Kudret Kutay Kübra
    Kürşat Lale Latif Latife Leman Levent Leyla Lokman Lütfi Lütfiye Lütfü Macit Mahir Mahmut
    Makbule Mazhar Mecit Medine Mehmet Mehtap Melahat Melda Melek Melih Meliha Melike Melis Melisa
    Meltem Memduh Memet Menekşe Meral Mert Merve Meryem Mesut Mete Metehan Metin Mevlüt Mihriban
    Mine Miraç Miray Mithat Muammer Muazzez Mucahit Muhammed Muhammet Muharrem Muhittin Muhsin
    Mukaddes Murat Musa Mustafa Mutlu Muzaffer Müberra Müge Müjdat Müjde Müjgan Mükerrem Mümin
    Mümtaz Münevver Münir Mürsel Müslüm Müzeyyen Naci Naciye Nadide Nadir Nadire Nafiz Nail Naim
    Nalan Namık Nazan Nazım Nazif Nazife Nazlı Nazmi Nazmiye Naz Nebahat Necati Necdet Necip Necla
    Necmettin Necmi Nedim Nehir Nejat Nergis Neriman Nermin Neslihan Nesrin Neşe Neşet Nevin Nevzat
    Nezahat Nezih Nida Nigar Nihal Nihan Nihat Nil Nilay Nilgün Nilüfer Nimet Nisa Nisan Niyazi
    Nizamettin Nuh Numan Nur Nuran Nuray Nurcan Nurdan Nurettin Nurgül Nurhan Nuri Nuriye Nursel
    Nurşen Nurten Nurullah Nusret Oğuz Oğuzhan Okan Oktay Olcay Onur Orçun Orhan Orkun Osman Oya
    Ozan Ömer Ömür Önder Öykü Özcan Özden Özer Özge Özgül Özgür Özkan Özlem Öznur Pakize Pelin
    Perihan Pervin Petek Pınar Polat Poyraz Rabia Rafet Ragıp Rahime Rahmi Raif Ramazan Rana Rasim
    Raşit Rauf Raziye Recai Recep Refik Remzi Remziye Resul Reşat Reşit Reyhan Rıdvan Rıfat Rıza
    Rukiye Ruhi Rüstem Rüya Rüzgar Saadet Sabahat Sabahattin Sabiha Sabri Sabriye Sacit Sadettin
    Sadık Sadi Sadri Safa Safiye Saffet Saim Saime Sait Salih Saliha Salim Samet Sami Saniye Savaş
    Seçil Seçkin Seda Sedat Sedef Sefa Sefer Seher Selahattin Selami Selcan Selçuk Selda Selen Selim
    Selin Selma Selman Sema Semih Semiha Semra Sena Senem Serap Seray Sercan Serdar Seren Sergen
    Serhan Serhat Serkan Serpil Sertaç Servet Seval Sevcan Sevda Sevgi Sevil Sevilay Sevim Sevinç
    Sevtap Seyfi Seyfettin Seyhan Seyit Sezai Sezen Sezer Sezgin Sıdıka Sıla Sırrı Sıtkı Sibel Simge
    Sinan Sinem Soner Songül Suat Sude Sultan Suna Suzan Süheyla Süleyman Sümeyye Süreyya Şaban Şadi
    Şafak Şahin Şakir Şaziye Şebnem Şefik Şehmuz Şemsettin Şenay Şener Şengül Şenol Şeref Şerif
    Şerife Şermin Şevket Şevki Şevval Şeyda Şeyma Şinasi Şirin Şule Şükran Şükriye Şükrü Taha Tahir
    Tahsin Talat Talha Talip Tamer Taner Tanju Tansu Tarık Tarkan Tayfun Taylan Tayyar Tekin Temel
    Teoman Tevfik Timur Tolga Toprak Tuba Tufan Tuğba Tuğçe Tuğrul Tuna Tunahan Tuncay Tuncer Tunç
    Turan Turgay Turgut Turhan Tülay Tülin Türkan Türker Ufuk Uğur Ulaş Umut Utku Uygar Ülkü Ümit
    Ümmü Ümran Ünal Ünsal Vahap Vahit Vedat Vehbi Veli Veysel Vildan Volkan Vural Yağız Yağmur Yahya
    Yakup Yalçın Yaman Yaprak Yaren Yasemin Yasin Yaşar Yavuz Yeliz Yelda Yener Yeşim Yeter Yıldıray
    Yıldız Yılmaz Yiğit Yonca Yunus Yusuf Yücel Yüksel Zafer Zahide Zehra Zekai Zekeriya Zeki Zekiye
    Zeliha Zerrin Zeynel Zeynep Ziya Zuhal Zübeyde Züleyha Zülfü

    Ahmad Alex Alice Amy Andrew Anna Bob Brian Carlos Charles Chris Daniel Dave David Elena
    Elizabeth Emily Emma Fatima George Hannah Hans Harry Hassan Helen Henry Ivan Jack James Jane
    Jennifer Jessica Joe John Joseph Julia Karen Kate Kevin Khaled Laura Linda Lisa Lucy Maria Mark
    Martin Mary Matthew Michael Mike Mohammed Natalia Nick Olga Oliver Olivia Omar Paul Peter Rachel
    Richard Robert Sam Sara Sarah Sophie Steve Susan Thomas Tom Will William
  `),
);
