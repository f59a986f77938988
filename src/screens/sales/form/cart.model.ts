import {
  MAX_QUANTITY,
  QUANTITY_SCALE,
  toPartLine,
  type LineInput,
  type StockItem,
} from '@tezgah/domain';
import { createId } from '../../../platform/createId';

/** Replaces the line that has the id of `line`, or appends `line`. */
export function putLine(lines: LineInput[], line: LineInput): LineInput[] {
  if (!lines.some(({ id }) => id === line.id)) return [...lines, line];
  return lines.map((other) => (other.id === line.id ? line : other));
}

export function removeLine(lines: LineInput[], lineId: string): LineInput[] {
  return lines.filter(({ id }) => id !== lineId);
}

/** Adds or takes one unit. A line that reaches zero is removed. */
export function stepLineQuantity(lines: LineInput[], lineId: string, step: 1 | -1): LineInput[] {
  return lines.flatMap((line) => {
    if (line.id !== lineId) return [line];
    const qty = Math.min(line.qty + step * QUANTITY_SCALE, MAX_QUANTITY);
    return qty > 0 ? [{ ...line, qty }] : [];
  });
}

/** Adds one unit of `item`, to its line if it has one, so that an edited price is kept. */
export function addStockItem(lines: LineInput[], item: StockItem): LineInput[] {
  const itemLine = lines.find(({ stockItemId }) => stockItemId === item.id);
  if (itemLine) return stepLineQuantity(lines, itemLine.id, 1);
  return [...lines, { ...toPartLine(item, QUANTITY_SCALE), id: createId() }];
}
