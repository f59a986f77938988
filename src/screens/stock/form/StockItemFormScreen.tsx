import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactNode } from 'react';
import { Row } from '../../../components/common';
import { FormScreen, QuantityField, TextField } from '../../../components/forms';
import { QueryScreen } from '../../../components/layout';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes';
import { useStockItemQuery } from '../../../store/endpoints/stock.endpoints';
import { BarcodeField, PriceFields } from './StockItemFields';
import { useStockItemForm, type StockItemFormOptions } from './useStockItemForm';

function StockItemForm(options: StockItemFormOptions): ReactNode {
  const form = useStockItemForm(options);
  const { control } = form;
  const isNew = options.draft.id === undefined;
  return (
    <FormScreen title={t(isNew ? 'stock.form.createTitle' : 'stock.form.editTitle')} form={form}>
      <TextField
        control={control}
        name="name"
        label={t('stock.form.name')}
        autoComplete="off"
        autoFocus={isNew}
      />
      <BarcodeField form={form} />
      <Row gap="md" align="flex-start">
        {isNew && (
          <QuantityField control={control} name="qty" label={t('stock.form.qty')} isFlexible />
        )}
        <QuantityField control={control} name="minQty" label={t('stock.form.minQty')} isFlexible />
      </Row>
      <PriceFields form={form} />
    </FormScreen>
  );
}

/** With any route parameter, saving returns to the screen or picker that opened the form. */
export function StockItemFormScreen({
  navigation,
  route,
}: ScreenProps<'StockItemForm'>): ReactNode {
  const { id, ...draft } = route.params ?? {};
  const itemQuery = useStockItemQuery(id ?? skipToken);

  function leaveForm(savedId: string): void {
    if (route.params) navigation.goBack();
    else navigation.replace('StockItemDetail', { id: savedId });
  }

  if (id === undefined) return <StockItemForm draft={draft} onSaved={leaveForm} />;
  return (
    <QueryScreen query={itemQuery} variant="form" title={t('stock.form.editTitle')}>
      {(item) => <StockItemForm draft={item} onSaved={leaveForm} />}
    </QueryScreen>
  );
}
