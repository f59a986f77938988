export const attachments = {
  sheetName: 'Fotoğraflar ve imzalar',
  kinds: {
    photo: 'Fotoğraf',
    signature: 'İmza',
  },
  photos: {
    title: 'Cihaz fotoğrafları',
    hint: 'Çizik ve kırıkları belgeleyin',
    count: '{{photoCount}} / {{maxCount}} fotoğraf',
    numberedTitle: 'Fotoğraf {{number}}',
    take: 'Fotoğraf çek',
    cameraDenied:
      'Fotoğraf çekmek için ayarlardan kamera iznini açın. Fotoğrafsız da devam edebilirsiniz.',
    cameraFailed: 'Kamera açılamadı. Kamerayı kullanan uygulamayı kapatıp tekrar deneyin.',
    removal: {
      action: 'Fotoğrafı sil',
      title: 'Fotoğraf silinsin mi?',
      message: 'Bütün telefonlardan silinir ve geri alınamaz.',
      confirm: 'Kalıcı olarak sil',
      done: 'Fotoğraf silindi',
    },
  },
  signature: {
    title: 'Müşteri imzası',
    hint: 'Kabul fişine basılır',
    signed: 'İmzalandı',
    padHint: 'Kutunun içine parmağınızla imza atın.',
    required: 'Önce kutunun içine imza atın.',
    save: 'İmzayı kaydet',
    clear: 'Temizle',
  },
  upload: {
    pending: '{{fileCount}} dosya yüklenmeyi bekliyor.',
    failed: '{{fileCount}} dosya yüklenemedi, bu telefonda duruyor. {{reason}}',
  },
};
