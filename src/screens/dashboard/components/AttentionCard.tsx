import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { Badge, Card, CardHeader, Column, DividedList } from '../../../components/common';
import { ListRow, type ListRowProps } from '../../../components/list';
import type { Dashboard } from '../../../database/queries/dashboard.queries';
import type { OpenFlag } from '../../../database/queries/flag.queries';
import type { WorkOrderSummary } from '../../../database/queries/workOrderList.queries';
import { t } from '../../../i18n';
import {
  formatDocumentNumber,
  formatRelativeDateTime,
  formatShortDeviceName,
  joinParts,
} from '../../../i18n/format';
import { useOpenFlagsQuery } from '../../../store/endpoints/flag.endpoints';
import { useShop } from '../../../store/shopContext';
import { toFlagView } from '../../flags/flag.view';
import { getDelayBadge } from '../dashboard.view';
import { useOrderListNavigation } from '../useOrderListNavigation';

/** The overdue and long uncollected orders, and the records that sync has flagged. */
export function AttentionCard({ dashboard }: { dashboard: Dashboard }): ReactNode {
  const navigation = useNavigation();
  const openOrderList = useOrderListNavigation();
  const { today } = useShop();
  const { data: flags = [] } = useOpenFlagsQuery();

  function toOrderRow(order: WorkOrderSummary): ListRowProps {
    return {
      title: order.customerName,
      subtitle: joinParts(formatDocumentNumber(order.number), formatShortDeviceName(order.device)),
      trailing: <Badge {...getDelayBadge(order, today)} />,
      onPress: () => navigation.navigate('WorkOrderDetail', { id: order.id }),
    };
  }

  function toOrderRows(
    filter: 'overdue' | 'uncollected',
    orders: WorkOrderSummary[],
  ): ListRowProps[] {
    const rows = orders.map(toOrderRow);
    const orderCount = dashboard.orderCounts[filter] - orders.length;
    if (orderCount === 0) return rows;
    const title = t(`dashboard.attention.more.${filter}`, { orderCount });
    return [...rows, { title, onPress: () => openOrderList(filter) }];
  }

  function toFlagRow(flag: OpenFlag): ListRowProps {
    const { subject, label, route } = toFlagView(flag);
    return {
      title: subject,
      subtitle: formatRelativeDateTime(flag.at, today),
      trailing: <Badge label={label} tone="warning" />,
      onPress: () => navigation.navigate(route, { id: flag.refId }),
    };
  }

  const rows = [
    ...toOrderRows('overdue', dashboard.overdueOrders),
    ...toOrderRows('uncollected', dashboard.uncollectedOrders),
    ...flags.map(toFlagRow),
  ];
  if (rows.length === 0) return null;
  return (
    <Card gap="xs">
      <CardHeader icon={Bell} title={t('dashboard.attention.title')} />
      <Column>
        <DividedList>
          {rows.map((row, index) => (
            <ListRow key={index} {...row} />
          ))}
        </DividedList>
      </Column>
    </Card>
  );
}
