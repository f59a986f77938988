import { toWorkOrderCardView } from './workOrder.view';

function getCardView(overrides) {
  const order = {
    number: 1048,
    status: 'repairing',
    total: 0,
    estimate: null,
    dueDate: null,
    device: { type: 'phone', brand: 'Apple', model: 'iPhone 13' },
    ...overrides,
  };
  return toWorkOrderCardView(order, '2027-01-08', '10:24');
}

describe('toWorkOrderCardView', () => {
  it.each([
    ['~₺4.000,00', { estimate: 400_000 }],
    ['₺1.200,00', { estimate: 400_000, total: 120_000 }],
    ['₺0,00', { estimate: 400_000, status: 'delivered' }],
    [undefined, { total: 120_000, status: 'cancelled' }],
    [undefined, {}],
  ])('shows the amount %s for %j', (expected, overrides) => {
    expect(getCardView(overrides).amount).toBe(expected);
  });

  it('shows the delay of an overdue order in place of its time', () => {
    expect(getCardView({ dueDate: '2027-01-06' })).toMatchObject({
      metadata: '#1048 · 2 gün gecikti',
      metadataColor: 'danger',
    });
  });
});
