import type { MutationDraft } from '@tezgah/domain';
import { createId } from '../../platform/createId';
import { splitIntoChunks, yieldToEventLoop } from '../chunks';
import { toMutationDrafts, type ImportRecord } from './importRecord';

const CHUNK_RECORD_COUNT = 50;

interface SaveOptions {
  saveMutations: (drafts: MutationDraft[]) => Promise<void>;
  onProgress: (savedCount: number) => void;
  /** Stops the import after the current chunk. */
  signal?: AbortSignal;
}

/** Saves `records` in chunks. Each is one transaction, so no customer lacks their balance. */
export async function saveRecords(
  records: ImportRecord[],
  { saveMutations, onProgress, signal }: SaveOptions,
): Promise<void> {
  let savedCount = 0;
  for (const chunk of splitIntoChunks(records, CHUNK_RECORD_COUNT)) {
    await yieldToEventLoop();
    if (signal?.aborted) return;
    await saveMutations(chunk.flatMap((record) => toMutationDrafts(record, createId)));
    savedCount += chunk.length;
    onProgress(savedCount);
  }
}
