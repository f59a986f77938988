import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import type { ButtonProps } from '../../../components/common';
import { PagedList } from '../../../components/list';
import { t } from '../../../i18n';
import { useWorkOrdersInfiniteQuery } from '../../../store/endpoints/workOrderList.endpoints';
import { useShop } from '../../../store/shopContext';
import { WorkOrderCard } from './WorkOrderCard';

interface WorkOrderHistoryProps {
  customerId: string;
  deviceId?: string;
  header: ReactNode;
  /** The button of an empty list, for a screen that pins none. */
  emptyAction?: ButtonProps;
}

/** The work orders of a customer, or of one of their devices, under `header`. */
export function WorkOrderHistory({
  header,
  emptyAction,
  ...owner
}: WorkOrderHistoryProps): ReactNode {
  const { today } = useShop();
  return (
    <PagedList
      query={useWorkOrdersInfiniteQuery({ ...owner, filter: 'all', today })}
      header={header}
      renderRow={(order) => <WorkOrderCard order={order} />}
      emptyState={{
        icon: Wrench,
        title: t('workOrders.empty.title'),
        message: t('workOrders.empty.message'),
        action: emptyAction,
      }}
    />
  );
}
