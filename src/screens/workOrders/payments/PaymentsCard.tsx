import { isOpenStatus } from '@tezgah/domain';
import Plus from 'lucide-react-native/icons/plus';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { Card, CardHeader, Column, Text, ValueRow } from '../../../components/common';
import { t } from '../../../i18n';
import { DocumentPaymentRow } from '../../payments/DocumentPaymentRow';
import type { OrderProps } from '../orderProps';
import { DepositSheet } from './DepositSheet';
import { toAccountPostingView } from './settlement.view';

export function PaymentsCard({ order }: OrderProps): ReactNode {
  const { payments } = order;
  const [isDepositOpen, setIsDepositOpen] = useState(false);
  const isOpen = isOpenStatus(order.status);
  const accountPosting = toAccountPostingView(order);
  if (!isOpen && payments.length === 0 && !accountPosting) return null;

  const addAction = {
    icon: Plus,
    label: t('workOrders.payments.add'),
    isWriteAction: true,
    onPress: () => setIsDepositOpen(true),
  };
  return (
    <Card gap="sm">
      <CardHeader
        icon={Wallet}
        title={t('workOrders.payments.title')}
        action={isOpen ? addAction : undefined}
      />
      {payments.length > 0 && (
        <Column>
          {payments.map((payment) => (
            <DocumentPaymentRow key={payment.id} payment={payment} />
          ))}
        </Column>
      )}
      {isOpen && payments.length === 0 && (
        <Text color="textMuted">{t('workOrders.payments.empty')}</Text>
      )}
      {accountPosting && <ValueRow {...accountPosting} />}
      {isDepositOpen && <DepositSheet order={order} onClose={() => setIsDepositOpen(false)} />}
    </Card>
  );
}
