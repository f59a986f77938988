import {
  getResultingBalance,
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
import { useTheme } from '../../theme';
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
  customer: Pick<Customer, 'balance'> | null;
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

/** What `tender` leaves over: change, an advance, or a remainder for the account. */
function TenderOutcome({
  tender,
  total,
  customer,
}: Omit<TenderFieldsProps, 'amountDue'> & { tender: SettledTender }): ReactNode {
  const { control } = useFormContext<TenderFormValues>();
  const method = useWatch({ control, name: 'tender.method' });
  const { field } = useController({ control, name: 'tender.shouldPostRemainder' });
  const remainder = formatAmount(tender.remainder);
  const balanceText =
    customer &&
    formatResultingBalance(getResultingBalance(customer.balance, { total, paid: tender.paid }));
  const isUnderpaid = tender.remainder > 0 && method !== 'account';

  return (
    <>
      {tender.change > 0 && (
        <Card tone="success">
          <ValueRow
            label={t('payments.change')}
            value={formatAmount(tender.change)}
            color="success"
            isEmphasized
          />
        </Card>
      )}
      {balanceText !== null && (method === 'account' || tender.advance > 0) && (
        <Banner tone="warning" icon={Coins} message={balanceText} />
      )}
      {isUnderpaid && balanceText !== null && (
        <CheckboxCard
          label={t('payments.postRemainder', { amount: remainder })}
          hint={balanceText}
          value={field.value}
          onChange={field.onChange}
        />
      )}
      {isUnderpaid && balanceText === null && (
        <Card tone="warning">
          <ValueRow
            label={t('payments.remainder')}
            value={remainder}
            color="warning"
            isEmphasized
          />
        </Card>
      )}
    </>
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
      {tender && <TenderOutcome tender={tender} total={total} customer={customer} />}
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
