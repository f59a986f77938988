import type { WorkOrder } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { useSaveMutations } from '../../../store/hooks';
import {
  toWorkOrderFormValues,
  workOrderFormSchema,
  type WorkOrderFormValues,
} from './workOrderForm.model';

export function useWorkOrderEditForm(
  order: WorkOrder,
  onSaved: () => void,
): ValidatedForm<WorkOrderFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: workOrderFormSchema,
    defaultValues: toWorkOrderFormValues(order),
    onSubmit: async (details) => {
      await saveMutations({ name: 'updateWorkOrder', input: { ...details, id: order.id } });
      showToast(t('common.saved'));
      onSaved();
    },
  });
}
