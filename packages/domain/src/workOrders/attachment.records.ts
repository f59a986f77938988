import type { Instant } from '../calendar/shopDay.ts';

export const ATTACHMENT_KINDS = ['photo', 'signature'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

/** A photo or signature of a work order. Its file travels apart from the synced records. */
export interface Attachment {
  id: string;
  workOrderId: string;
  kind: AttachmentKind;
  at: Instant;
  memberId: string;
  deleted: boolean;
}
