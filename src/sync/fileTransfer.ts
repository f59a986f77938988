import {
  deleteObsoleteFiles,
  findFileBytes,
  insertFile,
  listPendingUploads,
  storeUploadResult,
} from '../database/queries/attachment.queries';
import { toErrorCode, type AppErrorCode } from '../errors';
import type { SyncContext } from './syncContext';

const TRANSFER_TIMEOUT_MS = 60_000;

/** Returns whether the server refused the file itself, so that sending it again cannot help. */
export function isFileRefused(errorCode: AppErrorCode | null): boolean {
  return errorCode === 'file_too_large' || errorCode === 'not_an_image';
}

async function uploadFile({ database, api, signal }: SyncContext, id: string): Promise<void> {
  const bytes = await database.read((executor) => findFileBytes(executor, id));
  if (!bytes) throw new Error(`attachment_files has no row with id ${id}`);
  await api.request('put', '/attachments/{id}/file', {
    path: { id },
    // A copy, because `bytes` can be a view of a larger buffer.
    body: new Uint8Array(bytes).buffer,
    timeoutMs: TRANSFER_TIMEOUT_MS,
    signal,
  });
}

/** Tries each pending file once. A file that fails keeps its error code until the next run. */
export async function uploadPendingFiles(context: SyncContext): Promise<void> {
  const { database, signal, onTablesChanged } = context;
  for (const upload of await database.read(listPendingUploads)) {
    if (!upload.isRecordSynced || isFileRefused(upload.errorCode)) continue;
    const errorCode = await uploadFile(context, upload.id).then(() => null, toErrorCode);
    if (signal.aborted) return;
    await database.write((executor) => storeUploadResult(executor, upload.id, errorCode));
    onTablesChanged(['attachments']);
    if (errorCode === 'network_unavailable') return;
  }
  await database.write(deleteObsoleteFiles);
}

/** Returns the file of the attachment `id`, which is downloaded if the phone does not have it. */
export async function loadFile(
  { database, api, signal }: SyncContext,
  id: string,
): Promise<Uint8Array> {
  const storedBytes = await database.read((executor) => findFileBytes(executor, id));
  if (storedBytes) return storedBytes;

  const bytes = new Uint8Array(
    await api.request('get', '/attachments/{id}/file', {
      path: { id },
      responseType: 'arraybuffer',
      timeoutMs: TRANSFER_TIMEOUT_MS,
      signal,
    }),
  );
  await database.write((executor) => insertFile(executor, { id, bytes, isUploaded: true }));
  return bytes;
}
