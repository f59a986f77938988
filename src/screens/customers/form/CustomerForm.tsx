import type { Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { SectionTitle } from '../../../components/common';
import { FormScreen, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { CustomerBillingFields, CustomerContactFields } from './CustomerFields';
import { useCustomerForm } from './useCustomerForm';

interface CustomerFormProps {
  draft: Partial<Customer>;
  /** Shown above the inputs. */
  header?: ReactNode;
  onSaved: (customerId: string) => void;
}

export function CustomerForm({ draft, header, onSaved }: CustomerFormProps): ReactNode {
  const form = useCustomerForm({ draft, onSaved });
  return (
    <FormScreen
      title={t(draft.id ? 'customers.form.editTitle' : 'customers.form.createTitle')}
      form={form}
    >
      {header}
      <CustomerContactFields form={form} customerId={draft.id} />
      <TextField
        control={form.control}
        name="note"
        label={t('common.note')}
        placeholder={t('common.optional')}
      />
      <SectionTitle title={t('customers.form.billingSection')} />
      <CustomerBillingFields form={form} />
    </FormScreen>
  );
}
