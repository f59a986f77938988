import { useNavigation } from '@react-navigation/native';
import { toShopDay } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { IconTile } from '../../../components/common';
import { RecordCard } from '../../../components/list';
import type { WorkOrderSummary } from '../../../database/queries/workOrderList.queries';
import { formatRelativeDay } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import { getDeviceIcon } from '../../devices/device.view';
import { TONE_BY_STATUS, toWorkOrderCardView } from '../workOrder.view';

interface WorkOrderCardProps {
  order: WorkOrderSummary;
  /** The day of intake by default. */
  timeText?: string;
}

export function WorkOrderCard({ order, timeText }: WorkOrderCardProps): ReactNode {
  const navigation = useNavigation();
  const { today } = useShop();
  return (
    <RecordCard
      leading={
        <IconTile icon={getDeviceIcon(order.device.type)} tone={TONE_BY_STATUS[order.status]} />
      }
      onPress={() => navigation.navigate('WorkOrderDetail', { id: order.id })}
      {...toWorkOrderCardView(
        order,
        today,
        timeText ?? formatRelativeDay(toShopDay(order.createdAt), today),
      )}
    />
  );
}
