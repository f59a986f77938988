import { DomainError } from '../errors.ts';
import { MAX_ATTACHMENT_BYTES } from '../limits.ts';
import type { AttachmentKind } from './attachment.records.ts';
import { decodeSignature } from './signature.ts';

export const MIME_TYPE_BY_ATTACHMENT_KIND: Record<AttachmentKind, string> = {
  photo: 'image/jpeg',
  signature: 'image/svg+xml',
};

const JPEG_MAGIC_BYTES = [0xff, 0xd8, 0xff];

function isJpeg(bytes: Uint8Array): boolean {
  return JPEG_MAGIC_BYTES.every((byte, index) => bytes[index] === byte);
}

/** The phone checks a file before it keeps it, and the server before it stores it. */
export function assertAttachmentFile(kind: AttachmentKind, bytes: Uint8Array): void {
  if (bytes.length > MAX_ATTACHMENT_BYTES) {
    throw new DomainError(
      'file_too_large',
      `the file has ${bytes.length} bytes; the limit is ${MAX_ATTACHMENT_BYTES}`,
    );
  }
  const isImage = kind === 'photo' ? isJpeg(bytes) : decodeSignature(bytes) !== null;
  if (!isImage) {
    throw new DomainError(
      'not_an_image',
      `the file is not a ${kind} of type ${MIME_TYPE_BY_ATTACHMENT_KIND[kind]}`,
    );
  }
}
