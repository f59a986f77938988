import HandCoins from 'lucide-react-native/icons/hand-coins';
import { useState, type ReactNode } from 'react';
import { ListRow, PagedList } from '../../../components/list';
import type { PaymentRow } from '../../../database/queries/payment.queries';
import { t } from '../../../i18n';
import { useCustomerPaymentsInfiniteQuery } from '../../../store/endpoints/payment.endpoints';
import { useShop } from '../../../store/shopContext';
import { toPaymentRowView } from '../account.view';
import { PaymentDetailSheet } from './PaymentDetailSheet';

interface CustomerPaymentListProps {
  customerId: string;
  header: ReactNode;
}

/** A customer's payments and refunds, under `header`. */
export function CustomerPaymentList({ customerId, header }: CustomerPaymentListProps): ReactNode {
  const { today } = useShop();
  const paymentsQuery = useCustomerPaymentsInfiniteQuery(customerId);
  const [selectedPayment, setSelectedPayment] = useState<PaymentRow | null>(null);
  return (
    <>
      <PagedList
        query={paymentsQuery}
        header={header}
        isJoined
        renderRow={(payment) => (
          <ListRow
            {...toPaymentRowView(payment, today)}
            onPress={() => setSelectedPayment(payment)}
          />
        )}
        emptyState={{
          icon: HandCoins,
          title: t('accounts.payments.emptyTitle'),
          message: t('accounts.payments.emptyMessage'),
        }}
      />
      {selectedPayment && (
        <PaymentDetailSheet payment={selectedPayment} onClose={() => setSelectedPayment(null)} />
      )}
    </>
  );
}
