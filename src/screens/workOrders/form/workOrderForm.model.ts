import type { WorkOrderDetails } from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  amountSchema,
  noteSchema,
  requiredNoteSchema,
} from '../../../components/forms/schemas';
import { formatAmountInput } from '../../../i18n/format';

export const workOrderFormSchema = z.object({
  fault: requiredNoteSchema,
  accessories: noteSchema,
  estimate: allowEmpty(amountSchema),
  dueDate: z.string().nullable(),
});

export type WorkOrderFormValues = z.input<typeof workOrderFormSchema>;

export function toWorkOrderFormValues(details: Partial<WorkOrderDetails>): WorkOrderFormValues {
  return {
    fault: details.fault ?? '',
    accessories: details.accessories ?? '',
    estimate: formatAmountInput(details.estimate),
    dueDate: details.dueDate ?? null,
  };
}
