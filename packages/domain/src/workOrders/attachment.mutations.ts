import { DomainError } from '../errors.ts';
import { MAX_PHOTO_COUNT } from '../limits.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { insertRecord, requireRecord } from '../store/recordStore.ts';
import type { Attachment } from './attachment.records.ts';
import { assertOpenWorkOrder } from './workOrderGuards.ts';

/**
 * A signature replaces the order's earlier one. A closed order accepts attachments, because an
 * offline phone can have taken them before it closed.
 */
async function addAttachment(
  { store, actor, occurredAt }: MutationContext,
  input: Pick<Attachment, 'id' | 'workOrderId' | 'kind'>,
): Promise<void> {
  const { workOrderId, kind } = input;
  await requireRecord(store, 'workOrders', workOrderId);
  const attachments = await store.list('attachments', 'workOrderId', workOrderId);
  const siblings = attachments.filter((sibling) => sibling.kind === kind && !sibling.deleted);

  if (kind === 'signature') {
    for (const signature of siblings) store.put('attachments', { ...signature, deleted: true });
  } else if (siblings.length >= MAX_PHOTO_COUNT) {
    throw new DomainError(
      'too_many_photos',
      `work order ${workOrderId} already has ${MAX_PHOTO_COUNT} photos`,
    );
  }
  await insertRecord(store, 'attachments', {
    ...input,
    at: occurredAt,
    memberId: actor.id,
    deleted: false,
  });
}

async function removeAttachment({ store }: MutationContext, { id }: IdInput): Promise<void> {
  const attachment = await requireRecord(store, 'attachments', id);
  if (attachment.deleted) return;
  assertOpenWorkOrder(await requireRecord(store, 'workOrders', attachment.workOrderId));
  store.put('attachments', { ...attachment, deleted: true });
}

export const attachmentMutations = {
  addAttachment: { permission: 'editRecords', handle: addAttachment },
  removeAttachment: { permission: 'editRecords', handle: removeAttachment },
} as const;
