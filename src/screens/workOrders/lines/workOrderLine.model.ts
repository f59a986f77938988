import type { LineInput, MutationDraft, WorkOrder } from '@tezgah/domain';
import { t } from '../../../i18n';
import type { LineDraft } from '../../lines/lineForm.model';

/** Returns the mutation that saves `line`, which the user made from `draft`. */
export function toLineMutation(
  workOrderId: string,
  draft: LineDraft,
  line: LineInput,
): MutationDraft {
  if (!draft.id) return { name: 'addWorkOrderLine', input: { ...line, workOrderId } };
  const { id, description, qty, unitPrice, unitCost, vatRate, priceIncludesVat } = line;
  return {
    name: 'updateWorkOrderLine',
    input: { id, description, qty, unitPrice, unitCost, vatRate, priceIncludesVat },
  };
}

/** Returns the labour line for an order that has none, priced at its gross estimate if any. */
export function toRepairFeeDraft({ estimate }: Pick<WorkOrder, 'estimate'>): LineDraft {
  const draft: LineDraft = { kind: 'labour', description: t('workOrders.lines.repairFee') };
  return estimate ? { ...draft, unitPrice: estimate, priceIncludesVat: true } : draft;
}
