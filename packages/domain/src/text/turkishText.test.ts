import { foldText, splitWords, toSortKey } from './turkishText.ts';

function sortNames(names) {
  return names.toSorted((left, right) => (toSortKey(left) < toSortKey(right) ? -1 : 1));
}

it.each([
  ['İŞLEMCİ', 'islemci'],
  ['Işık', 'isik'],
  ['ÇĞÖÜ', 'cgou'],
  ['kâr', 'kar'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('splits text into folded words and numbers', () => {
  expect(splitWords(' USB-C Şarj, 20W ')).toEqual(['usb', 'c', 'sarj', '20w']);
});

describe('toSortKey', () => {
  it('follows the Turkish alphabet', () => {
    const letters = 'Z Y V Ü U T Ş S R P Ö O N M L K J İ I H Ğ G F E D Ç C B A'.split(' ');

    expect(sortNames(letters).join('')).toBe('ABCÇDEFGĞHIİJKLMNOÖPRSŞTUÜVYZ');
  });

  it('puts every word in c before any word in ç', () => {
    expect(sortNames(['Çakmak', 'Cüzdan'])).toEqual(['Cüzdan', 'Çakmak']);
  });

  it('gives a decomposed letter the key of the composed one', () => {
    expect(toSortKey('S\u0327arj')).toBe(toSortKey('şarj'));
  });
});
