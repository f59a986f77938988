import { sumBy, type StockItem } from '@tezgah/domain';
import { t } from '../../../i18n';
import { formatAmount, formatQuantity, joinParts } from '../../../i18n/format';
import { getAmountBasis, type PricedLine } from '../../lines/line.view';

interface CartLineView {
  subtitle: string;
  /** Set when the cart holds more of the line's item than the stock does. */
  stockWarning: string | null;
}

/** `item` is the stock item of `line`, which is one of `cartLines`. */
export function toCartLineView(
  line: PricedLine,
  cartLines: readonly PricedLine[],
  item: Pick<StockItem, 'id' | 'qty'> | null | undefined,
): CartLineView {
  const amount = formatAmount(line.unitPrice);
  const isVatAdded = getAmountBasis(cartLines) === 'gross' && !line.priceIncludesVat;
  const price = isVatAdded ? t('sales.form.pricePlusVat', { amount }) : amount;
  if (!item) return { subtitle: price, stockWarning: null };

  const cartQty = sumBy(cartLines, ({ stockItemId, qty }) => (stockItemId === item.id ? qty : 0));
  const remainingQty = item.qty - cartQty;
  return {
    subtitle: joinParts(price, t('sales.form.inStock', { quantity: formatQuantity(item.qty) })),
    stockWarning:
      remainingQty < 0
        ? t('sales.form.negativeStock', { quantity: formatQuantity(remainingQty) })
        : null,
  };
}
