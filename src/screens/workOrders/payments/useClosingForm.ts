import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import type { WorkOrderAggregate } from '../../../database/queries/workOrderDetail.queries';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import {
  surplusSchema,
  toClosingMutations,
  toSurplusFormValues,
  type ClosingKind,
  type SurplusFormValues,
} from './settlement.model';

export function useClosingForm(
  order: WorkOrderAggregate,
  kind: ClosingKind,
  onSaved: () => void,
): ValidatedForm<SurplusFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: surplusSchema,
    defaultValues: toSurplusFormValues(order),
    onSubmit: async (surplusValues) => {
      await saveMutations(...toClosingMutations(order, kind, surplusValues, createId));
      showToast(t(`workOrders.${kind}.done`));
      onSaved();
    },
  });
}
