import { getAmountDue } from '@tezgah/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/feedback';
import { FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { previewTender } from '../../payments/tender.model';
import { TenderFields } from '../../payments/TenderFields';
import { formatPaymentReference } from '../detail/workOrderDetail.view';
import { toRepairFeeDraft } from '../lines/workOrderLine.model';
import { WorkOrderLineSheet } from '../lines/WorkOrderLineSheet';
import type { OrderSheetProps } from '../orderProps';
import { ClosingSheet } from './ClosingSheet';
import { formatTenderAction } from './settlement.view';
import { useTenderForm } from './useTenderForm';

function UnpaidDeliverySheet({ order, onClose }: OrderSheetProps): ReactNode {
  const form = useTenderForm(order, onClose);
  const amountDue = getAmountDue(order);
  const tender = previewTender(useWatch({ control: form.control, name: 'tender' }), amountDue);
  return (
    <FormSheet
      title={t('workOrders.delivery.collectTitle')}
      subtitle={formatPaymentReference(order)}
      form={form}
      submitButton={{ label: formatTenderAction(tender) }}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <TenderFields total={order.total} amountDue={amountDue} customer={order.customer} />
      </FormProvider>
    </FormSheet>
  );
}

/** An estimate charges nothing, so an order with no lines offers to add its fee first. */
function UnpricedDeliverySheet({ order, onClose }: OrderSheetProps): ReactNode {
  const [isAddingFee, setIsAddingFee] = useState(false);
  if (isAddingFee) {
    return (
      <WorkOrderLineSheet
        order={order}
        draft={toRepairFeeDraft(order)}
        onClose={() => setIsAddingFee(false)}
      />
    );
  }
  return (
    <ClosingSheet kind="delivery" order={order} onClose={onClose}>
      <Banner
        tone="warning"
        icon={TriangleAlert}
        message={t('workOrders.delivery.unpriced')}
        action={{ label: t('workOrders.delivery.addFee'), onPress: () => setIsAddingFee(true) }}
      />
    </ClosingSheet>
  );
}

export function DeliverySheet({ order, onClose }: OrderSheetProps): ReactNode {
  if (getAmountDue(order) > 0) return <UnpaidDeliverySheet order={order} onClose={onClose} />;
  if (order.lines.length === 0) return <UnpricedDeliverySheet order={order} onClose={onClose} />;
  return (
    <ClosingSheet kind="delivery" order={order} onClose={onClose}>
      <Banner
        tone="success"
        icon={CircleCheck}
        message={t('workOrders.delivery.paid', { amount: formatAmount(order.total) })}
      />
    </ClosingSheet>
  );
}
