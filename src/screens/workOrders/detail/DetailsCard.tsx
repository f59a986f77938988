import { useNavigation } from '@react-navigation/native';
import { getWarrantyEndDate, getWorkOrderCode } from '@tezgah/domain';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useState, type ReactNode } from 'react';
import { Button, Card, CardHeader, Column, Row, Text, ValueRow } from '../../../components/common';
import { t } from '../../../i18n';
import { formatAmount, formatDay } from '../../../i18n/format';
import { useShop } from '../../../store/shopContext';
import type { OrderProps } from '../orderProps';
import { AssigneeSheet } from './AssigneeSheet';
import { toDueDateView } from './workOrderDetail.view';

function AssigneeRow({ order }: OrderProps): ReactNode {
  const { getMemberName } = useShop();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const label = t('workOrders.assignee.title');
  const name = order.assignedMemberId
    ? getMemberName(order.assignedMemberId)
    : t('workOrders.assignee.none');
  return (
    <Row gap="lg">
      <Text color="textSecondary">{label}</Text>
      <Column align="flex-end" isFlexible>
        <Button
          variant="text"
          size="inline"
          label={name}
          accessibleLabel={`${label}: ${name}`}
          onPress={() => setIsSheetOpen(true)}
          isWriteAction
        />
      </Column>
      {isSheetOpen && <AssigneeSheet order={order} onClose={() => setIsSheetOpen(false)} />}
    </Row>
  );
}

export function DetailsCard({ order }: OrderProps): ReactNode {
  const { id, accessories, estimate, device } = order;
  const navigation = useNavigation();
  const dueDate = toDueDateView(order, useShop().today);
  const warrantyEndDate = getWarrantyEndDate(order);
  return (
    <Card>
      <CardHeader
        icon={ClipboardList}
        title={t('workOrders.details')}
        action={{
          label: t('common.edit'),
          isWriteAction: true,
          onPress: () => navigation.navigate('WorkOrderEdit', { id }),
        }}
      />
      <ValueRow label={t('workOrders.code')} value={getWorkOrderCode(id)} />
      {warrantyEndDate && (
        <ValueRow label={t('warranty.endDate')} value={formatDay(warrantyEndDate)} />
      )}
      {dueDate && <ValueRow label={t('workOrders.fields.dueDate')} {...dueDate} />}
      {estimate !== null && (
        <ValueRow label={t('workOrders.fields.estimate')} value={formatAmount(estimate)} />
      )}
      <ValueRow
        label={t('workOrders.fields.accessories')}
        value={accessories || t('workOrders.noAccessories')}
      />
      {device.serial ? <ValueRow label={t('devices.form.serial')} value={device.serial} /> : null}
      <AssigneeRow order={order} />
    </Card>
  );
}
