import type { Mutation, MutationInput, MutationName } from '@tezgah/domain';
import { z } from 'zod';
import { idSchema, instantSchema } from '../http/fields.dto.js';
import { createValidationError } from '../http/validation.js';
import { businessInputs } from './inputs/business.inputs.js';
import { cashInputs } from './inputs/cash.inputs.js';
import { customerInputs } from './inputs/customer.inputs.js';
import { invoiceInputs } from './inputs/invoice.inputs.js';
import { saleInputs } from './inputs/sale.inputs.js';
import { stockInputs } from './inputs/stock.inputs.js';
import { workOrderInputs } from './inputs/workOrder.inputs.js';

/** The type check fails unless every mutation has a schema that yields its handler's input. */
const INPUT_SCHEMAS: { [Name in MutationName]: z.ZodType<MutationInput<Name>> } = {
  ...businessInputs,
  ...customerInputs,
  ...workOrderInputs,
  ...stockInputs,
  ...saleInputs,
  ...cashInputs,
  ...invoiceInputs,
};

const variants = Object.entries(INPUT_SCHEMAS).map(([name, input]) =>
  z.object({ id: idSchema, name: z.literal(name), input, occurredAt: instantSchema }),
);
type Variant = (typeof variants)[number];

export const mutationSchema = z
  .discriminatedUnion('name', variants as [Variant, ...Variant[]], 'name is not a known mutation')
  .meta({ id: 'Mutation' });

export function parseMutation(value: unknown): Mutation {
  const result = mutationSchema.safeParse(value);
  if (!result.success) throw createValidationError(result.error.issues);
  // `Object.entries` loses the pairing of names and inputs that `INPUT_SCHEMAS` guarantees.
  return result.data as Mutation;
}
