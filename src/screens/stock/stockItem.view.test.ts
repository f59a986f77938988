import { getLevelBadge, getLevelRatio, toStockItemCardView } from './stockItem.view';

it.each([
  [2001, undefined],
  [2000, 'Azaldı'],
  [0, 'Tükendi'],
  [-1000, 'Ekside'],
])('labels a quantity of %d with a minimum of 2000 as %s', (qty, expected) => {
  expect(getLevelBadge({ qty, minQty: 2000 })?.label).toBe(expected);
});

it('gives a finite level to an item with no minimum', () => {
  expect(getLevelRatio({ qty: 2000, minQty: 0 })).toBe(0.5);
});

it('shows the barcode and the minimum under the name and price', () => {
  const item = {
    name: 'Batarya',
    barcode: '8690000000029',
    sellPrice: 74_000,
    qty: 9000,
    minQty: 3000,
  };

  expect(toStockItemCardView(item)).toEqual({
    title: 'Batarya',
    amount: '₺740,00',
    metadata: '8690000000029 · En az 3',
  });
});
