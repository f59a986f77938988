export const payments = {
  receivedAmount: 'Alınan tutar',
  wholeAmount: 'Tamamı',
  takeRemainder: 'Kalanı',
  split: 'Ödemeyi böl',
  unsplit: 'Tek yöntemle al',
  amountByMethod: { cash: 'Nakit alınan', card: 'Kartla alınan', transfer: 'Havaleyle alınan' },
  refund: 'Geri ödeme',
  change: 'Para üstü',
  remainder: 'Kalan',
  postRemainder: 'Kalan {{amount}} veresiye yazılsın',
  remainderUnsettled: 'Tutarın tamamını alın veya kalanı veresiye yazın.',
  advanceNeedsCustomer: 'Kart ve havale toplamı aşıyor. Tutarı düzeltin veya müşteri seçin.',
  resultingBalance: {
    debt: 'Toplam borcu {{amount}} olacak',
    advance: '{{amount}} avansı kalacak',
    settled: 'Borcu kalmayacak',
  },
  void: {
    shortAction: 'İptal et',
    message: 'Kasaya ve müşterinin hesabına ters kayıt işlenir. Bu işlem geri alınamaz.',
    payment: {
      title: '{{amount}} ödeme iptal edilsin mi?',
      action: 'Ödemeyi iptal et',
      done: 'Ödeme iptal edildi',
    },
    refund: {
      title: '{{amount}} geri ödeme iptal edilsin mi?',
      action: 'Geri ödemeyi iptal et',
      done: 'Geri ödeme iptal edildi',
    },
  },
};
