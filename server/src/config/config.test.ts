import { expect, it } from 'vitest';
import { loadConfig } from './config.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://tezgah@127.0.0.1/tezgah',
  JWT_SECRET: 'a'.repeat(32),
  ENCRYPTION_KEY: 'ab'.repeat(32),
  SMTP_URL: 'smtps://mail.example.test',
  MAIL_FROM: 'no-reply@example.test',
  PUBLIC_URL: 'https://tezgah.example.test',
};

it.each(Object.keys(ENVIRONMENT))('names %s when it is missing', (name) => {
  expect(() => loadConfig({ ...ENVIRONMENT, [name]: undefined })).toThrow(name);
});

it('treats an empty optional variable as unset', () => {
  expect(loadConfig({ ...ENVIRONMENT, PORT: '' }).PORT).toBe(3000);
});
