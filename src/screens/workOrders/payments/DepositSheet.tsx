import { getAmountDue } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { Button } from '../../../components/common';
import { AmountField, FormSheet } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmountInput } from '../../../i18n/format';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { formatPaymentReference } from '../detail/workOrderDetail.view';
import type { OrderSheetProps } from '../orderProps';
import { useDepositForm } from './useDepositForm';

/** Takes a payment before delivery. It may exceed the total, since lines can still be added. */
export function DepositSheet({ order, onClose }: OrderSheetProps): ReactNode {
  const form = useDepositForm(order, onClose);
  const amountDue = getAmountDue(order);

  function enterAmountDue(): void {
    form.setValue('amount', formatAmountInput(amountDue), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormSheet
      title={t('workOrders.payments.formTitle')}
      subtitle={formatPaymentReference(order)}
      form={form}
      onClose={onClose}
    >
      <PaymentMethodField control={form.control} name="method" />
      <AmountField
        control={form.control}
        name="amount"
        label={t('payments.receivedAmount')}
        returnKeyType="done"
        autoFocus
        trailing={
          amountDue > 0 && (
            <Button
              variant="text"
              size="compact"
              label={t('payments.wholeAmount')}
              onPress={enterAmountDue}
            />
          )
        }
      />
    </FormSheet>
  );
}
