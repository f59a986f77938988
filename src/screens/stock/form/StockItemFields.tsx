import { useState, type ReactNode } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';
import { Card } from '../../../components/common';
import {
  AmountField,
  ScannerSheet,
  SwitchField,
  TextField,
  type ValidatedForm,
} from '../../../components/forms';
import { t } from '../../../i18n';
import { VatFields } from '../../lines/VatFields';
import { ScanButton } from '../components/ScanButton';
import type { StockItemFormValues } from './stockItemForm.model';
import { formatBuyPriceHint, formatSellPriceHint } from './stockItemForm.view';

interface StockItemFieldsProps {
  form: ValidatedForm<StockItemFormValues>;
}

export function BarcodeField({ form }: StockItemFieldsProps): ReactNode {
  const [isScanning, setIsScanning] = useState(false);

  function handleScan(barcode: string): void {
    form.setValue('barcode', barcode, { shouldDirty: true, shouldValidate: true });
    setIsScanning(false);
  }

  return (
    <>
      <TextField
        control={form.control}
        name="barcode"
        label={t('stock.barcode')}
        placeholder={t('common.optional')}
        autoCapitalize="characters"
        autoCorrect={false}
        trailing={<ScanButton onPress={() => setIsScanning(true)} />}
      />
      {isScanning && <ScannerSheet onScan={handleScan} onClose={() => setIsScanning(false)} />}
    </>
  );
}

export function PriceFields({ form }: StockItemFieldsProps): ReactNode {
  const { control } = form;
  const sellPriceHint = useWatch({ control, compute: formatSellPriceHint });
  const buyPriceHint = useWatch({ control, compute: formatBuyPriceHint });
  return (
    <FormProvider {...form}>
      <Card>
        <AmountField control={control} name="sellPrice" label={t('stock.form.sellPrice')} />
        <VatFields hint={sellPriceHint} />
      </Card>
      <Card>
        <AmountField
          control={control}
          name="buyPrice"
          label={t('stock.form.buyPrice')}
          returnKeyType="done"
        />
        <SwitchField
          control={control}
          name="buyPriceIncludesVat"
          label={t('stock.form.buyPriceIncludesVat')}
          hint={buyPriceHint}
        />
      </Card>
    </FormProvider>
  );
}
