import { setupFormSchema } from './businessForm.model';

const { invoicePrefix, taxId } = setupFormSchema.shape;

it('spells a prefix in the letters that an invoice number allows', () => {
  expect(invoicePrefix.parse('çiğ')).toBe('CIG');
});

it('asks for three letters in a prefix', () => {
  expect(invoicePrefix.safeParse('A1').error.issues[0].message).toBe('Tam 3 harf yazın: ABC.');
});

it.each([
  ['12345', '10 haneli vergi no veya 11 haneli TC kimlik no yazın.'],
  ['1234567891', 'Bu numara geçerli değil. Rakamları kontrol edin.'],
  ['11111111111', 'Bu numara geçerli değil. Rakamları kontrol edin.'],
])('says what is wrong with the tax ID %s', (text, expected) => {
  expect(taxId.safeParse(text).error.issues[0].message).toBe(expected);
});
