import {
  isE164Phone,
  isValidBuyerTaxId,
  isValidInvoicePrefix,
  isValidTaxId,
  toBarcodeKey,
} from './identifiers.ts';

describe('tax identifiers', () => {
  it.each([
    ['a tax number', '1234567890'],
    ['a national ID', '10000000146'],
    ['a national ID whose weighted sum is negative', '19090909018'],
  ])('accepts %s', (_description, taxId) => {
    expect(isValidTaxId(taxId)).toBe(true);
  });

  it.each([
    ['a tax number with a wrong check digit', '1234567891'],
    ['a national ID with a wrong tenth digit', '10000000157'],
    ['a national ID with a wrong eleventh digit', '10000000147'],
    ['a national ID that starts with 0', '00000000000'],
    ['nine digits', '123456789'],
    ['a letter', '123456789O'],
    ['the placeholder ID', '11111111111'],
  ])('refuses %s', (_description, taxId) => {
    expect(isValidTaxId(taxId)).toBe(false);
  });

  it('accepts the placeholder ID for a buyer', () => {
    expect(isValidBuyerTaxId('11111111111')).toBe(true);
  });
});

it.each([
  ['UST', true],
  ['ust', false],
  ['US', false],
  ['ÜST', false],
])('judges the invoice prefix %s as %s', (prefix, expected) => {
  expect(isValidInvoicePrefix(prefix)).toBe(expected);
});

it.each([
  ['+905321112233', true],
  ['+902163304242', true],
  ['+4915112345678', true],
  ['05321112233', false],
  ['+90 532 111 22 33', false],
])('judges the E.164 number %s as %s', (phone, expected) => {
  expect(isE164Phone(phone)).toBe(expected);
});

it.each([
  ['012345678905', '00012345678905'],
  ['0012345678905', '00012345678905'],
  ['0 12345 67890 5', '00012345678905'],
  ['00123', '00123'],
  ['gh82-1a', 'GH82-1A'],
])('gives the barcode %s the key %s', (barcode, expected) => {
  expect(toBarcodeKey(barcode)).toBe(expected);
});
