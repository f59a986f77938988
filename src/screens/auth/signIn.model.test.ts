import { appendCodeText } from './signIn.model';

it.each([
  ['a typed digit', '12', '3', '123'],
  ['a digit typed into a filled cell', '12', '23', '123'],
  ['a pasted code', '', '482 913', '482913'],
  ['a code pasted with its sentence', '1', '1Kodunuz: 482913', '482913'],
  ['a letter', '12', '2a', '12'],
  ['a digit after a full code', '123456', '67', '7'],
])('takes %s', (_title, code, cellText, expected) => {
  expect(appendCodeText(code, cellText)).toBe(expected);
});
