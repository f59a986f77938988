import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { Card, CardHeader, Column } from '../../../components/common';
import { ListRow } from '../../../components/list';
import type { SaleDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import { useShop } from '../../../store/shopContext';
import { toReturnRowView } from './saleDetail.view';

export function SaleReturnsCard({ sale }: { sale: SaleDetail }): ReactNode {
  const { today } = useShop();
  // A return that another phone had already made has no lines; its refund is among the payments.
  const returns = sale.returns.filter(({ lines }) => lines.length > 0);
  if (returns.length === 0) return null;

  return (
    <Card gap="sm">
      <CardHeader icon={Undo2} title={t('sales.detail.returns')} />
      <Column>
        {returns.map((saleReturn) => (
          <ListRow key={saleReturn.id} {...toReturnRowView(saleReturn, sale.payments, today)} />
        ))}
      </Column>
    </Card>
  );
}
