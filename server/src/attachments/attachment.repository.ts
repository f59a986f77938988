import type { AttachmentKind, TableChanges } from '@tezgah/domain';
import { and, eq, inArray } from 'drizzle-orm';
import type { Executor } from '../database/database.js';
import { listChangedRecords } from '../records/listChangedRecords.js';
import { attachments } from '../records/tables/workOrder.tables.js';
import { attachmentFiles } from './attachment.tables.js';

export interface AttachmentKey {
  businessId: string;
  id: string;
}

/** Skips a removed attachment. Inside a transaction, it delays a removal until the commit. */
export async function findAttachmentKind(
  executor: Executor,
  { businessId, id }: AttachmentKey,
): Promise<AttachmentKind | undefined> {
  const [row] = await executor
    .select({ kind: attachments.kind })
    .from(attachments)
    .where(
      and(
        eq(attachments.businessId, businessId),
        eq(attachments.id, id),
        eq(attachments.deleted, false),
      ),
    )
    .for('share');
  return row?.kind;
}

export async function findFileBytes(
  executor: Executor,
  { businessId, id }: AttachmentKey,
): Promise<Buffer | undefined> {
  const [row] = await executor
    .select({ bytes: attachmentFiles.bytes })
    .from(attachmentFiles)
    .where(and(eq(attachmentFiles.businessId, businessId), eq(attachmentFiles.id, id)));
  return row?.bytes;
}

/** The first upload is final, so that a repeated one is harmless and evidence cannot be swapped. */
export async function insertFile(
  executor: Executor,
  key: AttachmentKey,
  bytes: Buffer,
): Promise<void> {
  await executor
    .insert(attachmentFiles)
    .values({ ...key, bytes })
    .onConflictDoNothing();
}

/** Deletes the files of the attachments that `changes` remove. */
export async function deleteRemovedFiles(
  executor: Executor,
  businessId: string,
  changes: TableChanges[],
): Promise<void> {
  const ids = listChangedRecords(changes, 'attachments')
    .filter(({ deleted }) => deleted)
    .map(({ id }) => id);
  if (ids.length === 0) return;
  await executor
    .delete(attachmentFiles)
    .where(and(eq(attachmentFiles.businessId, businessId), inArray(attachmentFiles.id, ids)));
}
