import type { Payment } from '@tezgah/domain';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { IconButton } from '../../components/common';
import { t } from '../../i18n';
import { formatAmount } from '../../i18n/format';
import { useVoidPayment } from './useVoidPayment';

/** Renders nothing for a payment that the member may not void. */
export function VoidPaymentButton({ payment }: { payment: Payment }): ReactNode {
  const { canVoidPayment, voidPayment } = useVoidPayment();
  if (!canVoidPayment(payment)) return null;
  return (
    <IconButton
      icon={Undo2}
      variant="plain"
      label={`${t(`payments.void.${payment.kind}.action`)}: ${formatAmount(payment.amount)}`}
      onPress={() => voidPayment(payment)}
      isWriteAction
    />
  );
}
