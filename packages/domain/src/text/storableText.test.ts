import { isStorableText, toStorableText } from './storableText.ts';

it.each([
  ['U+0000', 'a\u0000b'],
  ['an escape character', 'a\u001bb'],
  ['a lone surrogate', 'a\ud800b'],
  ['U+FFFF', 'a\uffffb'],
])('removes %s', (_description, text) => {
  expect(toStorableText(text)).toBe('ab');
});

it('accepts line breaks, tabs, Turkish letters and emoji', () => {
  expect(isStorableText('Şarj\tsoketi\r\n🔧')).toBe(true);
});
