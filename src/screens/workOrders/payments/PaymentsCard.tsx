import { isOpenStatus, type Payment } from '@tezgah/domain';
import Plus from 'lucide-react-native/icons/plus';
import Undo from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useState, type ReactNode } from 'react';
import { Card, CardHeader, Column, IconButton, Text, ValueRow } from '../../../components/common';
import { ListRow } from '../../../components/list';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import { useVoidPayment } from '../../payments/useVoidPayment';
import type { OrderProps } from '../orderProps';
import { DepositSheet } from './DepositSheet';
import { toAccountPostingView, toPaymentRow } from './settlement.view';

function PaymentRow({ payment }: { payment: Payment }): ReactNode {
  const { today } = useShop();
  const { canVoidPayment, voidPayment } = useVoidPayment();
  const voidButton = (
    <IconButton
      icon={Undo}
      variant="plain"
      label={`${t(`payments.void.${payment.kind}.action`)}: ${formatAmount(payment.amount)}`}
      onPress={() => voidPayment(payment)}
      isWriteAction
    />
  );
  return (
    <ListRow {...toPaymentRow(payment, today)} trailing={canVoidPayment(payment) && voidButton} />
  );
}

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
            <PaymentRow key={payment.id} payment={payment} />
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
