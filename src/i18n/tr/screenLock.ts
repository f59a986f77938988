export const screenLock = {
  title: 'Ekran kilidi',
  hint: 'PIN, şifre veya desen',
  reveal: 'Görmek için dokunun',
  privacy: 'Hiçbir belgeye basılmaz, iş kapanınca silinir.',
  remove: 'Kilidi sil',
  kinds: {
    pin: {
      name: 'PIN',
      label: 'PIN kodu',
      invalid: 'PIN kodunu yalnızca rakamlarla yazın.',
    },
    password: {
      name: 'Şifre',
      label: 'Cihaz şifresi',
      invalid: 'Cihazın şifresini yazın.',
    },
    pattern: {
      name: 'Desen',
      label: 'Nokta sırası',
      hint: 'Deseni çizin veya noktaları sırayla yazın (1–9).',
      invalid: 'En az iki farklı noktayı (1–9) birleştirin.',
    },
  },
};
