import { assertAttachmentFile, type AttachmentKind, type MutationDraft } from '@tezgah/domain';
import type { AttachmentFile } from '../../database/queries/attachment.queries';

export interface NewAttachment {
  workOrderId: string;
  kind: AttachmentKind;
  bytes: Uint8Array;
}

/** Returns the mutation that adds `attachment`, and the file that is saved with it. */
export function toAttachmentChange(
  { bytes, ...fields }: NewAttachment,
  id: string,
): { draft: MutationDraft; file: AttachmentFile } {
  assertAttachmentFile(fields.kind, bytes);
  return { draft: { name: 'addAttachment', input: { ...fields, id } }, file: { id, bytes } };
}
