import { DEFAULT_ANONYMOUS_INVOICE_LIMIT } from '@tezgah/domain';
import { z } from 'zod';

const integerSchema = z.coerce.number().int();

export const invoiceVariables = {
  INTEGRATOR_URL: z.url({ protocol: /^https?$/ }).optional(),
  /** Shorter than the phone's 15 s request timeout, so that the user gets the real reason. */
  INTEGRATOR_TIMEOUT_MS: integerSchema.positive().default(10_000),
  /** How often workers look for jobs, and the first delay of the backoff. pg-boss needs 500. */
  INVOICE_POLL_INTERVAL_MS: integerSchema.min(500).default(1000),
  INVOICE_MAX_BACKOFF_MS: integerSchema.positive().default(300_000),
  /** In kuruş. */
  ANONYMOUS_INVOICE_LIMIT: integerSchema.min(0).default(DEFAULT_ANONYMOUS_INVOICE_LIMIT),
};
