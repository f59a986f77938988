import { extendPattern, getDotCenter } from './pattern.model';

it.each([
  ['', '1', '1'],
  ['1', '3', '123'],
  ['21', '3', '213'],
  ['1', '6', '16'],
  ['12', '1', '12'],
])('extends the pattern "%s" by the dot %s to "%s"', (pattern, dot, expected) => {
  expect(extendPattern(pattern, getDotCenter(dot))).toBe(expected);
});
