export const invoices = {
  invoice: 'Fatura',
  create: 'Fatura kes',
  createHint: 'e-Fatura veya e-Arşiv',
  kinds: { e_invoice: 'e-Fatura', e_archive: 'e-Arşiv' },
  statuses: {
    draft: 'Taslak',
    queued: 'Sırada',
    sent: 'Gönderildi',
    accepted: 'Onaylandı',
    rejected: 'Reddedildi',
    cancelled: 'İptal edildi',
  },
  empty: {
    title: 'Henüz fatura yok',
    message: 'Bir satışı veya iş emrini açıp “Fatura kes”e dokunun.',
  },
};
