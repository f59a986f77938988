import { getAmountDue, type WorkOrder } from '@tezgah/domain';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import {
  createTenderFormSchema,
  toTenderValues,
  type TenderFormValues,
} from '../../payments/tender.model';
import { toTenderMutations } from './settlement.model';

export function useTenderForm(
  order: WorkOrder,
  onSaved: () => void,
): ValidatedForm<TenderFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: createTenderFormSchema({ amountDue: getAmountDue(order), hasCustomer: true }),
    defaultValues: { tender: toTenderValues() },
    onSubmit: async (tender) => {
      await saveMutations(...toTenderMutations(order, tender, createId));
      showToast(t('workOrders.delivery.done'));
      onSaved();
    },
  });
}
