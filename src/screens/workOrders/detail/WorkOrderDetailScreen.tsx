import { isOpenStatus, type OpenStatus } from '@tezgah/domain';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useState, type ReactNode } from 'react';
import { IconButton } from '../../../components/common';
import { Banner, useAction, useToast } from '../../../components/feedback';
import { QueryScreen, Screen, ScreenContent } from '../../../components/layout';
import { t } from '../../../i18n';
import { formatRelativeDateTime, joinParts } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useWorkOrderAggregateQuery } from '../../../store/endpoints/workOrder.endpoints';
import { useRequestSync, useSaveMutations } from '../../../store/hooks';
import { useShop } from '../../../store/shopContext';
import { UploadNotice } from '../../attachments/components/UploadNotice';
import { OrderDocumentsSheet } from '../../documents/OrderDocumentsSheet';
import { ShareDocumentButton } from '../../documents/ShareDocumentButton';
import { FlagNotices } from '../../flags/FlagNotices';
import { InvoiceLink } from '../../invoices/components/InvoiceLink';
import { LinesCard } from '../lines/LinesCard';
import type { OrderProps } from '../orderProps';
import { CancellationSheet } from '../payments/CancellationSheet';
import { DeliverySheet } from '../payments/DeliverySheet';
import { PaymentsCard } from '../payments/PaymentsCard';
import { ConditionCard } from './ConditionCard';
import { DetailsCard } from './DetailsCard';
import { NextActionFooter } from './NextActionFooter';
import { OrderMessageSheet } from './OrderMessageSheet';
import { ReceiptCard } from './ReceiptCard';
import { StatusSheet } from './StatusSheet';
import { SummaryCard } from './SummaryCard';
import { TimelineCard } from './TimelineCard';
import { WarrantyOriginBanner } from './WarrantyOriginBanner';
import { formatOrderTitle, type StatusStep } from './workOrderDetail.view';
import { WorkOrderMenu } from './WorkOrderMenu';

type SheetName = 'menu' | 'status' | 'delivery' | 'cancellation' | 'documents' | 'message';

function WorkOrderDetail({ order }: OrderProps): ReactNode {
  const { today, getMemberName } = useShop();
  const saveMutations = useSaveMutations();
  const requestSync = useRequestSync();
  const showToast = useToast();
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const [isReadyMessageOffered, setIsReadyMessageOffered] = useState(false);
  const closeSheet = (): void => setSheet(null);
  const openStatusSheet = (): void => setSheet('status');
  const openDocumentsSheet = (): void => setSheet('documents');

  const [saveStatus] = useAction(async (status: OpenStatus) => {
    await saveMutations({ name: 'setWorkOrderStatus', input: { id: order.id, status } });
    showToast(t('workOrders.status.saved'));
    setIsReadyMessageOffered(status === 'ready');
  });

  function openMessageSheet(): void {
    setIsReadyMessageOffered(false);
    setSheet('message');
  }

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
      toolbar={
        isReadyMessageOffered &&
        order.status === 'ready' && (
          <Banner
            tone="success"
            icon={MessageCircle}
            message={t('messages.readyOffer')}
            action={{ label: t('messages.notify'), onPress: openMessageSheet }}
          />
        )
      }
    >
      <ScreenContent onRefresh={requestSync}>
        <FlagNotices refId={order.id} />
        <WarrantyOriginBanner order={order} />
        <SummaryCard order={order} onPickStatus={openStatusSheet} onMessage={openMessageSheet} />
        {order.status === 'received' && <ReceiptCard order={order} onPrint={openDocumentsSheet} />}
        <LinesCard order={order} />
        <PaymentsCard order={order} />
        <InvoiceLink refType="work_order" refId={order.id} />
        <ConditionCard order={order} />
        <UploadNotice workOrderId={order.id} />
        <DetailsCard order={order} />
        <TimelineCard order={order} />
      </ScreenContent>
      {sheet === 'menu' && (
        <WorkOrderMenu
          order={order}
          onPrint={openDocumentsSheet}
          onCancelOrder={() => setSheet('cancellation')}
          onClose={closeSheet}
        />
      )}
      {sheet === 'documents' && <OrderDocumentsSheet order={order} onClose={closeSheet} />}
      {sheet === 'message' && <OrderMessageSheet order={order} onClose={closeSheet} />}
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
