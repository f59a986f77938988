import { z } from 'zod';
import { invoiceVariables } from '../invoices/invoice.config.js';
import { subscriptionVariables } from '../subscription/subscription.config.js';
import { voiceVariables } from '../voice/voice.config.js';

const environmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address'),
  JWT_SECRET: z.string().min(32),
  ENCRYPTION_KEY: z.string().regex(/^[0-9a-f]{64}$/i, 'must be 64 hex digits'),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  SIGN_IN_LIMIT_PER_ADDRESS: z.coerce.number().int().positive().default(300),
  ...invoiceVariables,
  ...subscriptionVariables,
  ...voiceVariables,
});

export type Config = z.output<typeof environmentSchema>;

/** The injection token of `Config`. */
export const CONFIG = Symbol('Config');

function parseEnvironment<Values>(
  schema: z.ZodType<Values>,
  environment: NodeJS.ProcessEnv,
): Values {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (!result.success) throw new Error(`Invalid environment:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function loadConfig(environment: NodeJS.ProcessEnv): Config {
  return parseEnvironment(environmentSchema, environment);
}

/** For commands that need only the database. */
export function loadDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
