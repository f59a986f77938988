export const validation = {
  required: 'Bu alanı doldurun.',
  tooLong: 'En fazla {{maxLength}} karakter yazın.',
  email: 'E-postayı ad@ornek.com biçiminde yazın.',
  phone: 'Numarayı alan koduyla yazın: 0532 111 22 33.',
  taxIdLength: '10 haneli vergi no veya 11 haneli TC kimlik no yazın.',
  taxIdCheckDigit: 'Bu numara geçerli değil. Rakamları kontrol edin.',
  negative: 'Eksi değer yazmayın.',
  zero: 'Sıfırdan büyük bir değer yazın.',
  amount: {
    empty: 'Tutarı yazın.',
    invalid: 'Tutarı rakamla yazın: 1.250,50.',
    ambiguous: 'Binlik için nokta, kuruş için virgül kullanın: 1.250,50.',
    too_precise: 'Kuruşu en fazla iki haneyle yazın.',
    too_large: 'En fazla ₺100.000.000 yazın.',
  },
  quantity: {
    empty: 'Miktarı yazın.',
    invalid: 'Miktarı rakamla yazın: 2 veya 1,5.',
    ambiguous: 'Miktarı binlik ayırıcı olmadan yazın.',
    too_precise: 'Virgülden sonra en fazla üç hane yazın.',
    too_large: 'En fazla 1.000.000 yazın.',
  },
};
