import { useNavigation } from '@react-navigation/native';
import { isOpenStatus, type Customer, type WorkOrderStatus } from '@tezgah/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  Column,
  Icon,
  IconButton,
  ProgressBar,
  Row,
  Text,
  Touchable,
} from '../../../components/common';
import { t } from '../../../i18n';
import { formatPhone, formatShortDeviceName } from '../../../i18n/format';
import { RADII, SIZES, SPACING, useTheme } from '../../../theme';
import { CallButton } from '../../customers/components/CallButton';
import type { OrderProps } from '../orderProps';
import { getStatusBadge, TONE_BY_STATUS } from '../workOrder.view';
import { countFilledSteps, STATUS_STEPS } from './workOrderDetail.view';

interface StatusSelectProps {
  status: WorkOrderStatus;
  onPress: () => void;
}

function StatusSelect({ status, onPress }: StatusSelectProps): ReactNode {
  const { colors } = useTheme();
  const { label, tone } = getStatusBadge(status);
  if (!isOpenStatus(status)) return <Badge label={label} tone={tone} />;
  return (
    <Touchable
      aria-label={`${t('workOrders.status.title')}: ${label}`}
      style={styles.touchTarget}
      onPress={onPress}
      isWriteAction
    >
      <Row gap="xs" style={[styles.statusSelect, { borderColor: colors[tone] }]}>
        <Text weight="semibold" color={tone}>
          {label}
        </Text>
        <Icon icon={ChevronDown} size="sm" color={tone} />
      </Row>
    </Touchable>
  );
}

function StepBar({ status }: { status: WorkOrderStatus }): ReactNode {
  const filledStepCount = countFilledSteps(status);
  return (
    <Row gap="xs">
      {STATUS_STEPS.map((step, index) => (
        <Column key={step} isFlexible>
          <ProgressBar value={index < filledStepCount ? 1 : 0} color={TONE_BY_STATUS[status]} />
        </Column>
      ))}
    </Row>
  );
}

interface CustomerRowProps {
  customer: Customer;
  onMessage: () => void;
}

function CustomerRow({ customer, onMessage }: CustomerRowProps): ReactNode {
  const navigation = useNavigation();
  return (
    <Row>
      <Column isFlexible>
        <Touchable onPress={() => navigation.navigate('CustomerDetail', { id: customer.id })}>
          <Row gap="md">
            <Avatar name={customer.name} />
            <Column isFlexible>
              <Text variant="rowTitle" numberOfLines={3}>
                {customer.name}
              </Text>
              <Text variant="metadata">{formatPhone(customer.phone)}</Text>
            </Column>
          </Row>
        </Touchable>
      </Column>
      <CallButton phone={customer.phone} />
      <IconButton icon={MessageCircle} label={t('messages.title')} onPress={onMessage} />
    </Row>
  );
}

export function SummaryCard({
  order,
  onPickStatus,
  onMessage,
}: OrderProps & { onPickStatus: () => void; onMessage: () => void }): ReactNode {
  const navigation = useNavigation();
  return (
    <Card>
      <Row>
        <Column isFlexible>
          <Touchable onPress={() => navigation.navigate('DeviceDetail', { id: order.deviceId })}>
            <Text variant="heading" numberOfLines={3}>
              {formatShortDeviceName(order.device)}
            </Text>
            <Text color="textSecondary">{order.fault}</Text>
          </Touchable>
        </Column>
        <StatusSelect status={order.status} onPress={onPickStatus} />
      </Row>
      <StepBar status={order.status} />
      <CustomerRow customer={order.customer} onMessage={onMessage} />
    </Card>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: SIZES.touchTarget, justifyContent: 'center', alignSelf: 'flex-start' },
  statusSelect: {
    minHeight: SIZES.chip,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 1,
  },
});
