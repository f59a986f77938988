import { useNavigation } from '@react-navigation/native';
import type { Customer } from '@tezgah/domain';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Pencil from 'lucide-react-native/icons/pencil';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import Trash from 'lucide-react-native/icons/trash';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';
import { useCustomerDeletionBlockerQuery } from '../../../store/endpoints/customer.endpoints';
import { useShop } from '../../../store/shopContext';
import { useRecordDeletion } from '../../useRecordDeletion';

interface CustomerMenuProps {
  customer: Customer;
  onAddLedgerEntry: () => void;
  onClose: () => void;
}

export function CustomerMenu({
  customer,
  onAddLedgerEntry,
  onClose,
}: CustomerMenuProps): ReactNode {
  const { id, name } = customer;
  const navigation = useNavigation();
  const deleteCustomer = useRecordDeletion('customers', { id, name });
  const isDeletionOffered = useShop().hasPermission('deleteCustomer') && !customer.deleted;
  const { data: deletionBlocker } = useCustomerDeletionBlockerQuery(id);

  return (
    <MenuSheet
      title={name}
      onClose={onClose}
      items={[
        {
          icon: Wrench,
          title: t('workOrders.add'),
          isWriteAction: true,
          onPress: () => navigation.navigate('WorkOrderIntake', { customerId: id }),
        },
        {
          icon: ShoppingBag,
          title: t('customers.newSale'),
          isWriteAction: true,
          onPress: () => navigation.navigate('NewSale', { customerId: id }),
        },
        {
          icon: NotebookPen,
          title: t('accounts.manualEntry.title'),
          isWriteAction: true,
          onPress: onAddLedgerEntry,
        },
        {
          icon: Pencil,
          title: t('customers.form.editTitle'),
          isWriteAction: true,
          onPress: () => navigation.navigate('CustomerForm', { id }),
        },
        isDeletionOffered && {
          icon: Trash,
          tone: deletionBlocker ? 'neutral' : 'danger',
          title: t('customers.deletion.action'),
          subtitle: deletionBlocker ? formatError(deletionBlocker) : undefined,
          isWriteAction: true,
          onPress: deletionBlocker ? undefined : deleteCustomer,
        },
      ]}
    />
  );
}
