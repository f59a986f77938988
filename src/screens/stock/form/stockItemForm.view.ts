import { getNetUnitPrice } from '@tezgah/domain';
import { amountSchema } from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatAmount } from '../../../i18n/format';
import { getUnitAmounts } from '../stockItem.view';
import type { StockItemFormValues } from './stockItemForm.model';

export function formatSellPriceHint(values: StockItemFormValues): string {
  const sellPrice = amountSchema.safeParse(values.sellPrice).data ?? 0;
  const { gross } = getUnitAmounts({ ...values, sellPrice });
  return t('stock.form.sellPriceHint', { amount: formatAmount(gross) });
}

export function formatBuyPriceHint({
  buyPrice,
  buyPriceIncludesVat,
  vatRate,
}: StockItemFormValues): string {
  const unitPrice = amountSchema.safeParse(buyPrice).data ?? 0;
  const net = getNetUnitPrice({ unitPrice, vatRate, priceIncludesVat: buyPriceIncludesVat });
  return t('stock.form.buyPriceHint', { amount: formatAmount(net) });
}
