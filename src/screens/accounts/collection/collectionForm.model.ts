import {
  getAmountDue,
  getOverpaidAmount,
  PAYMENT_METHODS,
  settleTender,
  type PaymentMethod,
} from '@tezgah/domain';
import { z } from 'zod';
import { allowEmpty, noteSchema, positiveAmountSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatAmountInput } from '../../../i18n/format';

/** The initial values of a collection. */
export interface CollectionDraft {
  customerId?: string;
  amount?: number;
  method?: PaymentMethod;
  note?: string;
}

interface CollectionTender {
  /** What the customer hands over. */
  amount: number;
  method: PaymentMethod;
  /** Whether cash above the debt stays on the account rather than going back as change. */
  shouldKeepChange: boolean;
}

interface SettledCollection {
  /** The amount to record. */
  paid: number;
  change: number;
  remainingDebt: number;
  /** The customer's whole advance after the collection. */
  advance: number;
}

export const collectionFormSchema = z.object({
  customerId: z.string().min(1, { error: () => t('accounts.collection.customerRequired') }),
  amount: positiveAmountSchema,
  method: z.enum(PAYMENT_METHODS),
  shouldKeepChange: z.boolean(),
  note: allowEmpty(noteSchema),
});

export type CollectionFormValues = z.input<typeof collectionFormSchema>;

export function toCollectionFormValues(draft: CollectionDraft): CollectionFormValues {
  return {
    customerId: draft.customerId ?? '',
    amount: formatAmountInput(draft.amount),
    method: draft.method ?? 'cash',
    shouldKeepChange: false,
    note: draft.note ?? '',
  };
}

/** A customer whose `balance` holds no debt gets no change: all that they pay is an advance. */
export function settleCollection(
  balance: number,
  { amount, method, shouldKeepChange }: CollectionTender,
): SettledCollection {
  const { paid, change } =
    balance > 0 && !shouldKeepChange
      ? settleTender(balance, { [method]: amount })
      : { paid: amount, change: 0 };
  const account = { total: balance, paid };
  return {
    paid,
    change,
    remainingDebt: getAmountDue(account),
    advance: getOverpaidAmount(account),
  };
}
