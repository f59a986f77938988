import { rankPhrases, splitPhrases, togglePhrase } from './phraseList.model';

it('splits at commas but not inside a decimal number', () => {
  expect(splitPhrases('Kılıf,  3,5 mm kablo, ')).toEqual(['Kılıf', '3,5 mm kablo']);
});

it('appends a phrase that the text lacks', () => {
  expect(togglePhrase('Kılıf', 'SIM kart')).toBe('Kılıf, SIM kart');
});

it('removes a phrase that the text has in another spelling', () => {
  expect(togglePhrase('KILIF, SIM kart', 'Kılıf')).toBe('SIM kart');
});

it('ranks phrases by frequency under their first spelling', () => {
  expect(rankPhrases(['Açılmıyor', 'Şarj almıyor', 'sarj almiyor'])).toEqual([
    'Şarj almıyor',
    'Açılmıyor',
  ]);
});
