import { DEFAULT_VAT_RATE, getNetUnitPrice, VAT_RATES, type StockItem } from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  amountSchema,
  nameSchema,
  quantitySchema,
} from '../../../components/forms/schemas';
import { formatAmountInput, formatQuantity } from '../../../i18n/format';

const quantityOrZeroSchema = allowEmpty(quantitySchema).transform((qty) => qty ?? 0);

/** Gives a net `buyPrice`, however it was typed. */
export const stockItemFormSchema = z
  .object({
    name: nameSchema,
    barcode: allowEmpty(nameSchema),
    sellPrice: amountSchema,
    priceIncludesVat: z.boolean(),
    vatRate: z.literal(VAT_RATES),
    buyPrice: amountSchema,
    buyPriceIncludesVat: z.boolean(),
    qty: quantityOrZeroSchema,
    minQty: quantityOrZeroSchema,
  })
  .transform(({ buyPriceIncludesVat, ...details }) => ({
    ...details,
    buyPrice: getNetUnitPrice({
      unitPrice: details.buyPrice,
      vatRate: details.vatRate,
      priceIncludesVat: buyPriceIncludesVat,
    }),
  }));

export type StockItemFormValues = z.input<typeof stockItemFormSchema>;

/**
 * A stored buy price is shown net, because adding the VAT back can miss the typed gross price by a
 * kuruş. `qty` is the opening quantity of a new item only.
 */
export function toStockItemFormValues(
  item: Partial<StockItem>,
  pricesIncludeVat: boolean,
): StockItemFormValues {
  return {
    name: item.name ?? '',
    barcode: item.barcode ?? '',
    sellPrice: formatAmountInput(item.sellPrice),
    priceIncludesVat: item.priceIncludesVat ?? pricesIncludeVat,
    vatRate: item.vatRate ?? DEFAULT_VAT_RATE,
    buyPrice: formatAmountInput(item.buyPrice),
    buyPriceIncludesVat: item.buyPrice === undefined && pricesIncludeVat,
    qty: '',
    minQty: item.minQty ? formatQuantity(item.minQty) : '',
  };
}
