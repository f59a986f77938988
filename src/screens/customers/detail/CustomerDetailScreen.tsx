import type { Customer } from '@tezgah/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import { ChipSelector } from '../../../components/forms';
import { QueryScreen, Screen } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatPhone } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import {
  useCustomerDevicesQuery,
  useCustomerQuery,
} from '../../../store/endpoints/customer.endpoints';
import { useWorkOrderCountQuery } from '../../../store/endpoints/workOrderList.endpoints';
import { useShop } from '../../../store/shopContext';
import { DeviceList } from '../../devices/components/DeviceList';
import { WorkOrderHistory } from '../../workOrders/components/WorkOrderHistory';
import { CallButton } from '../components/CallButton';
import { CustomerMenu } from './CustomerMenu';

function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const { today } = useShop();
  const [tab, setTab] = useState<'orders' | 'devices'>('orders');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { data: orderCount } = useWorkOrderCountQuery({
    customerId: customer.id,
    filter: 'all',
    today,
  });
  const { data: devices } = useCustomerDevicesQuery(customer.id);

  const header = (
    <>
      {customer.deleted && (
        <Banner tone="neutral" icon={Trash} message={t('customers.deletion.notice')} />
      )}
      <ChipSelector
        options={[
          { value: 'orders', label: t('customers.tabs.orders'), count: orderCount },
          { value: 'devices', label: t('customers.tabs.devices'), count: devices?.length },
        ]}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <Screen
      title={customer.name}
      subtitle={formatPhone(customer.phone)}
      actions={
        <>
          <CallButton phone={customer.phone} />
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setIsMenuOpen(true)}
          />
        </>
      }
    >
      {tab === 'orders' && <WorkOrderHistory customerId={customer.id} header={header} />}
      {tab === 'devices' && <DeviceList customerId={customer.id} header={header} />}
      {isMenuOpen && <CustomerMenu customer={customer} onClose={() => setIsMenuOpen(false)} />}
    </Screen>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactNode {
  return (
    <QueryScreen query={useCustomerQuery(route.params.id)} title={t('customers.customer')}>
      {(customer) => <CustomerDetail customer={customer} />}
    </QueryScreen>
  );
}
