export const stock = {
  searchPlaceholder: 'Ürün adı veya barkod',
  add: 'Ürün ekle',
  units: '{{quantity}} adet',
  minimum: 'En az {{quantity}}',
  levels: { low: 'Azaldı', out: 'Tükendi', negative: 'Ekside' },
  empty: {
    title: 'Henüz ürün yok',
  },
  picker: {
    title: 'Ürün seç',
    noMatch: 'Aradığınız ürünü şimdi stoğa ekleyebilirsiniz.',
    refine: 'Diğer ürünleri görmek için aramayı daraltın.',
  },
  unknownBarcode: {
    title: 'Bu barkod kayıtlı değil',
    message: 'Stokta {{barcode}} barkodlu bir ürün yok.',
    confirm: 'Yeni ürün olarak ekle',
  },
  negativeWarning: {
    title: 'Stok eksiye düşecek',
    shortage: '{{name}}: stokta {{quantity}} var, {{remainingQuantity}} olacak.',
    confirm: 'Yine de devam et',
  },
};
