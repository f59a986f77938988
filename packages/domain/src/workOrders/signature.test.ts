import { decodeSignature, encodeSignature } from './signature.ts';

it('decodes the path that was encoded', () => {
  expect(decodeSignature(encodeSignature('M1 2L600 300M5 5L6 6'))).toBe('M1 2L600 300M5 5L6 6');
});

it.each(['', 'M1 2" onload="alert(1)', 'M1 2"/><script>alert(1)</script><path d="M1 2'])(
  'refuses a file whose path is %j',
  (path) => {
    expect(decodeSignature(encodeSignature(path))).toBeNull();
  },
);
