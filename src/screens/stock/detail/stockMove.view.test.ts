import {
  formatStockMoveTitle,
  formatVoidOutcome,
  getMoveSource,
  toStockMoveRowView,
} from './stockMove.view';

function createMove(overrides) {
  return {
    stockItemId: 'item',
    reason: 'purchase',
    delta: 3000,
    balance: 8000,
    at: '2026-03-10T07:00:00.000Z',
    refId: null,
    reversalOfId: null,
    reversalId: null,
    saleNumber: null,
    workOrderNumber: null,
    ...overrides,
  };
}

it.each([
  ['Açılış stoğu', { reason: 'adjust', refId: 'item' }],
  ['Satış #312', { reason: 'sale', refId: 'sale', saleNumber: 312 }],
  ['Satış iadesi #312', { reason: 'return', refId: 'sale', saleNumber: 312 }],
  ['İş emri', { reason: 'work_order', refId: 'order' }],
  ['Alış · İptal edildi', { reversalId: 'reversal' }],
  ['Alış iptali', { reversalOfId: 'purchase' }],
])('titles a move "%s"', (expected, overrides) => {
  expect(formatStockMoveTitle(createMove(overrides))).toBe(expected);
});

it.each([
  ['sale', 'SaleDetail'],
  ['return', 'SaleDetail'],
  ['work_order', 'WorkOrderDetail'],
  ['adjust', undefined],
])('links a move with the reason %s to %s', (reason, expected) => {
  expect(getMoveSource(createMove({ reason, refId: 'source' }))?.routeName).toBe(expected);
});

it('shows the change with the quantity after it', () => {
  expect(toStockMoveRowView(createMove({ note: 'Fatura 18' }), '2026-03-10')).toMatchObject({
    subtitle: 'Bugün 10:00 · Fatura 18',
    value: '+3 adet',
    valueCaption: 'Kalan 8',
  });
});

it('truncates a long note in the row', () => {
  const move = createMove({ note: 'Toptancıdan gelen kolide üç ekran çizik çıktı' });

  expect(toStockMoveRowView(move, '2026-03-10').subtitle).toBe(
    'Bugün 10:00 · Toptancıdan gelen kolide üç ekran çizik …',
  );
});

it('names the negative stock and the refund that voiding a purchase leads to', () => {
  expect(formatVoidOutcome(createMove({ payment: { amount: 72_000 } }), 1000)).toBe(
    'Stok −2 adet olur. ₺720,00 kasaya geri girer. Ürünün alış fiyatı değişmez.',
  );
});
