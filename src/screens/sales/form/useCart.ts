import {
  priceLines,
  resolveTotalDiscount,
  sumLineAmounts,
  type Discount,
  type LineAmounts,
  type LineInput,
  type StockItem,
} from '@tezgah/domain';
import { useWatch } from 'react-hook-form';
import type { ValidatedForm } from '../../../components/forms';
import { addStockItem, putLine, removeLine, stepLineQuantity } from './cart.model';
import type { SaleFormValues } from './saleForm.model';

export interface Cart {
  lines: (LineInput & LineAmounts)[];
  discount: Discount | null;
  total: number;
  addItem: (item: StockItem) => void;
  putLine: (line: LineInput) => void;
  removeLine: (lineId: string) => void;
  stepQuantity: (lineId: string, step: 1 | -1) => void;
  setDiscount: (discount: Discount | null) => void;
}

/** Reads and edits the lines and the discount of the sale form. */
export function useCart({ control, getValues, setValue }: ValidatedForm<SaleFormValues>): Cart {
  const [lineInputs, discount] = useWatch({ control, name: ['lines', 'discount'] });
  const pricedLines = priceLines(lineInputs, discount);

  function setDiscount(newDiscount: Discount | null): void {
    setValue('discount', resolveTotalDiscount(newDiscount, getValues('lines')), {
      shouldDirty: true,
    });
  }

  // A scan can finish several renders after it began, so an edit starts from the current lines.
  function editLines(applyEdit: (lines: LineInput[]) => LineInput[]): void {
    const lines = applyEdit(getValues('lines'));
    setValue('lines', lines, { shouldDirty: true });
    if (lines.length === 0) setDiscount(null);
  }

  return {
    lines: pricedLines,
    discount,
    total: sumLineAmounts(pricedLines).gross,
    addItem: (item) => editLines((lines) => addStockItem(lines, item)),
    putLine: (line) => editLines((lines) => putLine(lines, line)),
    removeLine: (lineId) => editLines((lines) => removeLine(lines, lineId)),
    stepQuantity: (lineId, step) => editLines((lines) => stepLineQuantity(lines, lineId, step)),
    setDiscount,
  };
}
