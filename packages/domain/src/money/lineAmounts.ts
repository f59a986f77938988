import { multiplyByRatio, QUANTITY_SCALE, sumBy } from './arithmetic.ts';

export const VAT_RATES = [0, 1, 10, 20] as const;
export type VatRate = (typeof VAT_RATES)[number];
export const DEFAULT_VAT_RATE: VatRate = 20;

export interface LinePricing {
  qty: number;
  unitPrice: number;
  vatRate: VatRate;
  priceIncludesVat?: boolean;
}

/** `net`, `vat` and `gross` are after `discount`, which is a gross amount. */
export interface LineAmounts {
  discount: number;
  net: number;
  vat: number;
  gross: number;
}

export interface VatSubtotal extends LineAmounts {
  vatRate: VatRate;
}

export function removeVat(gross: number, vatRate: VatRate): number {
  return multiplyByRatio(gross, 100, 100 + vatRate);
}

export function getNetUnitPrice({
  unitPrice,
  vatRate,
  priceIncludesVat,
}: Omit<LinePricing, 'qty'>): number {
  return priceIncludesVat ? removeVat(unitPrice, vatRate) : unitPrice;
}

export function addVat(net: number, vatRate: VatRate): number {
  return net + multiplyByRatio(net, vatRate, 100);
}

export function multiplyByQuantity(unitAmount: number, qty: number): number {
  return multiplyByRatio(unitAmount, qty, QUANTITY_SCALE);
}

/**
 * `removeVat` undoes `addVat` exactly, so deriving the net amount from the gross amount also gives
 * `qty × unitPrice` on a net-priced line with no discount.
 */
export function calculateLineAmounts(line: LinePricing, discount = 0): LineAmounts {
  const extendedPrice = multiplyByQuantity(line.unitPrice, line.qty);
  const fullGross = line.priceIncludesVat ? extendedPrice : addVat(extendedPrice, line.vatRate);
  const gross = fullGross - discount;
  const net = removeVat(gross, line.vatRate);
  return { discount, net, vat: gross - net, gross };
}

export function sumLineAmounts(lines: readonly LineAmounts[]): LineAmounts {
  return {
    discount: sumBy(lines, (line) => line.discount),
    net: sumBy(lines, (line) => line.net),
    vat: sumBy(lines, (line) => line.vat),
    gross: sumBy(lines, (line) => line.gross),
  };
}

/** Returns one subtotal for each VAT rate that occurs in `lines`, lowest rate first. */
export function sumByVatRate(lines: readonly VatSubtotal[]): VatSubtotal[] {
  return VAT_RATES.flatMap((vatRate) => {
    const linesAtRate = lines.filter((line) => line.vatRate === vatRate);
    return linesAtRate.length === 0 ? [] : [{ vatRate, ...sumLineAmounts(linesAtRate) }];
  });
}
