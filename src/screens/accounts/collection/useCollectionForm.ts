import { skipToken } from '@reduxjs/toolkit/query';
import type { Customer } from '@tezgah/domain';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { createId } from '../../../platform/createId';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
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
  /** Null until a customer is chosen and loaded. */
  customer: Customer | null;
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
  const { currentData: customer = null } = useCustomerQuery(selectedCustomerId || skipToken);

  async function saveCollection(collection: z.output<typeof collectionFormSchema>): Promise<void> {
    const { customerId, method, note } = collection;
    const { paid } = settleCollection(customer?.balance ?? 0, collection);
    await saveMutations({
      name: 'recordPayment',
      input: { id: createId(), customerId, amount: paid, method, note },
    });
    showToast(t('accounts.collection.saved', { amount: formatAmount(paid) }));
    onSaved(customerId);
  }

  return { form, customer };
}
