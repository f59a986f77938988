import { CASH_ENTRY_KINDS } from '@tezgah/domain';
import { z } from 'zod';
import { amountSchema, idSchema, nameSchema, noteSchema } from '../../http/fields.dto.js';
import { idInput, paymentInput } from './common.inputs.js';

const customerPaymentInput = paymentInput.extend({
  customerId: idSchema,
  workOrderId: idSchema.nullish(),
  note: noteSchema.nullish(),
});

export const cashInputs = {
  recordPayment: customerPaymentInput,
  recordRefund: customerPaymentInput,
  voidPayment: idInput,
  addCashEntry: paymentInput.extend({
    kind: z.enum(CASH_ENTRY_KINDS),
    category: nameSchema,
    note: noteSchema.nullish(),
  }),
  voidCashEntry: idInput,
  closeDay: idInput.extend({
    countedCash: amountSchema,
    note: noteSchema.nullish(),
  }),
  createCashCategory: idInput.extend({ name: nameSchema, kind: z.enum(CASH_ENTRY_KINDS) }),
  deleteCashCategory: idInput,
};
