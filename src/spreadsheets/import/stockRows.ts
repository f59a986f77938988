import { DEFAULT_VAT_RATE, getNetUnitPrice } from '@tezgah/domain';
import { parseVatQualifier } from './headers';
import type { ImportedStockItem } from './importRecord';
import { findColumn, type Mapping } from './mapping';
import {
  parseAmountCell,
  parseQuantityCell,
  parseVatRateCell,
  refuseNegative,
} from './numberCells';
import type { RowReader } from './rowReader';
import { parseBarcodeCell, parseNameCell, parseYesNoCell } from './textCells';

const parsePriceCell = refuseNegative(parseAmountCell);

function getVatQualifier(mapping: Mapping, field: 'buyPrice' | 'sellPrice'): boolean | null {
  return parseVatQualifier(findColumn(mapping, field)?.title ?? '');
}

/** Returns whether the file itself says if its sell prices include VAT. */
export function hasVatBasis(mapping: Mapping): boolean {
  return (
    Boolean(findColumn(mapping, 'priceIncludesVat')?.sample) ||
    getVatQualifier(mapping, 'sellPrice') !== null
  );
}

/**
 * Returns null if a required field is invalid. `row.problems` holds every problem.
 * `pricesIncludeVat` applies where neither the row nor the sell price's header says.
 */
export function readStockRow(row: RowReader, pricesIncludeVat: boolean): ImportedStockItem | null {
  const name = row.readField('itemName', parseNameCell);
  const barcode = row.readField('barcode', parseBarcodeCell);
  const typedBuyPrice = row.readField('buyPrice', parsePriceCell) ?? 0;
  const sellPrice = row.readField('sellPrice', parsePriceCell);
  const priceIncludesVat =
    row.readField('priceIncludesVat', parseYesNoCell) ??
    getVatQualifier(row.mapping, 'sellPrice') ??
    pricesIncludeVat;
  const vatRate = row.readField('vatRate', parseVatRateCell) ?? DEFAULT_VAT_RATE;
  const qty = row.readField('qty', parseQuantityCell) ?? 0;
  const minQty = row.readField('minQty', refuseNegative(parseQuantityCell)) ?? 0;
  if (name === null || sellPrice === null) return null;

  const buyPrice = getNetUnitPrice({
    unitPrice: typedBuyPrice,
    vatRate,
    priceIncludesVat: getVatQualifier(row.mapping, 'buyPrice') ?? false,
  });
  return {
    kind: 'stock',
    input: { name, barcode, buyPrice, sellPrice, priceIncludesVat, vatRate, qty, minQty },
  };
}
