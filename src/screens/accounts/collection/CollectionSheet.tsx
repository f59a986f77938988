import type { AccountBalance, Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAccountLine } from '../account.view';
import { CollectionFields } from './CollectionFields';
import { getCollectibleAmount } from './collectionForm.model';
import { useCollectionForm } from './useCollectionForm';

interface CollectionSheetProps {
  customer: Customer;
  account: AccountBalance;
  onClose: () => void;
}

/** Takes a collection from `customer`, starting from all that can be collected. */
export function CollectionSheet({ customer, account, onClose }: CollectionSheetProps): ReactNode {
  const { id, name } = customer;
  const formState = useCollectionForm(
    { customerId: id, amount: getCollectibleAmount(account) || undefined },
    onClose,
  );
  return (
    <FormSheet
      title={t('accounts.collection.title')}
      subtitle={formatAccountLine(name, account)}
      form={formState.form}
      submitButton={{ label: t('accounts.collection.submit') }}
      onClose={onClose}
    >
      <CollectionFields {...formState} />
    </FormSheet>
  );
}
