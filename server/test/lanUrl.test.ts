import { expect, it } from 'vitest';
import { getLanUrl } from '../dev/lanUrl.js';

const LOOPBACK = { lo: [{ address: '127.0.0.1', family: 'IPv4', internal: true }] };
const INTERFACES = {
  ...LOOPBACK,
  en0: [
    { address: 'fe80::1', family: 'IPv6', internal: false },
    { address: '192.168.1.20', family: 'IPv4', internal: false },
  ],
};

it.each([
  ['0.0.0.0', 'http://192.168.1.20:3100'],
  ['127.0.0.1', 'http://127.0.0.1:3100'],
  ['::1', 'http://[::1]:3100'],
])('gives a server that listens on %s the address %s', (host, expected) => {
  expect(getLanUrl({ HOST: host, PORT: 3100 }, INTERFACES)).toBe(expected);
});

it('falls back to localhost with no network', () => {
  expect(getLanUrl({ HOST: '0.0.0.0', PORT: 3000 }, LOOPBACK)).toBe('http://localhost:3000');
});
