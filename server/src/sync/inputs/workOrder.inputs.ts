import {
  ATTACHMENT_KINDS,
  isValidScreenLock,
  OPEN_STATUSES,
  SCREEN_LOCK_KINDS,
  TRACKING_TOKEN_PATTERN,
} from '@tezgah/domain';
import { z } from 'zod';
import {
  amountSchema,
  balanceSchema,
  daySchema,
  idSchema,
  noteSchema,
} from '../../http/fields.dto.js';
import { discountInput, idInput, lineInput } from './common.inputs.js';

const workOrderInput = idInput.extend({
  fault: noteSchema.min(1),
  accessories: noteSchema.optional(),
  estimate: amountSchema.nullish(),
  dueDate: daySchema.nullish(),
});

const screenLockCredentialInput = z
  .object({ kind: z.enum(SCREEN_LOCK_KINDS), secret: z.string() })
  .refine(isValidScreenLock, 'secret must be valid for its kind');

export const workOrderInputs = {
  createWorkOrder: workOrderInput.extend({
    customerId: idSchema,
    deviceId: idSchema,
    assignedMemberId: idSchema.nullish(),
    trackingToken: z
      .string()
      .toLowerCase()
      .regex(TRACKING_TOKEN_PATTERN, 'must be 32 hex digits')
      .nullish(),
    warrantyOfId: idSchema.nullish(),
  }),
  updateWorkOrder: workOrderInput.partial({ fault: true }),
  assignWorkOrder: idInput.extend({ assignedMemberId: idSchema.nullable() }),
  addWorkOrderNote: idInput.extend({ workOrderId: idSchema, text: noteSchema.min(1) }),
  setWorkOrderStatus: idInput.extend({ status: z.enum(OPEN_STATUSES) }),
  deliverWorkOrder: idInput.extend({
    expectedTotal: amountSchema,
    expectedPaid: balanceSchema.optional(),
    shouldPostRemainder: z.boolean(),
  }),
  cancelWorkOrder: idInput,
  addWorkOrderLine: lineInput.extend({ workOrderId: idSchema }),
  updateWorkOrderLine: lineInput
    .omit({ kind: true, stockItemId: true })
    .partial()
    .extend(idInput.shape),
  removeWorkOrderLine: idInput,
  setWorkOrderDiscount: idInput.extend({ discount: discountInput.nullable() }),
  addAttachment: idInput.extend({ workOrderId: idSchema, kind: z.enum(ATTACHMENT_KINDS) }),
  removeAttachment: idInput,
  setScreenLock: z.object({
    workOrderId: idSchema,
    credential: screenLockCredentialInput.nullable(),
  }),
};
