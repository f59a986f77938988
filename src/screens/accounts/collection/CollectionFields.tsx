import type { AccountBalance } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Button, Card, Text, ValueRow } from '../../../components/common';
import { AmountField, CheckboxCard } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount, formatAmountInput } from '../../../i18n/format';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { formatBalanceBreakdown } from '../account.view';
import {
  collectionFormSchema,
  getCollectibleAmount,
  settleCollection,
} from './collectionForm.model';
import type { CollectionFormState } from './useCollectionForm';

/** What the typed amount leaves of `account`: a debt, change or an advance. */
function CollectionOutcome({
  form: { control },
  account,
}: Pick<CollectionFormState, 'form'> & { account: AccountBalance }): ReactNode {
  const [amountText, method] = useWatch({ control, name: ['amount', 'method'] });
  const { field } = useController({ control, name: 'shouldKeepChange' });
  const { data: amount } = collectionFormSchema.shape.amount.safeParse(amountText);
  if (amount === undefined) return null;

  const { change, resultingAccount } = settleCollection(account, {
    amount,
    method,
    shouldKeepChange: field.value,
  });
  const hasExcessCash =
    settleCollection(account, { amount, method, shouldKeepChange: false }).change > 0;
  const { balance } = resultingAccount;
  const breakdown = formatBalanceBreakdown(resultingAccount);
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
        {balance < 0 ? (
          <ValueRow
            label={t('accounts.collection.resultingAdvance')}
            value={formatAmount(-balance)}
            color="success"
          />
        ) : (
          <ValueRow label={t('accounts.collection.remainingDebt')} value={formatAmount(balance)} />
        )}
        {breakdown ? (
          <Text variant="metadata" align="right">
            {breakdown}
          </Text>
        ) : null}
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

export function CollectionFields({ form, account }: CollectionFormState): ReactNode {
  const collectibleAmount = account ? getCollectibleAmount(account) : 0;

  function enterWholeDebt(): void {
    form.setValue('amount', formatAmountInput(collectibleAmount), {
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
          collectibleAmount > 0 && (
            <Button
              variant="text"
              size="compact"
              label={t('payments.wholeAmount')}
              onPress={enterWholeDebt}
            />
          )
        }
      />
      {account && <CollectionOutcome form={form} account={account} />}
      <EntryNoteField form={form} name="note" />
    </>
  );
}
