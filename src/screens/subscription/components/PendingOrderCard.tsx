import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactNode } from 'react';
import type { Schemas } from '../../../api/types';
import { Card, CardHeader, Column, Text } from '../../../components/common';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { formatIban } from '../subscription.view';

export function PendingOrderCard({ order }: { order: Schemas['PendingOrder'] }): ReactNode {
  const details = [
    { label: t('subscription.transfer.accountHolder'), value: order.accountHolder },
    { label: t('subscription.transfer.iban'), value: formatIban(order.iban) },
    { label: t('subscription.transfer.amount'), value: formatAmount(order.price) },
    { label: t('subscription.transfer.reference'), value: order.reference },
  ];
  return (
    <Card tone="warning">
      <CardHeader icon={Landmark} title={t('subscription.transfer.title')} />
      <Text color="textSecondary">
        {t('subscription.transfer.message', { monthCount: order.monthCount })}
      </Text>
      {details.map(({ label, value }) => (
        <Column key={label}>
          <Text variant="label">{label}</Text>
          <Text variant="rowTitle" selectable>
            {value}
          </Text>
        </Column>
      ))}
    </Card>
  );
}
