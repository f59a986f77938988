import { getAmountDue } from '@tezgah/domain';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column } from '../../../components/common';
import { ListRow } from '../../../components/list';
import type { SaleDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { DocumentPaymentRow } from '../../payments/DocumentPaymentRow';
import { ICON_BY_PAY_METHOD } from '../../payments/payment.view';

/** The payments and refunds of `sale`, and what it left on the customer's account. */
export function SalePaymentsCard({ sale }: { sale: SaleDetail }): ReactNode {
  const accountAmount = getAmountDue(sale);
  if (sale.payments.length === 0 && accountAmount === 0) return null;

  return (
    <Card gap="sm">
      <CardHeader icon={Wallet} title={t('sales.payment')} />
      <Column>
        {sale.payments.map((payment) => (
          <DocumentPaymentRow key={payment.id} payment={payment} />
        ))}
        {accountAmount > 0 && (
          <ListRow
            icon={ICON_BY_PAY_METHOD.account}
            tone="warning"
            title={t('common.payMethods.account')}
            subtitle={t('sales.detail.postedToAccount')}
            value={formatAmount(accountAmount)}
            valueColor="warning"
          />
        )}
      </Column>
    </Card>
  );
}
