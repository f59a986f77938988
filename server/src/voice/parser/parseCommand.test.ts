import { describe, expect, it } from 'vitest';
import { parseCommand } from './parseCommand.js';

const WEDNESDAY = '2027-03-10T09:00:00Z';

function parseFields(text: string, recordedAt = WEDNESDAY) {
  return parseCommand({ text, language: 'tr', recordedAt }).fields;
}

describe('amounts', () => {
  it.each([
    ['bin beş yüz lira', 150_000],
    ['3 bin 500 TL', 350_000],
    ['₺2.340,75', 234_075],
    ['750tl', 75_000],
    ['12 500 TL', 1_250_000],
    ['3 000 lira', 300_000],
    ['bir buçuk milyon lira', 150_000_000],
    ['kırk lira beş kuruş', 4005],
    ['beş yüz pardon altı yüz lira', 60_000],
    ['iki yüz milyon lira', undefined],
  ])('reads "%s" as %s kuruş', (words, amount) => {
    expect(parseFields(`gider yaz ${words}`)).toMatchObject({ amount });
  });

  it('does not take a model number for the thousands of an estimate', () => {
    expect(parseFields('ekranı kırık iPhone 13 900 lira')).toMatchObject({
      model: 'iPhone 13',
      estimate: 90_000,
    });
  });
});

describe('phone numbers', () => {
  it.each([
    ['0 (532) 410-20-30', '+905324102030'],
    ['artı doksan beş yüz otuz iki dört yüz on yirmi otuz', '+905324102030'],
    ['sıfır beş yüz otuz iki dört yüz yirmi otuz', '+905324002030'],
    ['sıfır beş yüz otuz iki dört yüz on iki yirmi beş altı', undefined],
    ['0532 410 20 3', undefined],
    ['0532 410 20 30 4', undefined],
  ])('reads "%s" as %s', (words, phone) => {
    expect(parseFields(`yeni müşteri Nuri Ak ${words}`)).toEqual({
      customerName: 'Nuri Ak',
      phone,
    });
  });
});

describe('names', () => {
  it.each([
    ['nuri çeliğin', 'Nuri Çelik'],
    ['ayşenin', 'Ayşe'],
    ['nuri özkanın', 'Nuri Özkan'],
    ['ismail beyin', 'İsmail'],
    ['zennure kavaklıoğlunun', 'Zennure Kavaklıoğlu'],
    ['kasım doğanın', 'Kasım Doğan'],
  ])('reads "%s" as %s', (words, customerName) => {
    expect(parseFields(`${words} borcu kaç lira`)).toEqual({
      metric: 'customer_balance',
      customerName,
    });
  });

  it('takes no everyday word for a name', () => {
    expect(parseFields('telefon denize düşmüş')).toEqual({
      deviceType: 'phone',
      fault: 'denize düşmüş',
    });
  });
});

describe('due dates', () => {
  it.each([
    ['cumaya', '2027-03-12'],
    ['çarşambaya', '2027-03-17'],
    ['haftaya cuma', '2027-03-19'],
    ['yarın akşama', '2027-03-11'],
    ['ayın beşinde', '2027-04-05'],
    ['3 şubatta', '2028-02-03'],
    ['31 nisanda', undefined],
    ['pazartesiden beri', undefined],
    ['geçen salı', undefined],
  ])('reads "%s" as %s', (words, dueDate) => {
    expect(parseFields(`Nuri Ak tablet açılmıyor ${words}`)).toMatchObject({ dueDate });
  });
});

describe('periods', () => {
  it.each([
    ['geçen ay', '2027-02-01', '2027-02-28'],
    ['nisan ayı', '2026-04-01', '2026-04-30'],
    ['geçen yıl şubat', '2026-02-01', '2026-02-28'],
    ['son on gün', '2027-03-01', '2027-03-10'],
    ['geçen çeyrek', '2026-10-01', '2026-12-31'],
    ['pazartesiden beri', '2027-03-08', '2027-03-10'],
    ['5-20 şubat arası', '2027-02-05', '2027-02-20'],
    ['1 şubat 15 mart arası', '2027-02-01', '2027-03-15'],
    ['1 mart 15 şubat arası', '2027-02-15', '2027-03-01'],
  ])('reads "%s" as %s to %s', (words, startDate, endDate) => {
    expect(parseFields(`${words} ciro`)).toEqual({ metric: 'turnover', startDate, endDate });
  });

  it('takes today from the Istanbul calendar', () => {
    expect(parseFields('bugünkü ciro', '2027-03-09T21:30:00Z')).toMatchObject({
      startDate: '2027-03-10',
    });
  });
});

it('takes a tag question for no question', () => {
  expect(parseFields('şöyle yapalım, iki kılıf sat, tamam mı')).toEqual({
    items: [{ name: 'kılıf', qty: 2000 }],
  });
});

it('parses no text of more than 250 words', () => {
  expect(parseFields('kılıf sat '.repeat(126))).toEqual({});
});

it('understands Turkish when the request says English', () => {
  const command = parseCommand({ text: 'iki kılıf sattım', language: 'en', recordedAt: WEDNESDAY });

  expect(command.fields).toEqual({ items: [{ name: 'kılıf', qty: 2000 }] });
});
