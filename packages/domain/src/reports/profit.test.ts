import { calculateProfit, getChangePercent } from './profit.ts';

describe('calculateProfit', () => {
  it('subtracts the cost, and then the expenses', () => {
    const profit = calculateProfit({ turnover: 100_000, cost: 60_000, expenses: 10_000 });

    expect(profit).toMatchObject({ grossProfit: 40_000, netProfit: 30_000 });
  });
});

describe('getChangePercent', () => {
  it.each([
    [11_200, 10_000, 12],
    [1005, 1000, 1],
    [995, 1000, -1],
    [999, 1000, 0],
    [0, 1000, -100],
    [-500, 1000, -150],
  ])('gives %i against %i as %i percent', (currentValue, previousValue, expected) => {
    expect(getChangePercent(currentValue, previousValue)).toBe(expected);
  });

  it.each([0, -1000])('gives no percentage against %i', (previousValue) => {
    expect(getChangePercent(1000, previousValue)).toBeNull();
  });
});
