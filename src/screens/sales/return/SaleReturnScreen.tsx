import { getResultingBalance, PAYMENT_METHODS, type Customer } from '@tezgah/domain';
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
import { useSaleDetailQuery } from '../../../store/endpoints/sale.endpoints';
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
  customer: Customer | null;
  total: number;
}

function RefundFields({ form: { control }, customer, total }: RefundFieldsProps): ReactNode {
  const credit = useWatch({ control, name: 'method' }) === 'account' ? total : 0;
  const methodOptions = PAYMENT_METHODS.map(toPayMethodOption);
  const accountOption = { ...toPayMethodOption('account'), label: t('sales.return.toAccount') };
  return (
    <>
      <SectionTitle title={t('payments.refund')} />
      <TileField
        control={control}
        name="method"
        options={customer ? [...methodOptions, accountOption] : methodOptions}
      />
      {customer && (credit > 0 || customer.balance > 0) && (
        <Banner
          tone="warning"
          icon={Coins}
          message={formatResultingBalance(
            getResultingBalance(customer.balance, { total: 0, paid: credit }),
          )}
        />
      )}
    </>
  );
}

function ReturnForm({ sale, onSaved }: { sale: SaleDetail; onSaved: () => void }): ReactNode {
  const form = useReturnForm(sale, onSaved);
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
        <RefundFields form={form} customer={sale.customer} total={total} />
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
  return (
    <QueryScreen query={saleQuery} variant="form" title={t('sales.return.title')}>
      {(sale) => <ReturnForm sale={sale} onSaved={() => navigation.goBack()} />}
    </QueryScreen>
  );
}
