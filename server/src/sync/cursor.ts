import { DomainError } from '@tezgah/domain';
import { z } from 'zod';
import type { Counters } from '../records/counter.repository.js';

export const cursorSchema = z
  .string()
  .regex(/^([\da-f-]{36}\.\d{1,15})?$/, 'must be the cursor of an earlier pull')
  .describe('`<epoch>.<version>` from the last pull; empty before the first.');

export function formatCursor(epoch: string, version: number): string {
  return `${epoch}.${version}`;
}

/**
 * Returns the version of `cursor`, and refuses a cursor of another history. A version that the
 * business has not reached means a restore after which nobody renewed the epoch.
 */
export function requireCursorVersion(cursor: string | undefined, counters: Counters): number {
  if (!cursor) return 0;
  const [epoch, version] = cursor.split('.');
  if (epoch !== counters.epoch || Number(version) > counters.lastVersion) {
    const lastCursor = formatCursor(counters.epoch, counters.lastVersion);
    throw new DomainError('epoch_changed', `cursor ${cursor} does not lead to ${lastCursor}`);
  }
  return Number(version);
}
