import type { ReactNode } from 'react';
import { FormProvider } from 'react-hook-form';
import { FormScreen } from '../../../components/forms';
import { QueryScreen } from '../../../components/layout';
import type { WorkOrderAggregate } from '../../../database/queries/workOrderDetail.queries';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes';
import { useWorkOrderAggregateQuery } from '../../../store/endpoints/workOrder.endpoints';
import { formatOrderReference } from '../detail/workOrderDetail.view';
import { useWorkOrderEditForm } from './useWorkOrderEditForm';
import { WorkOrderFields } from './WorkOrderFields';

interface WorkOrderEditFormProps {
  order: WorkOrderAggregate;
  onSaved: () => void;
}

function WorkOrderEditForm({ order, onSaved }: WorkOrderEditFormProps): ReactNode {
  const form = useWorkOrderEditForm(order, onSaved);
  return (
    <FormScreen title={t('workOrders.edit')} subtitle={formatOrderReference(order)} form={form}>
      <FormProvider {...form}>
        <WorkOrderFields deviceType={order.device.type} />
      </FormProvider>
    </FormScreen>
  );
}

export function WorkOrderEditScreen({
  navigation,
  route,
}: ScreenProps<'WorkOrderEdit'>): ReactNode {
  const orderQuery = useWorkOrderAggregateQuery(route.params.id);
  return (
    <QueryScreen query={orderQuery} variant="form" title={t('workOrders.edit')}>
      {(order) => <WorkOrderEditForm order={order} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
