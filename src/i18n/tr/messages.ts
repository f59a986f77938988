export const messages = {
  title: 'Mesaj gönder',
  text: 'Mesaj',
  whatsApp: 'WhatsApp',
  sms: 'SMS',
  whatsAppMissing: 'Bu telefonda WhatsApp yüklü değil. Aynı mesajı SMS ile gönderebilirsiniz.',
  remind: 'Hatırlat',
  readyOffer: 'Cihaz teslime hazır.',
  notify: 'Haber ver',
  greeting: 'Merhaba {{name}},',
  tracking: 'Takip: {{url}}',
  amountDue: 'Ödenecek tutar: {{amount}}',
  received: {
    label: 'Teslim aldık',
    text: '{{device}} cihazınızı teslim aldık. Servis kodunuz: {{code}}',
  },
  estimate: {
    label: 'Fiyat onayı',
    text: '{{device}} cihazınızın tahmini onarım ücreti KDV dahil {{amount}}. Onaylıyor musunuz?',
  },
  ready: {
    label: 'Hazır',
    text: '{{device}} cihazınız hazır, teslim alabilirsiniz.',
  },
  debt: {
    label: 'Borç hatırlatma',
    text: 'Hesabınızda {{amount}} borç görünüyor. Uygun olduğunuzda ödemenizi rica ederiz.',
    textWithDeposit:
      'Hesabınızda ödenmemiş {{amount}} veresiye var. Uygun olduğunuzda ödemenizi rica ederiz.\nVerdiğiniz {{deposit}} kapora bundan ayrıdır; devam eden onarımın ücretinden düşülecek.',
  },
};
