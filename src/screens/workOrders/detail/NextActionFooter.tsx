import type { WorkOrderStatus } from '@tezgah/domain';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '../../../components/common';
import { FooterAmount, ScreenFooter } from '../../../components/layout';
import { t } from '../../../i18n';
import type { OrderProps } from '../orderProps';
import { toFooterAmountView, type StatusStep } from './workOrderDetail.view';

interface NextActionFooterProps extends OrderProps {
  onSelectStep: (step: StatusStep) => void;
  onPickStatus: () => void;
}

/** A status with several usual successors opens the picker, because a skip cannot be undone. */
export function NextActionFooter({
  order,
  onSelectStep,
  onPickStatus,
}: NextActionFooterProps): ReactNode {
  const actionByStatus: Partial<Record<WorkOrderStatus, ButtonProps>> = {
    waiting_parts: {
      label: t('workOrders.status.startRepair'),
      onPress: () => onSelectStep('repairing'),
    },
    repairing: { label: t('workOrders.status.markReady'), onPress: () => onSelectStep('ready') },
    ready: {
      label: t('workOrders.delivery.action'),
      icon: Check,
      onPress: () => onSelectStep('delivered'),
    },
  };
  const pickerAction = { label: t('workOrders.status.advance'), onPress: onPickStatus };
  return (
    <ScreenFooter>
      <FooterAmount {...toFooterAmountView(order)} />
      <Button isWriteAction isFlexible {...(actionByStatus[order.status] ?? pickerAction)} />
    </ScreenFooter>
  );
}
