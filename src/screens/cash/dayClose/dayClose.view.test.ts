import { toCountResultView } from './dayClose.view';

describe('toCountResultView', () => {
  it.each([
    [45_000, 'Kasa tam'],
    [44_999, '₺0,01 eksik'],
    [47_000, '₺20,00 fazla'],
  ])('words a count of %i against 45000 as "%s"', (countedCash, expectedLabel) => {
    expect(toCountResultView({ expectedCash: 45_000, countedCash }).label).toBe(expectedLabel);
  });
});
