import { getDelayBadge, shouldShowFirstSteps } from './dashboard.view';

describe('getDelayBadge', () => {
  it('counts the days since an order became ready', () => {
    const order = { status: 'ready', statusChangedAt: '2026-12-30T09:00:00.000Z' };

    expect(getDelayBadge(order, '2027-01-08')).toEqual({
      label: '9 gündür hazır',
      tone: 'warning',
    });
  });

  it('counts the days since an unfinished order was due', () => {
    const order = { status: 'repairing', dueDate: '2027-01-06' };

    expect(getDelayBadge(order, '2027-01-08')).toEqual({ label: '2 gün gecikti', tone: 'danger' });
  });
});

describe('shouldShowFirstSteps', () => {
  const business = { createdAt: '2027-01-01T09:00:00.000Z' };

  it.each([
    ['a new shop with a step left', { sale: true, stockItem: false }, '2027-01-14', true],
    ['a new shop with no step left', { sale: true, stockItem: true }, '2027-01-02', false],
    ['a working shop after two weeks', { sale: true, stockItem: false }, '2027-01-15', false],
    ['an unused shop after two weeks', { sale: false, stockItem: false }, '2027-01-15', true],
  ])('decides for %s', (_description, isStepDone, today, expected) => {
    expect(shouldShowFirstSteps(isStepDone, business, today)).toBe(expected);
  });
});
