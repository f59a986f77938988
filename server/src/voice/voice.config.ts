import { z } from 'zod';

export const voiceVariables = {
  SPEECH_URL: z.url({ protocol: /^https?$/ }).optional(),
  SPEECH_TIMEOUT_MS: z.coerce.number().int().positive().default(30_000),
  SPEECH_CONCURRENCY: z.coerce.number().int().positive().default(1),
  SPEECH_QUEUE_LENGTH: z.coerce.number().int().min(0).default(8),
};
