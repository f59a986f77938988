import type { Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Avatar } from '../../../components/common';
import { RecordCard } from '../../../components/list';
import { toCustomerCardView } from '../customer.view';

export function CustomerCard({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactNode {
  return (
    <RecordCard
      leading={<Avatar name={customer.name} />}
      onPress={onPress}
      {...toCustomerCardView(customer)}
    />
  );
}
