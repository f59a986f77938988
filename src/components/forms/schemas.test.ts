import { isValidTaxId } from '@tezgah/domain';
import {
  allowEmpty,
  amountSchema,
  createTaxIdSchema,
  emailSchema,
  nameSchema,
  positiveAmountSchema,
} from './schemas';

function getFirstMessage(schema, text) {
  return schema.safeParse(text).error.issues[0].message;
}

it.each([
  ['', 'Tutarı yazın.'],
  ['-5', 'Eksi değer yazmayın.'],
  ['0', 'Sıfırdan büyük bir değer yazın.'],
  ['beş', 'Tutarı rakamla yazın: 1.250,50.'],
  ['100000000,01', 'En fazla ₺100.000.000 yazın.'],
])('says how to correct the amount "%s"', (text, expected) => {
  expect(getFirstMessage(positiveAmountSchema, text)).toBe(expected);
});

it('gives null for an optional amount that is blank', () => {
  expect(allowEmpty(amountSchema).parse('  ')).toBeNull();
});

it('removes the invisible characters that the server would refuse', () => {
  expect(nameSchema.parse(' Ayla\u0000 Kaya\ud800 ')).toBe('Ayla Kaya');
});

it('names the limit of a name', () => {
  expect(getFirstMessage(nameSchema, 'a'.repeat(201))).toBe('En fazla 200 karakter yazın.');
});

it('reads an email that a Turkish keyboard has capitalised', () => {
  expect(emailSchema.parse('İsmail@Example.com ')).toBe('ismail@example.com');
});

it('reads a tax number that is typed in groups', () => {
  expect(createTaxIdSchema(isValidTaxId).parse('123 456 7890')).toBe('1234567890');
});
