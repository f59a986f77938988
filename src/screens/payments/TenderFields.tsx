import {
  getResultingAccount,
  PAYMENT_METHODS,
  type Customer,
  type PayMethod,
} from '@tezgah/domain';
import Coins from 'lucide-react-native/icons/coins';
import type { ReactNode } from 'react';
import { useController, useFormContext, useFormState, useWatch } from 'react-hook-form';
import { Button, Card, ValueRow } from '../../components/common';
import { Banner } from '../../components/feedback';
import { AmountField, CheckboxCard, Field, TileSelector } from '../../components/forms';
import { t } from '../../i18n';
import { formatAmount, formatAmountInput } from '../../i18n/format';
import { useTheme, type Tone } from '../../theme';
import { appendBreakdown } from '../accounts/account.view';
import { useAccountBalance } from '../accounts/useAccountBalance';
import { formatResultingBalance, ICON_BY_PAY_METHOD, toPayMethodOption } from './payment.view';
import {
  findTenderError,
  previewTender,
  toTenderValues,
  type SettledTender,
  type TenderFormValues,
} from './tender.model';

const TILE_METHODS: PayMethod[] = [...PAYMENT_METHODS, 'account'];

interface TenderFieldsProps {
  /** The total of the sale or work order, which saving debits to `customer`. */
  total: number;
  /** `total` less any deposit. */
  amountDue: number;
  customer: Pick<Customer, 'id' | 'balance'> | null;
}

function hasSingleAmount(method: PayMethod): boolean {
  return method !== 'account' && method !== 'mixed';
}

/** A blank input stands for `amountDue`, so its placeholder is drawn like a value. */
function ReceivedAmountField({ amountDue }: Pick<TenderFieldsProps, 'amountDue'>): ReactNode {
  const { control, setValue } = useFormContext<TenderFormValues>();
  const { colors } = useTheme();
  return (
    <AmountField
      control={control}
      name="tender.amount"
      label={t('payments.receivedAmount')}
      placeholder={formatAmountInput(amountDue)}
      placeholderTextColor={colors.textPrimary}
      returnKeyType="done"
      trailing={
        <Button
          variant="text"
          size="compact"
          label={t('payments.wholeAmount')}
          onPress={() => setValue('tender.amount', '', { shouldDirty: true, shouldValidate: true })}
        />
      }
    />
  );
}

/** One input for each method. A blank one offers to take the `remainder`. */
function SplitAmountFields({ remainder }: { remainder: number }): ReactNode {
  const { control, setValue } = useFormContext<TenderFormValues>();
  const amountByMethod = useWatch({ control, name: 'tender.amountByMethod' });
  return PAYMENT_METHODS.map((method) => {
    const name = `tender.amountByMethod.${method}` as const;
    const label = t(`payments.amountByMethod.${method}`);
    const canTakeRemainder = remainder > 0 && amountByMethod[method] === '';
    return (
      <AmountField
        key={method}
        control={control}
        name={name}
        label={label}
        icon={ICON_BY_PAY_METHOD[method]}
        returnKeyType={method === PAYMENT_METHODS.at(-1) ? 'done' : undefined}
        trailing={
          canTakeRemainder && (
            <Button
              variant="text"
              size="compact"
              label={t('payments.takeRemainder')}
              accessibleLabel={`${label}: ${t('payments.takeRemainder')}`}
              onPress={() => setValue(name, formatAmountInput(remainder), { shouldDirty: true })}
            />
          )
        }
      />
    );
  });
}

interface AccountOutcomeProps extends TenderFieldsProps {
  tender: SettledTender;
  customer: NonNullable<TenderFieldsProps['customer']>;
}

/** What `tender` leaves on the customer's account: a remainder or an advance. */
function AccountOutcome({ tender, total, amountDue, customer }: AccountOutcomeProps): ReactNode {
  const { control } = useFormContext<TenderFormValues>();
  const method = useWatch({ control, name: 'tender.method' });
  const { field } = useController({ control, name: 'tender.shouldPostRemainder' });
  const account = getResultingAccount(useAccountBalance(customer), {
    total,
    paid: tender.paid,
    deposit: total - amountDue,
  });
  const balanceText = appendBreakdown(formatResultingBalance(account.balance), account);

  if (method === 'account' || tender.advance > 0) {
    return <Banner tone="warning" icon={Coins} message={balanceText} />;
  }
  if (tender.remainder === 0) return null;
  return (
    <CheckboxCard
      label={t('payments.postRemainder', { amount: formatAmount(tender.remainder) })}
      hint={balanceText}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

function AmountCard({
  label,
  amount,
  tone,
}: {
  label: string;
  amount: number;
  tone: Tone;
}): ReactNode {
  return (
    <Card tone={tone}>
      <ValueRow label={label} value={formatAmount(amount)} color={tone} isEmphasized />
    </Card>
  );
}

/** The inputs for the `tender` of the form in the enclosing `FormProvider`. */
export function TenderFields({ total, amountDue, customer }: TenderFieldsProps): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<TenderFormValues>();
  const { isSubmitted } = useFormState({ control });
  const values = useWatch({ control, name: 'tender' });
  const tender = previewTender(values, amountDue);
  const error = isSubmitted && tender && findTenderError(tender, customer !== null);
  const isSplit = values.method === 'mixed';

  // Inputs that `method` hides are emptied, so that their text cannot fail the validation.
  function selectMethod(method: PayMethod): void {
    const amount = hasSingleAmount(method) ? values.amount : '';
    setValue('tender', { ...toTenderValues(method), amount }, { shouldDirty: true });
    clearErrors('tender');
  }

  return (
    <>
      {isSplit ? (
        <SplitAmountFields remainder={tender?.remainder ?? 0} />
      ) : (
        <TileSelector
          options={TILE_METHODS.map(toPayMethodOption)}
          value={values.method}
          onChange={selectMethod}
        />
      )}
      {hasSingleAmount(values.method) && <ReceivedAmountField amountDue={amountDue} />}
      {tender && tender.change > 0 && (
        <AmountCard label={t('payments.change')} amount={tender.change} tone="success" />
      )}
      {tender && customer && (
        <AccountOutcome tender={tender} total={total} amountDue={amountDue} customer={customer} />
      )}
      {tender && !customer && tender.remainder > 0 && values.method !== 'account' && (
        <AmountCard label={t('payments.remainder')} amount={tender.remainder} tone="warning" />
      )}
      {error ? <Field error={error} /> : null}
      <Button
        variant="text"
        size="compact"
        label={t(isSplit ? 'payments.unsplit' : 'payments.split')}
        onPress={() => selectMethod(isSplit ? 'cash' : 'mixed')}
      />
    </>
  );
}
