import type { Readable } from 'node:stream';
import { Injectable, StreamableFile } from '@nestjs/common';
import {
  assertAttachmentFile,
  DomainError,
  MAX_ATTACHMENT_BYTES,
  MIME_TYPE_BY_ATTACHMENT_KIND,
  type AttachmentKind,
} from '@tezgah/domain';
import { Database, type Executor } from '../database/database.js';
import {
  findAttachmentKind,
  findFileBytes,
  insertFile,
  type AttachmentKey,
} from './attachment.repository.js';

/** Discards what exceeds the limit: closing the connection would hide the refusal from the client. */
async function readLimitedBody(body: Readable): Promise<Buffer> {
  const chunks: Buffer[] = [];
  let byteCount = 0;
  for await (const chunk of body.iterator({ destroyOnReturn: false })) {
    byteCount += chunk.length;
    if (byteCount > MAX_ATTACHMENT_BYTES) break;
    chunks.push(chunk);
  }
  if (byteCount <= MAX_ATTACHMENT_BYTES) return Buffer.concat(chunks);
  body.resume();
  throw new DomainError('file_too_large', `the file exceeds ${MAX_ATTACHMENT_BYTES} bytes`);
}

async function requireAttachmentKind(
  executor: Executor,
  key: AttachmentKey,
): Promise<AttachmentKind> {
  const kind = await findAttachmentKind(executor, key);
  if (!kind) throw new DomainError('not_found', `attachments has no record with id ${key.id}`);
  return kind;
}

@Injectable()
export class AttachmentService {
  constructor(private readonly database: Database) {}

  async storeFile(key: AttachmentKey, body: Readable): Promise<void> {
    const bytes = await readLimitedBody(body);
    await this.database.orm.transaction(async (transaction) => {
      assertAttachmentFile(await requireAttachmentKind(transaction, key), bytes);
      await insertFile(transaction, key, bytes);
    });
  }

  async readFile(key: AttachmentKey): Promise<StreamableFile> {
    const kind = await requireAttachmentKind(this.database.orm, key);
    const bytes = await findFileBytes(this.database.orm, key);
    if (!bytes) throw new DomainError('file_not_uploaded', `attachment ${key.id} has no file yet`);
    return new StreamableFile(bytes, { type: MIME_TYPE_BY_ATTACHMENT_KIND[kind] });
  }
}
