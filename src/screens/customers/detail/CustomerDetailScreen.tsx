import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@tezgah/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { Banner } from '../../../components/feedback';
import { QueryScreen, Screen } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatPhone, truncateNote } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useCustomerQuery } from '../../../store/endpoints/customer.endpoints';
import { BalanceCard } from '../../accounts/components/BalanceCard';
import { CustomerPaymentList } from '../../accounts/components/CustomerPaymentList';
import { LedgerList } from '../../accounts/components/LedgerList';
import { LedgerEntryFormSheet } from '../../accounts/ledgerEntry/LedgerEntryFormSheet';
import { DeviceList } from '../../devices/components/DeviceList';
import { FlagNotices } from '../../flags/FlagNotices';
import { CustomerInvoiceList } from '../../invoices/components/CustomerInvoiceList';
import { CustomerSaleList } from '../../sales/components/CustomerSaleList';
import { WorkOrderHistory } from '../../workOrders/components/WorkOrderHistory';
import { CallButton } from '../components/CallButton';
import { CustomerMenu } from './CustomerMenu';
import { CustomerProfile } from './CustomerProfile';
import { CustomerTabs, type CustomerTab } from './CustomerTabs';

const MAX_BANNER_NOTE_LENGTH = 100;

function CustomerDetail({ customer }: { customer: Customer }): ReactNode {
  const { id, name, phone, note } = customer;
  const navigation = useNavigation();
  const [tab, setTab] = useState<CustomerTab>('ledger');
  const [sheet, setSheet] = useState<'menu' | 'manualEntry' | 'openingBalance' | null>(null);
  const closeSheet = (): void => setSheet(null);

  const header = (
    <>
      {customer.deleted && (
        <Banner tone="neutral" icon={Trash} message={t('customers.deletion.notice')} />
      )}
      <FlagNotices refId={id} />
      {note ? (
        <Banner
          tone="info"
          icon={StickyNote}
          message={truncateNote(note, MAX_BANNER_NOTE_LENGTH)}
        />
      ) : null}
      <BalanceCard customer={customer} />
      <CustomerTabs customerId={id} value={tab} onChange={setTab} />
    </>
  );

  return (
    <Screen
      title={name}
      subtitle={formatPhone(phone)}
      actions={
        <>
          <CallButton phone={phone} />
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setSheet('menu')}
          />
        </>
      }
    >
      {tab === 'ledger' && (
        <LedgerList customerId={id} header={header} onAddEntry={() => setSheet('openingBalance')} />
      )}
      {tab === 'orders' && (
        <WorkOrderHistory
          customerId={id}
          header={header}
          emptyAction={{
            label: t('workOrders.add'),
            icon: Plus,
            isWriteAction: true,
            onPress: () => navigation.navigate('WorkOrderIntake', { customerId: id }),
          }}
        />
      )}
      {tab === 'devices' && <DeviceList customerId={id} header={header} />}
      {tab === 'sales' && <CustomerSaleList customerId={id} header={header} />}
      {tab === 'payments' && <CustomerPaymentList customerId={id} header={header} />}
      {tab === 'invoices' && <CustomerInvoiceList customerId={id} header={header} />}
      {tab === 'profile' && <CustomerProfile customer={customer} header={header} />}
      {sheet === 'menu' && (
        <CustomerMenu
          customer={customer}
          onAddLedgerEntry={() => setSheet('manualEntry')}
          onClose={closeSheet}
        />
      )}
      {(sheet === 'manualEntry' || sheet === 'openingBalance') && (
        <LedgerEntryFormSheet
          customer={customer}
          isOpeningBalance={sheet === 'openingBalance'}
          onClose={closeSheet}
        />
      )}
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
