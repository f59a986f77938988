import { skipToken } from '@reduxjs/toolkit/query';
import type { AccountBalance } from '@tezgah/domain';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { createId } from '../../../platform/createId';
import { useAccountSummaryQuery } from '../../../store/endpoints/ledger.endpoints';
import { useSaveMutations } from '../../../store/hooks';
import {
  collectionFormSchema,
  settleCollection,
  toCollectionFormValues,
  type CollectionDraft,
  type CollectionFormValues,
} from './collectionForm.model';

export interface CollectionFormState {
  form: ValidatedForm<CollectionFormValues>;
  /** Undefined until a customer is chosen and loaded. */
  account: AccountBalance | undefined;
}

export function useCollectionForm(
  draft: CollectionDraft,
  onSaved: (customerId: string) => void,
): CollectionFormState {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  const form = useValidatedForm({
    schema: collectionFormSchema,
    defaultValues: toCollectionFormValues(draft),
    onSubmit: saveCollection,
  });
  const selectedCustomerId = useWatch({ control: form.control, name: 'customerId' });
  const { currentData: account } = useAccountSummaryQuery(selectedCustomerId || skipToken);

  async function saveCollection(collection: z.output<typeof collectionFormSchema>): Promise<void> {
    const { customerId, method, note } = collection;
    const paid = account ? settleCollection(account, collection).paid : collection.amount;
    await saveMutations({
      name: 'recordPayment',
      input: { id: createId(), customerId, amount: paid, method, note },
    });
    showToast(t('accounts.collection.saved', { amount: formatAmount(paid) }));
    onSaved(customerId);
  }

  return { form, account };
}
