import { useToast } from '../../../components/feedback';
import { useValidatedForm, type ValidatedForm } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount, formatAmountInput } from '../../../i18n/format';
import { createId } from '../../../platform/createId';
import { useSaveMutations } from '../../../store/hooks';
import { createAdvanceRefundSchema, type AdvanceRefundFormValues } from './advanceRefund.model';

interface AdvanceRefundFormOptions {
  customerId: string;
  refundableAdvance: number;
  onSaved: () => void;
}

export function useAdvanceRefundForm({
  customerId,
  refundableAdvance,
  onSaved,
}: AdvanceRefundFormOptions): ValidatedForm<AdvanceRefundFormValues> {
  const saveMutations = useSaveMutations();
  const showToast = useToast();
  return useValidatedForm({
    schema: createAdvanceRefundSchema(refundableAdvance),
    defaultValues: { amount: formatAmountInput(refundableAdvance), method: 'cash', note: '' },
    onSubmit: async (refund) => {
      await saveMutations({
        name: 'recordRefund',
        input: { ...refund, id: createId(), customerId },
      });
      showToast(t('accounts.refund.saved', { amount: formatAmount(refund.amount) }));
      onSaved();
    },
  });
}
