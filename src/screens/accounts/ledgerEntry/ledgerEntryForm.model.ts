import { negateValue } from '@tezgah/domain';
import { z } from 'zod';
import { allowEmpty, noteSchema, positiveAmountSchema } from '../../../components/forms/schemas';

export const ledgerEntryFormSchema = z
  .object({
    side: z.enum(['debit', 'credit']),
    amount: positiveAmountSchema,
    isOpeningBalance: z.boolean(),
    note: allowEmpty(noteSchema),
  })
  .transform(({ side, amount, ...entry }) => ({
    ...entry,
    amount: side === 'debit' ? amount : negateValue(amount),
  }));

export type LedgerEntryFormValues = z.input<typeof ledgerEntryFormSchema>;
