import type { Attachment } from '@tezgah/domain';
import { and, asc, eq, getTableColumns, isNull, sql } from 'drizzle-orm';
import type { AppErrorCode } from '../../errors';
import type { Executor } from '../database';
import { outbox, serverSnapshots } from '../tables/sync.tables';
import { attachmentFiles, attachments } from '../tables/workOrder.tables';

/** About 100 MB of photos. Older files are downloaded again when they are opened. */
const MAX_CACHED_FILE_COUNT = 300;

export interface AttachmentFile {
  /** The id of the attachment. */
  id: string;
  bytes: Uint8Array;
}

export interface PendingUpload extends Attachment {
  /** Why the last attempt failed; null before the first. */
  errorCode: AppErrorCode | null;
  /** Whether the server has the attachment's record, without which it refuses the file. */
  isRecordSynced: boolean;
}

/** Lists the order's attachments, oldest first. */
export function listAttachments(executor: Executor, workOrderId: string): Promise<Attachment[]> {
  return executor
    .select()
    .from(attachments)
    .where(and(eq(attachments.workOrderId, workOrderId), eq(attachments.deleted, false)))
    .orderBy(asc(attachments.id));
}

/** Lists the attachments whose files only this phone has, oldest first. */
export function listPendingUploads(executor: Executor): Promise<PendingUpload[]> {
  return executor
    .select({
      ...getTableColumns(attachments),
      errorCode: attachmentFiles.errorCode,
      isRecordSynced: isNull(serverSnapshots.recordId).mapWith(Boolean),
    })
    .from(attachmentFiles)
    .innerJoin(attachments, eq(attachments.id, attachmentFiles.id))
    .leftJoin(
      serverSnapshots,
      and(
        eq(serverSnapshots.tableName, 'attachments'),
        eq(serverSnapshots.recordId, attachments.id),
      ),
    )
    .where(and(eq(attachmentFiles.isUploaded, false), eq(attachments.deleted, false)))
    .orderBy(asc(attachmentFiles.sequence));
}

export async function findFileBytes(
  executor: Executor,
  id: string,
): Promise<Uint8Array | undefined> {
  const [file] = await executor
    .select({ bytes: attachmentFiles.bytes })
    .from(attachmentFiles)
    .where(eq(attachmentFiles.id, id));
  return file?.bytes;
}

export async function insertFile(
  executor: Executor,
  file: AttachmentFile & { isUploaded: boolean },
): Promise<void> {
  await executor.insert(attachmentFiles).values(file).onConflictDoNothing();
}

/** A null `errorCode` marks the file as uploaded. */
export async function storeUploadResult(
  executor: Executor,
  id: string,
  errorCode: AppErrorCode | null,
): Promise<void> {
  await executor
    .update(attachmentFiles)
    .set({ isUploaded: errorCode === null, errorCode })
    .where(eq(attachmentFiles.id, id));
}

/**
 * Deletes the files of removed attachments and the oldest cached ones. The file of a rejected
 * `addAttachment` stays for as long as that mutation can be retried.
 */
export async function deleteObsoleteFiles(executor: Executor): Promise<void> {
  await executor.run(sql`
    delete from ${attachmentFiles}
    where not exists (
        select 1 from ${attachments} where attachments.id = attachment_files.id and not deleted)
      and not exists (
        select 1 from ${outbox} where mutation ->> '$.input.id' = attachment_files.id)`);
  await executor.run(sql`
    delete from ${attachmentFiles} where sequence in (
      select sequence from ${attachmentFiles} where is_uploaded = 1
      order by sequence desc limit -1 offset ${MAX_CACHED_FILE_COUNT})`);
}
