import { toFlagView } from './flag.view';

it('names a flagged order by its customer and number', () => {
  const view = toFlagView({
    kind: 'total_changed',
    refType: 'work_order',
    name: 'Ayla Kaya',
    documentNumber: 48,
  });

  expect(view).toMatchObject({ subject: 'Ayla Kaya · #48', route: 'WorkOrderDetail' });
});

it('names a flagged item with no number', () => {
  const view = toFlagView({
    kind: 'negative_stock',
    refType: 'stock_item',
    name: 'Ekran',
    documentNumber: null,
  });

  expect(view).toMatchObject({ subject: 'Ekran', route: 'StockItemDetail' });
});
