export const warranty = {
  title: 'Garanti',
  order: 'Garanti işi',
  endDate: 'Garanti bitişi',
  covered: 'Bu cihazın garantisi sürüyor',
  until: '{{day}} tarihine kadar',
  openOrder: 'Garanti işi olarak aç',
  openOriginal: 'Önceki iş',
  reportText:
    'Yapılan işlemler ve değişen parçalar teslimden itibaren {{monthCount}} ay garantilidir.',
  reportTextWithEnd:
    'Yapılan işlemler ve değişen parçalar {{monthCount}} ay süreyle, {{day}} tarihine kadar garantilidir.',
  setting: {
    title: 'Garanti süresi',
    label: 'Süre (ay)',
    hint: 'Servis raporuna basılır ve bundan sonraki teslimlerde geçerli olur. Garanti vermiyorsanız 0 yazın.',
    period: '{{monthCount}} ay',
    none: 'Garanti verilmiyor',
    invalid: '0 ile {{maxCount}} arasında bir tam sayı yazın.',
  },
};
