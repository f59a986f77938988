import type { Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../components/common';
import { QueryFallback } from '../../../components/feedback';
import { Field, PhoneField, TextField } from '../../../components/forms';
import { t } from '../../../i18n';
import { useReturningCustomersQuery } from '../../../store/endpoints/workOrder.endpoints';
import type { IntakeFormValues } from './intake.model';
import { NEW_RECORD, toNameSearch } from './intakeSelection.model';
import { ReturningCustomerCard } from './ReturningCustomerCard';
import type { IntakeSelection } from './useIntakeSelection';

/** Names a new customer, and finds a stored one whose number the user does not have. */
function NameLookup({ onSelect }: { onSelect: (customer: Customer) => void }): ReactNode {
  const { control } = useFormContext<IntakeFormValues>();
  const [name, phone] = useWatch({ control, name: ['customer.name', 'customer.phone'] });
  const { data: matches } = useReturningCustomersQuery({
    search: toNameSearch({ name, phone }),
  });
  return (
    <>
      <TextField
        control={control}
        name="customer.name"
        label={t('customers.form.name')}
        placeholder={t(phone === '' ? 'intake.nameOrSearch' : 'intake.newCustomerName')}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
      {matches?.map((customer) => (
        <ReturningCustomerCard
          key={customer.id}
          customer={customer}
          isSelected={false}
          onSelect={onSelect}
        />
      ))}
    </>
  );
}

interface CustomerSectionProps {
  selection: IntakeSelection;
  shouldFocusPhone: boolean;
}

export function CustomerSection({ selection, shouldFocusPhone }: CustomerSectionProps): ReactNode {
  const { matchesQuery, customerSelection, selectCustomer, selectNewCustomer } = selection;
  const { control } = useFormContext<IntakeFormValues>();
  const { error } = useController({ control, name: 'customer.selection' }).fieldState;
  const matches = matchesQuery.data ?? [];
  const isNewCustomer = customerSelection === NEW_RECORD;
  const newCustomerButton = (
    <Button
      variant="text"
      size="compact"
      label={t('intake.otherCustomer')}
      onPress={selectNewCustomer}
    />
  );

  return (
    <>
      <PhoneField
        control={control}
        name="customer.phone"
        label={t('intake.phone')}
        autoFocus={shouldFocusPhone}
        trailing={matches.length > 0 && !isNewCustomer && newCustomerButton}
      />
      {error && <Field error={error.message} />}
      {matchesQuery.error ? <QueryFallback query={matchesQuery} /> : null}
      {matches.map((customer) => (
        <ReturningCustomerCard
          key={customer.id}
          customer={customer}
          isSelected={customer.id === customerSelection}
          onSelect={selectCustomer}
        />
      ))}
      {isNewCustomer && <NameLookup onSelect={selectCustomer} />}
    </>
  );
}
