import { formatCashMoveTitle, getCashMoveSection, toCashMoveRowView } from './cash.view';

const MOVE = {
  at: '2026-03-09T21:30:00.000Z',
  amount: 5000,
  direction: 'out',
  method: 'cash',
  category: 'meals',
  note: 'Çay',
  reversalOfId: null,
  documentNumber: null,
  balance: 45_000,
  dayChange: 12_000,
};

describe('formatCashMoveTitle', () => {
  it.each([
    ['Satış #312', { category: 'sale', documentNumber: 312 }],
    ['Kapora #1048', { category: 'work_order', documentNumber: 1048, isDeposit: true }],
    ['İptal: Yemek', { reversalOfId: 'expense' }],
  ])('gives "%s"', (expectedTitle, overrides) => {
    expect(formatCashMoveTitle({ ...MOVE, ...overrides })).toBe(expectedTitle);
  });
});

describe('toCashMoveRowView', () => {
  it('shows an outgoing move as negative, over the balance after it', () => {
    expect(toCashMoveRowView(MOVE)).toMatchObject({
      subtitle: '00:30 · Nakit · Çay',
      value: '−₺50,00',
      valueCaption: '₺450,00',
    });
  });
});

describe('getCashMoveSection', () => {
  it('groups a move by its Istanbul day', () => {
    expect(getCashMoveSection(MOVE, '2026-03-20')).toEqual({ title: '10 Mar', detail: '+₺120,00' });
  });
});
