import { createLineInput } from '../../../../packages/domain/test/builders';
import { addStockItem, putLine, stepLineQuantity } from './cart.model';

const item = { id: 'cable', name: 'Kablo', sellPrice: 12_500, buyPrice: 4500, vatRate: 20 };

describe('the cart', () => {
  it('adds one unit of a new item at its prices', () => {
    expect(addStockItem([], item)).toMatchObject([
      { stockItemId: 'cable', qty: 1000, unitPrice: 12_500, unitCost: 4500 },
    ]);
  });

  it('adds a repeated item to its line, at the edited price', () => {
    const line = createLineInput({ stockItemId: 'cable', unitPrice: 10_000 });

    expect(addStockItem([line], item)).toMatchObject([{ qty: 2000, unitPrice: 10_000 }]);
  });

  it.each([1000, 500])('removes a line of quantity %i on a step down', (qty) => {
    const line = createLineInput({ qty });

    expect(stepLineQuantity([line], line.id, -1)).toEqual([]);
  });

  it('stops at the largest quantity that the server accepts', () => {
    const line = createLineInput({ qty: 1_000_000_000 });

    expect(stepLineQuantity([line], line.id, 1)).toMatchObject([{ qty: 1_000_000_000 }]);
  });

  it('keeps the position of an edited line', () => {
    const lines = [createLineInput(), createLineInput()];

    expect(putLine(lines, { ...lines[0], qty: 3000 })).toMatchObject([
      { qty: 3000 },
      { qty: 1000 },
    ]);
  });
});
