import {
  getBalanceWithoutDeposits,
  getResultingAccount,
  PAYMENT_METHODS,
  type AccountBalance,
} from '@tezgah/domain';
import Coins from 'lucide-react-native/icons/coins';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, SectionTitle } from '../../../components/common';
import { Banner, EmptyState } from '../../../components/feedback';
import { FormScreen, TileField, type ValidatedForm } from '../../../components/forms';
import { FooterAmount, QueryScreen } from '../../../components/layout';
import type { SaleDetail } from '../../../database/queries/sale.queries';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import type { ScreenProps } from '../../../routes';
import { useDepositAccountsQuery } from '../../../store/endpoints/ledger.endpoints';
import { useSaleDetailQuery } from '../../../store/endpoints/sale.endpoints';
import { appendBreakdown } from '../../accounts/account.view';
import { formatResultingBalance, toPayMethodOption } from '../../payments/payment.view';
import { formatSaleTitle } from '../sale.view';
import {
  listReturnableLines,
  previewReturnTotal,
  toFullQuantities,
  type ReturnFormValues,
} from './returnForm.model';
import { ReturnLineCard } from './ReturnLineCard';
import { useReturnForm } from './useReturnForm';

interface RefundFieldsProps {
  form: ValidatedForm<ReturnFormValues>;
  account: AccountBalance | null;
  total: number;
}

interface ReturnFormProps {
  sale: SaleDetail;
  /** Null for a sale with no customer. */
  account: AccountBalance | null;
  onSaved: () => void;
}

function AccountBanner({
  account,
  credit,
}: {
  account: AccountBalance;
  credit: number;
}): ReactNode {
  if (credit === 0 && getBalanceWithoutDeposits(account) <= 0) return null;
  const resultingAccount = getResultingAccount(account, { total: 0, paid: credit, deposit: 0 });
  const balanceText = formatResultingBalance(resultingAccount.balance);
  return (
    <Banner tone="warning" icon={Coins} message={appendBreakdown(balanceText, resultingAccount)} />
  );
}

function RefundFields({ form: { control }, account, total }: RefundFieldsProps): ReactNode {
  const credit = useWatch({ control, name: 'method' }) === 'account' ? total : 0;
  const methodOptions = PAYMENT_METHODS.map(toPayMethodOption);
  const accountOption = { ...toPayMethodOption('account'), label: t('sales.return.toAccount') };
  return (
    <>
      <SectionTitle title={t('payments.refund')} />
      <TileField
        control={control}
        name="method"
        options={account ? [...methodOptions, accountOption] : methodOptions}
      />
      {account && <AccountBanner account={account} credit={credit} />}
    </>
  );
}

function ReturnForm({ sale, account, onSaved }: ReturnFormProps): ReactNode {
  const form = useReturnForm(sale, account, onSaved);
  const lines = listReturnableLines(sale);
  const qtyByLineId = useWatch({ control: form.control, name: 'qtyByLineId' });
  const total = previewReturnTotal(lines, qtyByLineId);

  function chooseAllLines(): void {
    const options = { shouldDirty: true, shouldValidate: true };
    form.setValue('qtyByLineId', toFullQuantities(lines), options);
  }

  return (
    <FormScreen
      title={t('sales.return.title')}
      subtitle={formatSaleTitle(sale)}
      actions={
        lines.length > 1 && (
          <Button
            variant="text"
            size="compact"
            label={t('sales.return.chooseAll')}
            onPress={chooseAllLines}
          />
        )
      }
      form={form}
      footerLeading={<FooterAmount label={t('sales.return.total')} amount={formatAmount(total)} />}
      submitButton={{
        label: t('sales.return.submit'),
        isDisabled: lines.every(({ id }) => !qtyByLineId[id]),
      }}
    >
      {lines.map((line) => (
        <ReturnLineCard key={line.id} form={form} line={line} />
      ))}
      {lines.length > 0 ? (
        <RefundFields form={form} account={account} total={total} />
      ) : (
        <EmptyState
          icon={Undo2}
          tone="neutral"
          title={t('sales.returned')}
          message={t('sales.return.nothingLeft')}
        />
      )}
    </FormScreen>
  );
}

export function SaleReturnScreen({ navigation, route }: ScreenProps<'SaleReturn'>): ReactNode {
  const saleQuery = useSaleDetailQuery(route.params.saleId);
  // The form's default refund method depends on the deposits, so it waits for them.
  const accountsQuery = useDepositAccountsQuery();
  const title = t('sales.return.title');
  return (
    <QueryScreen query={saleQuery} variant="form" title={title}>
      {(sale) => (
        <QueryScreen query={accountsQuery} variant="form" title={title}>
          {(accountByCustomerId) => (
            <ReturnForm
              sale={sale}
              account={
                sale.customer && {
                  balance: sale.customer.balance,
                  openDepositTotal: accountByCustomerId[sale.customer.id]?.openDepositTotal ?? 0,
                }
              }
              onSaved={() => navigation.goBack()}
            />
          )}
        </QueryScreen>
      )}
    </QueryScreen>
  );
}
