import type { MutationDraft } from '@tezgah/domain';
import { use } from 'react';
import { createId } from '../../platform/createId';
import { SaveEffectContext, useServices } from '../../store/hooks';
import { requireWorkspace } from '../../store/services';
import { toAttachmentChange, type NewAttachment } from './attachment.model';

/** Returns the function that saves `attachments` in one transaction with their `precedingDrafts`. */
export function useSaveAttachments(): (
  attachments: NewAttachment[],
  precedingDrafts?: MutationDraft[],
) => Promise<void> {
  const services = useServices();
  const runEffect = use(SaveEffectContext);
  return async (attachments, precedingDrafts = []) => {
    const changes = attachments.map((attachment) => toAttachmentChange(attachment, createId()));
    await requireWorkspace(services).saveMutations(
      [...precedingDrafts, ...changes.map(({ draft }) => draft)],
      changes.map(({ file }) => file),
      runEffect,
    );
  };
}
