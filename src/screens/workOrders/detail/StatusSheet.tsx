import { canChangeStatus, type OpenStatus } from '@tezgah/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Inbox from 'lucide-react-native/icons/inbox';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';
import type { IconSource } from '../../../components/common';
import { MenuSheet } from '../../../components/layout';
import { t } from '../../../i18n';
import { TONE_BY_STATUS } from '../workOrder.view';
import { STATUS_STEPS, type StatusStep } from './workOrderDetail.view';

const ICON_BY_STEP: Record<StatusStep, IconSource> = {
  received: Inbox,
  diagnosing: ScanSearch,
  waiting_parts: Hourglass,
  repairing: Wrench,
  ready: CircleCheck,
  delivered: Handshake,
};

interface StatusSheetProps {
  status: OpenStatus;
  onSelect: (step: StatusStep) => void;
  onClose: () => void;
}

export function StatusSheet({ status, onSelect, onClose }: StatusSheetProps): ReactNode {
  return (
    <MenuSheet
      title={t('workOrders.status.title')}
      subtitle={t('workOrders.status.rule')}
      onClose={onClose}
      items={STATUS_STEPS.map((step) => ({
        icon: ICON_BY_STEP[step],
        tone: TONE_BY_STATUS[step],
        title: t(`workOrders.statuses.${step}`),
        isSelected: step === status,
        isDisabled: step !== status && !canChangeStatus(status, step),
        onPress: () => onSelect(step),
      }))}
    />
  );
}
