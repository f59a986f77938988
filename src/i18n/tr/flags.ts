export const flags = {
  resolve: 'Gördüm',
  kinds: {
    payment_on_closed_order: {
      label: 'Geç ödeme',
      message:
        'İş emri kapandıktan sonra başka bir telefondan ödeme geldi. İki kez alınmadığını kontrol edin.',
    },
    payment_without_order: {
      label: 'İş emri yok',
      message: 'Bir ödemenin iş emri bulunamadı. Tutar müşterinin hesabına yazıldı.',
    },
    excess_refund: {
      label: 'Fazla iade',
      message: 'Bu iş için alınandan fazla para iade edilmiş. Fark müşterinin hesabında.',
    },
    total_changed: {
      label: 'Tutar değişti',
      message: 'Teslim sırasında tutar başka bir telefonda değişmişti. Fark müşterinin hesabında.',
    },
    paid_changed: {
      label: 'Ödeme değişti',
      message:
        'Teslim sırasında ödemeler başka bir telefonda değişmişti. Fark müşterinin hesabında.',
    },
    customer_restored: {
      label: 'Geri geldi',
      message: 'Bu müşteri silinmişti. Yeni bir işlemi olduğu için geri getirildi.',
    },
    excess_return: {
      label: 'Çift iade',
      message:
        'Aynı ürün iki telefondan iade edilmiş. Stoğa bir kez girdi; para iadelerini kontrol edin.',
    },
    negative_stock: {
      label: 'Eksi stok',
      message: 'Bu ürünün stoğu eksiye düştü. Sayım yapın veya alışı girin.',
    },
    duplicate_barcode: {
      label: 'Aynı barkod',
      message: 'Aynı barkod başka bir üründe de var. Birini düzeltin.',
    },
  },
};
