import { PAYMENT_METHODS, type WorkOrder } from '@tezgah/domain';
import { z } from 'zod';
import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { positiveAmountSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';

const schema = z.object({ amount: positiveAmountSchema, method: z.enum(PAYMENT_METHODS) });

export function useDepositForm(
  { id: workOrderId, customerId }: WorkOrder,
  onSaved: () => void,
): ValidatedForm<z.input<typeof schema>> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema,
    defaultValues: { amount: '', method: 'cash' },
    onSubmit: async (payment) => {
      await saveMutations({
        name: 'recordPayment',
        input: { ...payment, id: createId(), customerId, workOrderId },
      });
      showToast(t('workOrders.payments.saved'));
      onSaved();
    },
  });
}
