import type { Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Avatar, Text } from '../../../components/common';
import { RecordCard } from '../../../components/list';
import { formatBalanceBreakdown } from '../../accounts/account.view';
import { useAccountBalance } from '../../accounts/useAccountBalance';
import { toCustomerCardView } from '../customer.view';

export function CustomerCard({
  customer,
  onPress,
}: {
  customer: Customer;
  onPress: () => void;
}): ReactNode {
  const breakdown = formatBalanceBreakdown(useAccountBalance(customer));
  return (
    <RecordCard
      leading={<Avatar name={customer.name} />}
      onPress={onPress}
      {...toCustomerCardView(customer)}
    >
      {breakdown ? (
        <Text variant="metadata" align="right">
          {breakdown}
        </Text>
      ) : null}
    </RecordCard>
  );
}
