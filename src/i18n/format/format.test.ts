import {
  formatAmount,
  formatCount,
  formatDateTime,
  formatPhone,
  formatQuantity,
  formatRelativeDay,
  formatShortDeviceName,
  parsePhone,
  toUpperCase,
  truncateNote,
} from '.';
import { setLanguage } from '..';

afterEach(() => setLanguage('tr'));

it.each([
  [0, '₺0,00'],
  [5, '₺0,05'],
  [125_050, '₺1.250,50'],
  [-123_456_789, '−₺1.234.567,89'],
])('formats %i kuruş as %s', (kurus, expected) => {
  expect(formatAmount(kurus)).toBe(expected);
});

it('swaps the separators of an amount in English', async () => {
  await setLanguage('en');

  expect(formatAmount(125_050)).toBe('₺1,250.50');
});

it.each([
  [0, '0'],
  [1500, '1,5'],
  [1125, '1,125'],
  [-1000, '−1'],
  [1_000_000, '1.000'],
])('formats %i thousandths as %s', (thousandths, expected) => {
  expect(formatQuantity(thousandths)).toBe(expected);
});

it.each([
  [999, '999'],
  [1_234_567, '1.234.567'],
])('formats the count %i as %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

it('shows an instant on its Istanbul day', () => {
  expect(formatDateTime('2026-03-09T21:30:00.000Z')).toBe('10 Mar 2026 00:30');
});

it.each([
  ['2027-01-08', 'Bugün'],
  ['2027-01-07', 'Dün'],
  ['2027-01-09', 'Yarın'],
  ['2027-01-02', '2 Oca'],
  ['2026-10-14', '14 Eki 2026'],
])('words %s on 8 January 2027 as %s', (day, expected) => {
  expect(formatRelativeDay(day, '2027-01-08')).toBe(expected);
});

it.each([
  ['0532 111 22 33', '+905321112233'],
  ['5321112233', '+905321112233'],
  ['00905321112233', '+905321112233'],
  ['90 (532) 111-22-33', '+905321112233'],
  ['0216 330 42 42', '+902163304242'],
  ['+49 171 2345678', '+491712345678'],
  ['0532 111', null],
  ['', null],
])('parses the phone number "%s" as %s', (text, expected) => {
  expect(parsePhone(text)).toBe(expected);
});

it.each([
  ['+905321112233', '0532 111 22 33'],
  ['+902163304242', '0216 330 42 42'],
  ['+491712345678', '+49 171 2345678'],
])('formats the phone number %s as %s', (phone, expected) => {
  expect(formatPhone(phone)).toBe(expected);
});

it.each([
  [{ type: 'phone', brand: 'Apple', model: 'iPhone 13' }, 'iPhone 13'],
  [{ type: 'washing_machine', brand: 'Arçelik', model: '9103' }, 'Arçelik 9103'],
  [{ type: 'refrigerator', brand: '', model: '' }, 'Buzdolabı'],
])('shortens the device %j to %s', (device, expected) => {
  expect(formatShortDeviceName(device)).toBe(expected);
});

it('keeps the dot of a Turkish i in upper case', () => {
  expect(toUpperCase('iş geçmişi')).toBe('İŞ GEÇMİŞİ');
});

describe('truncateNote', () => {
  it('does not split a surrogate pair', () => {
    expect(truncateNote('ab👍cd', 3)).toBe('ab👍…');
  });
});
