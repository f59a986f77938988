import {
  QUANTITY_SCALE,
  sumByVatRate,
  sumLineAmounts,
  type LineAmounts,
  type LineInput,
} from '@tezgah/domain';
import { t } from '../../i18n';
import { formatAmount, formatPercent, formatQuantity, joinParts } from '../../i18n/format';

/** A stored line, an invoice's line, or one that `priceLines` has priced. */
export type PricedLine = Omit<LineInput, 'unitCost'> & LineAmounts;

/** Whether a document's lines and subtotal are shown without VAT or with it. */
export type AmountBasis = 'net' | 'gross';

interface TotalsRow {
  label: string;
  value: string;
}

interface TotalsView {
  subtotal: TotalsRow;
  /** Null when there is no discount. */
  discount: string | null;
  /** The VAT that is added to a net subtotal. */
  addedVat: TotalsRow[];
  total: string;
  /** The VAT that a gross subtotal already holds. */
  includedVat: TotalsRow[];
}

/** A discount is a gross amount, so only gross rows add up once there is one. */
export function getAmountBasis(lines: readonly PricedLine[]): AmountBasis {
  return lines.some((line) => line.priceIncludesVat || line.discount !== 0) ? 'gross' : 'net';
}

function getAmountBeforeDiscount(amounts: LineAmounts, basis: AmountBasis): number {
  return basis === 'net' ? amounts.net : amounts.gross + amounts.discount;
}

export function toLineView(
  line: PricedLine,
  basis: AmountBasis,
): { title: string; subtitle: string; value: string } {
  const isLabour = line.kind === 'labour';
  const isVatAdded = basis === 'gross' && !line.priceIncludesVat;
  const isPriceRepeated = isLabour && line.qty === QUANTITY_SCALE && !isVatAdded;
  const price = `${formatQuantity(line.qty)} × ${formatAmount(line.unitPrice)}`;
  const vat = t('lines.vat', { rate: formatPercent(line.vatRate) });
  return {
    title: line.description,
    subtitle: joinParts(
      isLabour && t('lines.labour'),
      isVatAdded ? `${price} + ${vat}` : joinParts(!isPriceRepeated && price, vat),
    ),
    value: formatAmount(getAmountBeforeDiscount(line, basis)),
  };
}

export function toTotalsView(lines: readonly PricedLine[]): TotalsView {
  const basis = getAmountBasis(lines);
  const isNet = basis === 'net';
  const totals = sumLineAmounts(lines);
  const vatRows = sumByVatRate(lines).map(({ vatRate, vat }) => ({
    label: t(isNet ? 'lines.vat' : 'lines.includedVat', { rate: formatPercent(vatRate) }),
    value: formatAmount(vat),
  }));
  return {
    subtotal: {
      label: t(isNet ? 'lines.subtotal' : 'lines.grossSubtotal'),
      value: formatAmount(getAmountBeforeDiscount(totals, basis)),
    },
    discount: totals.discount === 0 ? null : formatAmount(-totals.discount),
    addedVat: isNet ? vatRows : [],
    total: formatAmount(totals.gross),
    includedVat: isNet ? [] : vatRows,
  };
}
