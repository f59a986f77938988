import type { AppErrorCode } from '../../errors';

export const errors: Record<AppErrorCode, string> = {
  network_unavailable: 'Sunucuya ulaşılamıyor. Bağlantınızı kontrol edin.',
  timeout: 'Sunucu zamanında yanıt vermedi. Tekrar deneyin.',
  storage_full: 'Telefonun hafızası dolu, kaydedilemedi. Yer açıp tekrar deneyin.',
  link_unavailable: 'Bu telefonda bunu açacak bir uygulama yok.',
  unexpected: 'Beklenmeyen bir sorun çıktı. Tekrar deneyin.',

  invalid_input: 'Girilen bilgiler geçerli değil.',
  unauthorized: 'Oturumunuz sona erdi. Yeniden giriş yapın.',
  forbidden: 'Bu işlemi yalnızca dükkan sahibi yapabilir.',
  not_found: 'İlgili kayıt bulunamadı.',
  already_exists: 'Bu kayıt zaten var.',
  payload_too_large: 'Gönderilen veri çok büyük.',
  rate_limited: 'Çok fazla deneme yapıldı. Birkaç dakika sonra tekrar deneyin.',
  internal_error: 'Sunucuda bir sorun var. Biraz sonra tekrar deneyin.',

  wrong_code: 'Kod hatalı. E-postadaki kodu kontrol edin.',
  code_expired: 'Bu kod artık geçerli değil. Yeni kod isteyin.',
  wrong_credentials: 'E-posta veya şifre hatalı. Kodla da giriş yapabilirsiniz.',
  mail_unavailable: 'E-posta gönderilemedi. Biraz sonra tekrar deneyin.',

  read_only: 'Kullanım süreniz doldu. Kayıt eklemek için abonelik gerekli.',
  setup_required: 'Hesabınız bir dükkana bağlı değil.',
  member_inactive: 'Dükkan sahibi erişiminizi kapattı.',
  already_member: 'Bu hesap zaten bir dükkana bağlı.',
  invitation_not_found: 'Bu davet artık geçerli değil.',
  billing_not_configured: 'Abonelik satışı şu anda açık değil.',

  amount_too_large: 'Toplam ₺100.000.000 sınırını aşıyor.',
  too_many_lines: 'Bir belgede en fazla 200 satır olabilir.',
  customer_required: 'Veresiye için müşteri seçin.',
  customer_has_balance: 'Borcu veya avansı olan müşteri silinemez. Önce hesabını kapatın.',
  customer_has_open_order: 'Açık iş emri olan müşteri silinemez.',
  device_has_open_order: 'Açık iş emri olan cihaz silinemez.',
  order_closed: 'Bu iş emri teslim edilmiş veya iptal edilmiş.',
  invalid_status_change: 'İş emri bu durumdan geriye alınamaz.',
  payment_required: 'Teslim için ödemeyi alın veya kalanı veresiye yazın.',
  return_exceeds_sale: 'Satılandan fazlası iade edilemez.',
  expense_limit_exceeded: 'Tutar, dükkan sahibinin belirlediği gider sınırını aşıyor.',
  void_not_allowed: 'Yalnızca bugün kendi girdiğiniz kayıtları iptal edebilirsiniz.',
  not_voidable: 'Bu kayıt tek başına iptal edilemez.',

  speech_not_configured: 'Bu sunucuda ses tanıma açık değil. Komutu yazabilirsiniz.',
  speech_unavailable: 'Ses tanıma şu anda yanıt vermiyor.',
  invalid_audio: 'Ses kaydı okunamadı. Yeniden kaydedin.',
  recording_too_long: 'Kayıt en fazla 60 saniye olabilir.',
};
