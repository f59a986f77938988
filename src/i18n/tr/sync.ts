export const sync = {
  pendingCount: '{{pendingCount}} kayıt bekliyor',
  conditions: {
    synced: { title: 'Her şey güncel', message: 'Bütün kayıtlarınız sunucuda.' },
    pending: { title: 'Gönderiliyor', message: 'Son değişiklikleriniz sunucuya gönderiliyor.' },
    offline: {
      title: 'Çevrimdışı',
      message:
        'Çalışmaya devam edin. Kayıtlarınız bu telefonda durur ve bağlantı gelince gönderilir.',
    },
    failed: { title: 'Eşitlenemedi', message: '{{reason}} Kayıtlarınız bu telefonda duruyor.' },
    rejected: {
      title: '{{rejectedCount}} kayıt reddedildi',
      message: 'Sunucu bunları kaydetmedi. Nedenine bakıp yeniden gönderin veya silin.',
    },
  },
  firstSync: {
    title: 'Dükkanınız hazırlanıyor',
    message: 'Kayıtlar bu telefona indiriliyor. Sonrasında internet olmadan da çalışabilirsiniz.',
    failed: 'Kayıtlar indirilemedi',
  },
};
