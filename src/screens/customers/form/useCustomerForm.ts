import type { Customer } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import {
  customerFormSchema,
  toCustomerFormValues,
  type CustomerFormValues,
} from './customerForm.model';

interface CustomerFormOptions {
  /** The customer to edit or, with no `id`, the initial values of a new one. */
  draft: Partial<Customer>;
  onSaved: (customerId: string) => void;
}

export function useCustomerForm({
  draft,
  onSaved,
}: CustomerFormOptions): ValidatedForm<CustomerFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: customerFormSchema,
    defaultValues: toCustomerFormValues(draft),
    onSubmit: async (details) => {
      const id = draft.id ?? createId();
      await saveMutations({
        name: draft.id ? 'updateCustomer' : 'createCustomer',
        input: { ...details, id },
      });
      showToast(t('customers.form.saved'));
      onSaved(id);
    },
  });
}
