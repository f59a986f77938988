import { isDifferenceCorrected, toCountResultView } from './dayClose.view';

describe('toCountResultView', () => {
  it.each([
    [45_000, 'Kasa tam'],
    [44_999, '₺0,01 eksik'],
    [47_000, '₺20,00 fazla'],
  ])('words a count of %i against 45000 as "%s"', (countedCash, expectedLabel) => {
    expect(toCountResultView({ expectedCash: 45_000, countedCash }).label).toBe(expectedLabel);
  });
});

describe('isDifferenceCorrected', () => {
  it.each([
    ['the only difference', 50_000, 'in', false],
    ['a surplus that a late sale explains', 70_000, 'in', true],
    ['the entry that cancels that surplus', 70_000, 'out', true],
  ])('judges %s', (_description, expectedCash, direction, expected) => {
    const dayClose = { expectedCash, countedCash: 70_000 };

    expect(isDifferenceCorrected(dayClose, { amount: 20_000, direction })).toBe(expected);
  });
});
