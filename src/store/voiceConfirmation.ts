import type { MutationDraft } from '@tezgah/domain';
import { updateVoiceCommand, type VoiceCommand } from '../database/queries/voiceCommand.queries';
import type { SaveEffect } from '../sync/saveMutations';

/** A form can save more than its own record: an intake also creates its customer and deposit. */
const MUTATION_NAMES_BY_INTENT: Partial<Record<VoiceCommand['intent'], MutationDraft['name'][]>> = {
  new_work_order: ['createWorkOrder'],
  new_customer: ['createCustomer'],
  new_sale: ['createSale'],
  cash_entry: ['addCashEntry', 'recordPayment'],
};

/** Returns the record that a confirmed command opens; null stands for the cash box. */
function getRecordId(draft: MutationDraft): string | null {
  switch (draft.name) {
    case 'createWorkOrder':
    case 'createCustomer':
    case 'createSale':
      return draft.input.id;
    case 'recordPayment':
      return draft.input.customerId;
    default:
      return null;
  }
}

/** Confirms a command with the save of its record, so that no crash lets it be saved twice. */
export function createConfirmationEffect({ id, intent }: VoiceCommand): SaveEffect {
  return async (executor, drafts) => {
    const draft = drafts.find(({ name }) => MUTATION_NAMES_BY_INTENT[intent]?.includes(name));
    if (!draft) return;
    await updateVoiceCommand(
      executor,
      { id },
      { status: 'confirmed', recordId: getRecordId(draft) },
    );
  };
}
