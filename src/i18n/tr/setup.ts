export const setup = {
  title: 'Dükkanınızı kurun',
  subtitle: '{{dayCount}} gün boyunca her özellik ücretsiz',
  ownerName: 'Adınız soyadınız',
  name: 'İşletme adı',
  phone: 'Dükkan telefonu',
  taxId: 'Vergi no veya TC kimlik no',
  taxOffice: 'Vergi dairesi',
  invoicePrefix: 'Fatura seri kodu',
  invoicePrefixHint: 'Fatura numaralarınızın başındaki 3 harf.',
  invalidPrefix: 'Tam 3 harf yazın: ABC.',
  submit: 'Dükkanı aç',
  invitation: {
    message: 'Bu dükkan sizi ekibine davet etti. Kabul edince kayıtları bu telefona iner.',
    accept: 'Daveti kabul et',
    alternative: 'Ya da kendi dükkanınızı kurun',
    loadFailed: 'Davetleriniz kontrol edilemedi.',
  },
};
