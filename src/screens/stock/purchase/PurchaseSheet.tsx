import type { StockItem } from '@tezgah/domain';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card, Row, ValueRow } from '../../../components/common';
import { AmountField, FormSheet, QuantityField, SwitchField } from '../../../components/forms';
import { t } from '../../../i18n';
import { formatAmount, formatPercent } from '../../../i18n/format';
import { EntryNoteField } from '../../entries/EntryNoteField';
import { PaymentMethodField } from '../../payments/PaymentMethodField';
import { formatItemStock } from '../stockItem.view';
import { previewPurchaseAmounts, type PurchaseFormValues } from './purchaseForm.model';
import { usePurchaseForm } from './usePurchaseForm';

interface PurchaseSheetProps {
  item: StockItem;
  onClose: () => void;
}

export function PurchaseSheet({ item, onClose }: PurchaseSheetProps): ReactNode {
  const form = usePurchaseForm(item, onClose);
  const { control } = form;
  const isPaidFromCashBox = useWatch({ control, name: 'isPaidFromCashBox' });
  const { buyPrice, total } = useWatch({
    control,
    compute: (values: PurchaseFormValues) => previewPurchaseAmounts(values, item),
  });
  return (
    <FormSheet
      title={t('stock.purchase.title')}
      subtitle={formatItemStock(item)}
      form={form}
      onClose={onClose}
    >
      <Row gap="md" align="flex-start">
        <QuantityField
          control={control}
          name="qty"
          label={t('stock.purchase.qty')}
          autoFocus
          isFlexible
        />
        <AmountField
          control={control}
          name="unitPrice"
          label={t('stock.purchase.unitPrice')}
          isFlexible
        />
      </Row>
      <SwitchField control={control} name="priceIncludesVat" label={t('common.priceIncludesVat')} />
      {buyPrice !== item.buyPrice && (
        <SwitchField
          control={control}
          name="shouldUpdateBuyPrice"
          label={t('stock.purchase.updateBuyPrice')}
          hint={t('stock.purchase.priceChange', {
            oldPrice: formatAmount(item.buyPrice),
            newPrice: formatAmount(buyPrice),
          })}
        />
      )}
      <Card>
        <ValueRow
          label={t('stock.purchase.total', { rate: formatPercent(item.vatRate) })}
          value={formatAmount(total)}
          isEmphasized
        />
      </Card>
      <SwitchField
        control={control}
        name="isPaidFromCashBox"
        label={t('stock.purchase.payFromCashBox')}
      />
      {isPaidFromCashBox && <PaymentMethodField control={control} name="method" />}
      <EntryNoteField form={form} name="note" />
    </FormSheet>
  );
}
