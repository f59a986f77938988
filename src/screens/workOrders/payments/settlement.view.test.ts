import { toAccountPostingView } from './settlement.view';

describe('toAccountPostingView', () => {
  it.each([
    ['delivered', 50_000, { label: 'Veresiye yazıldı', value: '₺700,00' }],
    ['delivered', 150_000, { label: 'Avans olarak kaldı', value: '₺300,00' }],
    ['cancelled', 50_000, { label: 'Avans olarak kaldı', value: '₺500,00' }],
  ])('words a %s order of 1,200 lira with %i kuruş paid', (status, paid, expected) => {
    expect(toAccountPostingView({ status, total: 120_000, paid })).toMatchObject(expected);
  });

  it.each([
    ['ready', 50_000],
    ['delivered', 120_000],
    ['cancelled', 0],
  ])('shows nothing for a %s order of 1,200 lira with %i kuruş paid', (status, paid) => {
    expect(toAccountPostingView({ status, total: 120_000, paid })).toBeNull();
  });
});
