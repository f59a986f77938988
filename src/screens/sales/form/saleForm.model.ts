import {
  priceLines,
  sumLineAmounts,
  type Discount,
  type LineInput,
  type PayMethod,
} from '@tezgah/domain';
import { z } from 'zod';
import { createId } from '../../../platform/createId';
import { tenderSchema, toTenderValues, validateTender } from '../../payments/tender.model';

/** The initial values of a new sale. */
export interface SaleDraft {
  customerId?: string | null;
  lines?: Omit<LineInput, 'id'>[];
  payMethod?: PayMethod;
}

/** Each line and the discount have been validated by the sheet in which they were typed. */
export const saleFormSchema = z
  .object({
    customerId: z.string().nullable(),
    lines: z.array(z.custom<LineInput>()).min(1),
    discount: z.custom<Discount>().nullable(),
    tender: tenderSchema,
  })
  .transform(({ tender, ...sale }, context) => {
    const amountDue = sumLineAmounts(priceLines(sale.lines, sale.discount)).gross;
    const terms = { amountDue, hasCustomer: sale.customerId !== null };
    return { sale, tender: validateTender(tender, terms, context) };
  });

export type SaleFormValues = z.input<typeof saleFormSchema>;

export function toSaleFormValues({ customerId, lines = [], payMethod }: SaleDraft): SaleFormValues {
  return {
    customerId: customerId ?? null,
    lines: lines.map((line) => ({ ...line, id: createId() })),
    discount: null,
    tender: toTenderValues(payMethod),
  };
}
