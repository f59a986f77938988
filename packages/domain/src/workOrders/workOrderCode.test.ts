import { getWorkOrderCode, parseWorkOrderCode } from './workOrderCode.ts';

it.each([
  ['01a2b3c4-0000-7000-8000-000000000000', 'CCCCCC'],
  ['01a2b3c4-0000-7000-8000-000000000158', 'Y9CCCC'],
])('derives from the id %s the code %s', (id, expected) => {
  expect(getWorkOrderCode(id)).toBe(expected);
});

it('reads a code that is typed in lower case', () => {
  expect(parseWorkOrderCode(' k7m3xp ')).toBe('K7M3XP');
});

it.each(['K7M3X', '273849', 'KOM3XP', '8690000000012'])('reads no code in %s', (text) => {
  expect(parseWorkOrderCode(text)).toBeNull();
});
