import { loadConfig, type Config } from '../src/config/config.js';

const DEV_DEFAULTS = {
  DATABASE_URL: 'postgres://postgres:postgres@127.0.0.1:5432/tezgah',
  JWT_SECRET: 'development-only-secret-of-32-or-more-characters',
  ENCRYPTION_KEY: '0'.repeat(64),
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Tezgah <no-reply@tezgah.test>',
  PUBLIC_URL: 'http://localhost:3000',
  SUBSCRIPTION_PLANS: '1:49900,12:499000',
  BANK_ACCOUNT_HOLDER: 'Örnek Yazılım A.Ş.',
  BANK_IBAN: `TR${'0'.repeat(24)}`,
  LOG_LEVEL: 'warn',
  SIGN_IN_LIMIT_PER_ADDRESS: '100000',
};

/** Fills in what production requires from the operator. `environment` wins. */
export function loadDevConfig(environment: NodeJS.ProcessEnv): Config {
  return loadConfig({ ...DEV_DEFAULTS, ...environment });
}
