import {
  getBalanceWithoutDeposits,
  getResultingAccount,
  PAYMENT_METHODS,
  settleTender,
  type AccountBalance,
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
  resultingAccount: AccountBalance;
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

/** Returns what a collection can ask for. An open order's deposit pays that order, not a debt. */
export function getCollectibleAmount(account: AccountBalance): number {
  return Math.max(getBalanceWithoutDeposits(account), 0);
}

/** A customer with nothing to collect gets no change: all that they pay is an advance. */
export function settleCollection(
  account: AccountBalance,
  { amount, method, shouldKeepChange }: CollectionTender,
): SettledCollection {
  const collectibleAmount = getCollectibleAmount(account);
  const { paid, change } =
    collectibleAmount > 0 && !shouldKeepChange
      ? settleTender(collectibleAmount, { [method]: amount })
      : { paid: amount, change: 0 };
  const resultingAccount = getResultingAccount(account, { total: 0, paid, deposit: 0 });
  return { paid, change, resultingAccount };
}
