import { useNavigation } from '@react-navigation/native';
import { isOpenStatus } from '@tezgah/domain';
import Ban from 'lucide-react-native/icons/ban';
import Pencil from 'lucide-react-native/icons/pencil';
import Printer from 'lucide-react-native/icons/printer';
import User from 'lucide-react-native/icons/user';
import type { ReactNode } from 'react';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatError } from '../../../i18n/format';
import { useLiveInvoiceQuery } from '../../../store/endpoints/invoice.endpoints';
import { getDeviceIcon } from '../../devices/device.view';
import type { OrderSheetProps } from '../orderProps';
import { formatOrderTitle } from './workOrderDetail.view';

export function WorkOrderMenu({
  order,
  onPrint,
  onCancelOrder,
  onClose,
}: OrderSheetProps & { onPrint: () => void; onCancelOrder: () => void }): ReactNode {
  const navigation = useNavigation();
  const { data: invoice } = useLiveInvoiceQuery(order.id);
  return (
    <MenuSheet
      title={formatOrderTitle(order)}
      subtitle={order.customer.name}
      onClose={onClose}
      items={[
        { icon: Printer, title: t('documents.orderDocuments.title'), onPress: onPrint },
        {
          icon: Pencil,
          title: t('workOrders.edit'),
          isWriteAction: true,
          onPress: () => navigation.navigate('WorkOrderEdit', { id: order.id }),
        },
        {
          icon: User,
          title: t('workOrders.openCustomer'),
          onPress: () => navigation.navigate('CustomerDetail', { id: order.customerId }),
        },
        {
          icon: getDeviceIcon(order.device.type),
          title: t('workOrders.openDevice'),
          onPress: () => navigation.navigate('DeviceDetail', { id: order.deviceId }),
        },
        isOpenStatus(order.status) && {
          icon: Ban,
          tone: invoice ? 'neutral' : 'danger',
          title: t('workOrders.cancellation.action'),
          subtitle: invoice ? formatError('order_invoiced') : undefined,
          isWriteAction: true,
          onPress: invoice ? undefined : onCancelOrder,
        },
      ]}
    />
  );
}
