import {
  addVat,
  calculateLineAmounts,
  getNetUnitPrice,
  MAX_AMOUNT,
  PAYMENT_METHODS,
  type MutationInput,
  type StockItem,
} from '@tezgah/domain';
import { z } from 'zod';
import {
  allowEmpty,
  amountSchema,
  noteSchema,
  positiveQuantitySchema,
} from '../../../components/forms/schemas';
import { t } from '../../../i18n';
import { formatAmount, formatAmountInput } from '../../../i18n/format';

type PurchasedItem = Pick<StockItem, 'id' | 'buyPrice' | 'vatRate'>;

const fieldsSchema = z.object({
  qty: positiveQuantitySchema,
  unitPrice: amountSchema,
  priceIncludesVat: z.boolean(),
  shouldUpdateBuyPrice: z.boolean(),
  isPaidFromCashBox: z.boolean(),
  method: z.enum(PAYMENT_METHODS),
  note: allowEmpty(noteSchema),
});

export type PurchaseFormValues = z.input<typeof fieldsSchema>;
type Purchase = z.output<typeof fieldsSchema>;

interface PurchaseAmounts {
  /** The net price of one unit. */
  buyPrice: number;
  /** VAT included. */
  total: number;
}

function calculatePurchaseAmounts(
  pricing: Pick<Purchase, 'qty' | 'unitPrice' | 'priceIncludesVat'>,
  { vatRate }: PurchasedItem,
): PurchaseAmounts {
  return {
    buyPrice: getNetUnitPrice({ ...pricing, vatRate }),
    total: calculateLineAmounts({ ...pricing, vatRate }).gross,
  };
}

/** Returns the amounts of an unfinished form, or the item's price and no total without a price. */
export function previewPurchaseAmounts(
  values: PurchaseFormValues,
  item: PurchasedItem,
): PurchaseAmounts {
  const { data: qty = 0 } = positiveQuantitySchema.safeParse(values.qty);
  const { data: unitPrice } = amountSchema.safeParse(values.unitPrice);
  if (unitPrice === undefined) return { buyPrice: item.buyPrice, total: 0 };
  return calculatePurchaseAmounts({ ...values, qty, unitPrice }, item);
}

/** What the cash box pays must be positive, and within `expenseLimit` if there is one. */
export function createPurchaseFormSchema(
  item: PurchasedItem,
  expenseLimit: number | null,
): z.ZodType<Purchase, PurchaseFormValues> {
  const maxTotal = expenseLimit ?? MAX_AMOUNT;
  const getTotal = (purchase: Purchase): number => calculatePurchaseAmounts(purchase, item).total;
  return fieldsSchema
    .refine((purchase) => !purchase.isPaidFromCashBox || getTotal(purchase) > 0, {
      path: ['unitPrice'],
      error: t('validation.zero'),
      when: ({ issues }) => issues.length === 0,
    })
    .refine((purchase) => !purchase.isPaidFromCashBox || getTotal(purchase) <= maxTotal, {
      path: ['method'],
      error: t('stock.purchase.overLimit', { amount: formatAmount(maxTotal) }),
    });
}

export function toPurchaseFormValues(
  { buyPrice, vatRate }: PurchasedItem,
  priceIncludesVat: boolean,
): PurchaseFormValues {
  return {
    qty: '',
    unitPrice: formatAmountInput(priceIncludesVat ? addVat(buyPrice, vatRate) : buyPrice),
    priceIncludesVat,
    shouldUpdateBuyPrice: true,
    isPaidFromCashBox: false,
    method: 'cash',
    note: '',
  };
}

/** An unchanged buy price is left out, so that it cannot override another phone's edit. */
export function toPurchaseInput(
  purchase: Purchase,
  item: PurchasedItem,
): Omit<MutationInput<'recordPurchase'>, 'id'> {
  const { buyPrice, total } = calculatePurchaseAmounts(purchase, item);
  return {
    stockItemId: item.id,
    qty: purchase.qty,
    buyPrice: purchase.shouldUpdateBuyPrice && buyPrice !== item.buyPrice ? buyPrice : undefined,
    payment: purchase.isPaidFromCashBox ? { amount: total, method: purchase.method } : undefined,
    note: purchase.note,
  };
}
