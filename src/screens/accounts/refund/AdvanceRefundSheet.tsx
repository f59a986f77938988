import type { AccountBalance, Customer } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { AmountField, FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { formatAccountLine } from '../account.view';
import { getRefundableAdvance } from './advanceRefund.model';
import { useAdvanceRefundForm } from './useAdvanceRefundForm';

interface AdvanceRefundSheetProps {
  customer: Customer;
  account: AccountBalance;
  onClose: () => void;
}

export function AdvanceRefundSheet({
  customer,
  account,
  onClose,
}: AdvanceRefundSheetProps): ReactNode {
  const form = useAdvanceRefundForm({
    customerId: customer.id,
    refundableAdvance: getRefundableAdvance(account),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t('accounts.refund.title')}
      subtitle={formatAccountLine(customer.name, account)}
      form={form}
      submitButton={{ label: t('accounts.refund.submit') }}
      onClose={onClose}
    >
      <PaymentMethodField control={form.control} name="method" />
      <AmountField
        control={form.control}
        name="amount"
        label={t('accounts.refund.amount')}
        hint={account.openDepositTotal > 0 ? t('accounts.refund.depositHint') : undefined}
      />
      <EntryNoteField form={form} name="note" />
    </FormSheet>
  );
}
