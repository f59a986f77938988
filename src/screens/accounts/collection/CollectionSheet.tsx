import type { Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatNameWithBalance } from '../../customers/customer.view';
import { CollectionFields } from './CollectionFields';
import { useCollectionForm } from './useCollectionForm';

interface CollectionSheetProps {
  customer: Customer;
  /** The customer's balance without the deposits of open orders. */
  balance: number;
  onClose: () => void;
}

/** Takes a collection from `customer`, starting from their whole debt. */
export function CollectionSheet({ customer, balance, onClose }: CollectionSheetProps): ReactNode {
  const { id, name } = customer;
  const formState = useCollectionForm(
    { customerId: id, amount: balance > 0 ? balance : undefined },
    onClose,
  );
  return (
    <FormSheet
      title={t('accounts.collection.title')}
      subtitle={formatNameWithBalance({ name, balance })}
      form={formState.form}
      submitButton={{ label: t('accounts.collection.submit') }}
      onClose={onClose}
    >
      <CollectionFields {...formState} />
    </FormSheet>
  );
}
