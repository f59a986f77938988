import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ValueRow } from '../../../components/common';
import type { PaymentRow } from '../../../database/queries/payment.queries';
import { t } from '../../../i18n';
import { formatAmount, formatPaymentTitle } from '../../../i18n/format';
import { EntrySheet } from '../../entries/EntrySheet';
import { useVoidPayment } from '../../payments/useVoidPayment';
import { formatPaymentDocument } from '../account.view';

interface PaymentDetailSheetProps {
  payment: PaymentRow;
  onClose: () => void;
}

export function PaymentDetailSheet({ payment, onClose }: PaymentDetailSheetProps): ReactNode {
  const { kind, amount, method, saleId, workOrderId } = payment;
  const navigation = useNavigation();
  const { voidPayment } = useVoidPayment();
  const documentTitle = formatPaymentDocument(payment);

  function openDocument(): void {
    if (saleId) navigation.navigate('SaleDetail', { id: saleId });
    if (workOrderId) navigation.navigate('WorkOrderDetail', { id: workOrderId });
  }

  return (
    <EntrySheet
      title={formatPaymentTitle(payment)}
      entry={payment}
      isVoided={payment.voidedAt !== null}
      linkAction={
        documentTitle
          ? { label: t('accounts.entry.openDocument', { documentTitle }), onPress: openDocument }
          : undefined
      }
      voidAction={{ label: t(`payments.void.${kind}.action`), onPress: () => voidPayment(payment) }}
      onClose={onClose}
    >
      <ValueRow label={t('accounts.amount')} value={formatAmount(amount)} isEmphasized />
      <ValueRow label={t('common.paymentMethod')} value={t(`common.payMethods.${method}`)} />
    </EntrySheet>
  );
}
