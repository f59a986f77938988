import { isValidBuyerTaxId } from '@tezgah/domain';
import { z } from 'zod';
import {
  emailSchema,
  idSchema,
  nameSchema,
  noteSchema,
  phoneSchema,
  shortTextSchema,
  signedAmountSchema,
} from '../../http/fields.dto.js';
import { idInput } from './common.inputs.js';

const customerInput = idInput.extend({
  name: nameSchema,
  phone: phoneSchema,
  taxIdOrNationalId: z.string().refine(isValidBuyerTaxId, 'must be a valid VKN or TCKN').nullish(),
  taxOffice: shortTextSchema.nullish(),
  email: emailSchema.nullish(),
  address: noteSchema.nullish(),
  district: shortTextSchema.nullish(),
  city: shortTextSchema.nullish(),
  note: noteSchema.nullish(),
});

const deviceInput = idInput.extend({
  type: nameSchema,
  brand: shortTextSchema,
  model: shortTextSchema,
  serial: shortTextSchema.nullish(),
  note: noteSchema.nullish(),
});

export const customerInputs = {
  createCustomer: customerInput,
  updateCustomer: customerInput,
  deleteCustomer: idInput,
  createDevice: deviceInput.extend({ customerId: idSchema }),
  updateDevice: deviceInput,
  deleteDevice: idInput,
  addLedgerEntry: idInput.extend({
    customerId: idSchema,
    amount: signedAmountSchema.refine((amount) => amount !== 0, 'must not be 0'),
    note: noteSchema.nullish(),
    isOpeningBalance: z.boolean().optional(),
  }),
  voidLedgerEntry: idInput,
};
