import { useNavigation } from '@react-navigation/native';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import type { ReactNode } from 'react';
import { Card, CardHeader } from '../../../components/common';
import type { SaleDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import { CustomerCard } from '../../customers/components/CustomerCard';
import { FlagNotices } from '../../flags/FlagNotices';
import { InvoiceLink } from '../../invoices/components/InvoiceLink';
import { DocumentLines } from '../../lines/DocumentLines';
import { SalePaymentsCard } from './SalePaymentsCard';
import { SaleReturnsCard } from './SaleReturnsCard';

/** What the receipt and the detail screen both show of `sale`. */
export function SaleCards({ sale }: { sale: SaleDetail }): ReactNode {
  const navigation = useNavigation();
  const { customer } = sale;
  return (
    <>
      <FlagNotices refId={sale.id} />
      {customer && (
        <CustomerCard
          customer={customer}
          onPress={() => navigation.navigate('CustomerDetail', { id: customer.id })}
        />
      )}
      <InvoiceLink refType="sale" refId={sale.id} />
      <Card gap="sm">
        <CardHeader icon={ShoppingBag} title={t('sales.detail.items')} />
        <DocumentLines lines={sale.lines} />
      </Card>
      <SaleReturnsCard sale={sale} />
      <SalePaymentsCard sale={sale} />
    </>
  );
}
