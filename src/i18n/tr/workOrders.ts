export const workOrders = {
  title: 'İş emirleri',
  openCount: '{{orderCount}} açık',
  overdueCount: '{{orderCount}} geciken',
  searchPlaceholder: 'Müşteri, telefon, seri no, iş no',
  add: 'İş emri aç',
  overdueDays: '{{dayCount}} gün gecikti',
  filters: { open: 'Açık', overdue: 'Geciken' },
  empty: { title: 'Henüz iş emri yok', message: 'Bir cihaz geldiğinde ilk iş emrini açın.' },
  noOpenOrders: {
    title: 'Tezgah boş',
    message: 'Açık iş emri yok. Bir cihaz geldiğinde buradan açın.',
  },
  statuses: {
    received: 'Alındı',
    diagnosing: 'Arıza tespiti',
    waiting_parts: 'Parça bekliyor',
    repairing: 'Onarımda',
    ready: 'Hazır',
    delivered: 'Teslim edildi',
    cancelled: 'İptal edildi',
  },
};
