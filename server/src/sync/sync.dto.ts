import { MAX_PUSH_MUTATION_COUNT } from '@tezgah/domain';
import { z } from 'zod';
import { errorSchema } from '../http/error.dto.js';
import { idSchema } from '../http/fields.dto.js';
import { recordChangesSchema } from '../records/record.dto.js';
import { cursorSchema } from './cursor.js';
import { mutationSchema } from './mutation.dto.js';

/** What a well-formed push looks like, for the OpenAPI file. */
export const pushRequestSchema = z
  .object({
    cursor: cursorSchema.optional(),
    mutations: z.array(mutationSchema).max(MAX_PUSH_MUTATION_COUNT),
  })
  .meta({ id: 'PushRequest' });

/** What a push must hold to be answered. Each mutation is validated, and refused, on its own. */
export const pushEnvelopeSchema = z.object({
  cursor: cursorSchema.optional(),
  mutations: z.array(z.looseObject({ id: idSchema })).max(MAX_PUSH_MUTATION_COUNT),
});

const mutationResultSchema = z
  .object({ id: z.string(), status: z.int(), error: errorSchema.optional() })
  .meta({ id: 'MutationResult' });

export const pushResponseSchema = z
  .object({ results: z.array(mutationResultSchema) })
  .meta({ id: 'PushResponse' });

export const pullQuerySchema = z.object({ since: cursorSchema.optional() });

export const pullResponseSchema = z
  .object({
    cursor: z.string(),
    hasMore: z.boolean(),
    progress: z.number().describe('The share of the business’s history up to `cursor`, 0 to 1.'),
    serverTime: z.string(),
    publicUrl: z.string().describe('The base of the links that customers open.'),
    changes: recordChangesSchema,
  })
  .meta({ id: 'PullResponse' });

export type PushEnvelopeDto = z.infer<typeof pushEnvelopeSchema>;
export type MutationResultDto = z.infer<typeof mutationResultSchema>;
export type PushResponseDto = z.infer<typeof pushResponseSchema>;
export type PullQueryDto = z.infer<typeof pullQuerySchema>;
export type PullResponseDto = z.infer<typeof pullResponseSchema>;
