import { isOpenStatus, type OpenStatus } from '@tezgah/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { useAction, useToast } from '../../../components/feedback';
import { QueryScreen, Screen, ScreenContent } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatRelativeDateTime, joinParts } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useWorkOrderAggregateQuery } from '../../../store/endpoints/workOrder.endpoints';
import { useRequestSync, useSaveMutations } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { ShareDocumentButton } from '../../documents/ShareDocumentButton';
import { FlagNotices } from '../../flags/FlagNotices';
import { InvoiceLink } from '../../invoices/components/InvoiceLink';
import { LinesCard } from '../lines/LinesCard';
import type { OrderProps } from '../orderProps';
import { CancellationSheet } from '../payments/CancellationSheet';
import { DeliverySheet } from '../payments/DeliverySheet';
import { PaymentsCard } from '../payments/PaymentsCard';
import { DetailsCard } from './DetailsCard';
import { NextActionFooter } from './NextActionFooter';
import { StatusSheet } from './StatusSheet';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';
import { formatOrderTitle, type StatusStep } from './workOrderDetail.view';
import { WorkOrderMenu } from './WorkOrderMenu';

function WorkOrderDetail({ order }: OrderProps): ReactNode {
  const { today, getMemberName } = useShop();
  const saveMutations = useSaveMutations();
  const requestSync = useRequestSync();
  const showToast = useToast();
  const [sheet, setSheet] = useState<'menu' | 'status' | 'delivery' | 'cancellation' | null>(null);
  const closeSheet = (): void => setSheet(null);
  const openStatusSheet = (): void => setSheet('status');

  const [saveStatus] = useAction(async (status: OpenStatus) => {
    await saveMutations({ name: 'setWorkOrderStatus', input: { id: order.id, status } });
    showToast(t('workOrders.status.saved'));
  });

  function selectStep(step: StatusStep): void {
    if (step === 'delivered') setSheet('delivery');
    else if (step !== order.status) saveStatus(step);
  }

  return (
    <Screen
      title={formatOrderTitle(order)}
      subtitle={joinParts(
        formatRelativeDateTime(order.createdAt, today),
        getMemberName(order.createdBy),
      )}
      actions={
        <>
          <ShareDocumentButton kind="serviceReport" id={order.id} />
          <IconButton
            icon={Ellipsis}
            label={t('common.moreActions')}
            onPress={() => setSheet('menu')}
          />
        </>
      }
    >
      <ScreenContent onRefresh={requestSync}>
        <FlagNotices refId={order.id} />
        <SummaryCard order={order} onPickStatus={openStatusSheet} />
        <LinesCard order={order} />
        <PaymentsCard order={order} />
        <InvoiceLink refType="work_order" refId={order.id} />
        <DetailsCard order={order} />
        <TimelineCard order={order} />
      </ScreenContent>
      {sheet === 'menu' && (
        <WorkOrderMenu
          order={order}
          onCancelOrder={() => setSheet('cancellation')}
          onClose={closeSheet}
        />
      )}
      {isOpenStatus(order.status) && (
        <>
          <NextActionFooter
            order={order}
            onSelectStep={selectStep}
            onPickStatus={openStatusSheet}
          />
          {sheet === 'status' && (
            <StatusSheet status={order.status} onSelect={selectStep} onClose={closeSheet} />
          )}
          {sheet === 'delivery' && <DeliverySheet order={order} onClose={closeSheet} />}
          {sheet === 'cancellation' && <CancellationSheet order={order} onClose={closeSheet} />}
        </>
      )}
    </Screen>
  );
}

export function WorkOrderDetailScreen({ route }: ScreenProps<'WorkOrderDetail'>): ReactNode {
  return (
    <QueryScreen
      query={useWorkOrderAggregateQuery(route.params.id)}
      title={t('workOrders.workOrder')}
    >
      {(order) => <WorkOrderDetail order={order} />}
    </QueryScreen>
  );
}
