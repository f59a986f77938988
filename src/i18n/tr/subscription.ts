export const subscription = {
  plans: 'Planlar',
  trialRemaining: 'Denemenin bitmesine <bold>{{dayCount}} gün</bold> var',
  readOnly: 'Süre doldu: kayıtlar salt okunur',
  renewalRemaining: 'Aboneliğin bitmesine <bold>{{dayCount}} gün</bold> var',
  readOnlyTitle: 'Salt okunur',
  remaining: '{{dayCount}} gün kaldı',
  statuses: { trial: 'Deneme', active: 'Abone', expired: 'Süre doldu' },
  descriptions: {
    trial: '{{day}} tarihine kadar her özellik ücretsiz. Süre dolunca hiçbir kaydınız silinmez.',
    active: 'Aboneliğiniz {{day}} tarihine kadar bütün ekibiniz için geçerli.',
    expired:
      'Süreniz {{day}} tarihinde doldu. Kayıtlarınız duruyor; görebilir ve dışa aktarabilirsiniz. Yeni kayıt için abonelik gerekir.',
  },
  planName: '{{monthCount}} ay',
  monthlyPrice: 'Ayda {{amount}}',
  planTerms:
    'Fiyatlara KDV dahildir. Plan bütün ekibi kapsar, kalan sürenize eklenir ve kendiliğinden yenilenmez.',
  buy: 'Satın al',
  restore: 'Satın alımı geri yükle',
  ownerOnly: 'Aboneliği dükkan sahibi yönetir.',
  transfer: {
    title: 'Havaleniz bekleniyor',
    message:
      'Açıklamaya aşağıdaki kodu yazın. Ödeme ulaşınca sürenize {{monthCount}} ay eklenir. Kopyalamak için basılı tutun.',
    accountHolder: 'Alıcı',
    iban: 'IBAN',
    amount: 'Tutar',
    reference: 'Açıklama',
  },
  results: {
    pending: 'Siparişiniz havaleyi bekliyor',
    active: 'Aboneliğiniz etkin',
    none: 'Bu dükkan için etkin bir abonelik bulunamadı.',
  },
};
