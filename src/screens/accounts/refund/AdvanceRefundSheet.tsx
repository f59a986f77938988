import type { Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { AmountField, FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatNameWithBalance } from '../../customers/customer.view';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { useAdvanceRefundForm } from './useAdvanceRefundForm';

interface AdvanceRefundSheetProps {
  customer: Customer;
  refundableAdvance: number;
  onClose: () => void;
}

export function AdvanceRefundSheet({
  customer,
  refundableAdvance,
  onClose,
}: AdvanceRefundSheetProps): ReactNode {
  const form = useAdvanceRefundForm({
    customerId: customer.id,
    refundableAdvance,
    onSaved: onClose,
  });
  const hasOpenDeposit = refundableAdvance < Math.abs(customer.balance);
  return (
    <FormSheet
      title={t('accounts.refund.title')}
      subtitle={formatNameWithBalance(customer)}
      form={form}
      submitButton={{ label: t('accounts.refund.submit') }}
      onClose={onClose}
    >
      <PaymentMethodField control={form.control} name="method" />
      <AmountField
        control={form.control}
        name="amount"
        label={t('accounts.refund.amount')}
        hint={hasOpenDeposit ? t('accounts.refund.depositHint') : undefined}
      />
      <EntryNoteField form={form} name="note" />
    </FormSheet>
  );
}
