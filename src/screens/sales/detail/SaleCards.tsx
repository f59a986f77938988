import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import type { SaleDetail } from '../../../database/queries/sale.queries';
import { CustomerCard } from '../../customers/components/CustomerCard';
import { FlagNotices } from '../../flags/FlagNotices';
import { InvoiceLink } from '../../invoices/components/InvoiceLink';
import { SaleLinesCard } from './SaleLinesCard';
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
      <SaleLinesCard lines={sale.lines} />
      <SaleReturnsCard sale={sale} />
      <SalePaymentsCard sale={sale} />
    </>
  );
}
