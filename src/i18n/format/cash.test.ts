import { formatCashCategory } from './cash';

describe('formatCashCategory', () => {
  it('translates a built-in category', () => {
    expect(formatCashCategory('count_difference')).toBe('Sayım farkı');
  });

  it.each(['Çay ocağı', 'constructor', 'a.b: c'])('leaves the own name "%s" unchanged', (name) => {
    expect(formatCashCategory(name)).toBe(name);
  });
});
