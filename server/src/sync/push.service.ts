import { Injectable } from '@nestjs/common';
import {
  applyMutation,
  DomainError,
  type Instant,
  type Mutation,
  type MutationEnvironment,
} from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { deleteRemovedFiles } from '../attachments/attachment.repository.js';
import type { Membership } from '../auth/user.repository.js';
import { Database } from '../database/database.js';
import { InvoiceQueue } from '../invoices/invoiceQueue.js';
import { writeRecords } from '../records/writeRecords.js';
import { claimTrackingLinks } from '../tracking/tracking.repository.js';
import { requireCursorVersion } from './cursor.js';
import { parseMutation } from './mutation.dto.js';
import { findMutationResults, insertMutationResults } from './mutationResult.repository.js';
import { resendScreenLock } from './resendScreenLock.js';
import type { MutationResultDto, PushEnvelopeDto, PushResponseDto } from './sync.dto.js';

const ID_PATTERN = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}$/;
/** The depth of a line's fields in a sale. Unvalidated input can nest deeper than the call stack. */
const MAX_ID_DEPTH = 3;

function listIds(value: unknown, depth = 0): string[] {
  if (typeof value === 'string') return ID_PATTERN.test(value) ? [value] : [];
  if (typeof value !== 'object' || value === null || depth === MAX_ID_DEPTH) return [];
  return Object.values(value).flatMap((child) => listIds(child, depth + 1));
}

/** Returns the ids in the inputs, which are nearly all that their handlers will look up. */
function findInputIds(mutations: PushEnvelopeDto['mutations']): Set<string> {
  return new Set(mutations.flatMap(({ input }) => listIds(input)));
}

async function processMutation(
  environment: MutationEnvironment,
  unvalidatedMutation: { id: string },
  now: Instant,
): Promise<MutationResultDto> {
  const { id } = unvalidatedMutation;
  let mutation: Mutation | undefined;
  try {
    mutation = parseMutation(unvalidatedMutation);
    const occurredAt = mutation.occurredAt < now ? mutation.occurredAt : now;
    await applyMutation(environment, { ...mutation, occurredAt });
    return { id, status: 200 };
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    if (mutation) await resendScreenLock(environment.store, mutation);
    return { id, status: error.status, error: { code: error.code, message: error.message } };
  }
}

@Injectable()
export class PushService {
  constructor(
    private readonly database: Database,
    private readonly invoiceQueue: InvoiceQueue,
  ) {}

  /** Applies each mutation once: its result commits with its effects, and answers any resend. */
  pushMutations(
    { id: memberId, businessId }: Pick<Membership, 'id' | 'businessId'>,
    { cursor, mutations }: PushEnvelopeDto,
  ): Promise<PushResponseDto> {
    return this.database.orm.transaction((transaction) =>
      writeRecords(
        transaction,
        businessId,
        async (store, counters) => {
          requireCursorVersion(cursor, counters);
          const environment = { store, businessId, memberId, createId };
          const now = new Date().toISOString();
          const mutationIds = mutations.map(({ id }) => id);
          const resultsById = await findMutationResults(transaction, businessId, mutationIds);
          const newResults: MutationResultDto[] = [];

          for (const mutation of mutations) {
            if (resultsById.has(mutation.id)) continue;
            const result = await processMutation(environment, mutation, now);
            resultsById.set(result.id, result);
            newResults.push(result);
          }
          await insertMutationResults(transaction, businessId, newResults);
          const changes = store.getChanges();
          await this.invoiceQueue.addJobsForDrafts(transaction, businessId, changes);
          await claimTrackingLinks(transaction, businessId, changes);
          await deleteRemovedFiles(transaction, businessId, changes);
          return { results: mutationIds.flatMap((id) => resultsById.get(id) ?? []) };
        },
        findInputIds(mutations),
      ),
    );
  }
}
