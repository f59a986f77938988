import type { ReactNode } from 'react';
import { ChipSelector } from '../../../components/forms';
import { t } from '../../../i18n';
import { useCustomerDevicesQuery } from '../../../store/endpoints/customer.endpoints';
import { useCustomerPaymentCountQuery } from '../../../store/endpoints/payment.endpoints';
import { useCustomerSaleCountQuery } from '../../../store/endpoints/sale.endpoints';
import { useWorkOrderCountQuery } from '../../../store/endpoints/workOrderList.endpoints';
import { useShop } from '../../../store/shopContext';

const CUSTOMER_TABS = [
  'ledger',
  'orders',
  'devices',
  'sales',
  'payments',
  'invoices',
  'profile',
] as const;
export type CustomerTab = (typeof CUSTOMER_TABS)[number];

interface CustomerTabsProps {
  customerId: string;
  value: CustomerTab;
  onChange: (tab: CustomerTab) => void;
}

export function CustomerTabs({ customerId, value, onChange }: CustomerTabsProps): ReactNode {
  const { today } = useShop();
  const countByTab: Partial<Record<CustomerTab, number>> = {
    orders: useWorkOrderCountQuery({ customerId, filter: 'all', today }).data,
    devices: useCustomerDevicesQuery(customerId).data?.length,
    sales: useCustomerSaleCountQuery(customerId).data,
    payments: useCustomerPaymentCountQuery(customerId).data,
  };
  const options = CUSTOMER_TABS.map((tab) => ({
    value: tab,
    label: t(`customers.tabs.${tab}`),
    count: countByTab[tab] || undefined,
  }));
  return <ChipSelector options={options} value={value} onChange={onChange} />;
}
