import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button, Card, ValueRow } from '../../../components/common';
import { AmountField, CheckboxCard } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount, formatAmountInput } from '../../../i18n/format';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { collectionFormSchema, settleCollection } from './collectionForm.model';
import type { CollectionFormState } from './useCollectionForm';

/** What the typed amount leaves of `balance`: a debt, change or an advance. */
function CollectionOutcome({
  form: { control },
  balance,
}: Pick<CollectionFormState, 'form'> & { balance: number }): ReactNode {
  const [amountText, method] = useWatch({ control, name: ['amount', 'method'] });
  const { field } = useController({ control, name: 'shouldKeepChange' });
  const { data: amount } = collectionFormSchema.shape.amount.safeParse(amountText);
  if (amount === undefined) return null;

  const { change, remainingDebt, advance } = settleCollection(balance, {
    amount,
    method,
    shouldKeepChange: field.value,
  });
  const hasExcessCash =
    settleCollection(balance, { amount, method, shouldKeepChange: false }).change > 0;
  return (
    <>
      <Card gap="sm" tone={change > 0 ? 'success' : undefined}>
        {change > 0 && (
          <ValueRow
            label={t('payments.change')}
            value={formatAmount(change)}
            color="success"
            isEmphasized
          />
        )}
        {advance > 0 ? (
          <ValueRow
            label={t('accounts.collection.resultingAdvance')}
            value={formatAmount(advance)}
            color="success"
          />
        ) : (
          <ValueRow
            label={t('accounts.collection.remainingDebt')}
            value={formatAmount(remainingDebt)}
          />
        )}
      </Card>
      {hasExcessCash && (
        <CheckboxCard
          label={t('accounts.collection.keepChange')}
          value={field.value}
          onChange={field.onChange}
        />
      )}
    </>
  );
}

export function CollectionFields({ form, balance }: CollectionFormState): ReactNode {
  function enterWholeDebt(): void {
    form.setValue('amount', formatAmountInput(balance), {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <>
      <PaymentMethodField control={form.control} name="method" />
      <AmountField
        control={form.control}
        name="amount"
        label={t('payments.receivedAmount')}
        returnKeyType="done"
        trailing={
          balance !== null &&
          balance > 0 && (
            <Button
              variant="text"
              size="compact"
              label={t('payments.wholeAmount')}
              onPress={enterWholeDebt}
            />
          )
        }
      />
      {balance !== null && <CollectionOutcome form={form} balance={balance} />}
      <EntryNoteField form={form} name="note" />
    </>
  );
}
