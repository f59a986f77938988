import { priceLines } from '@tezgah/domain';
import { createLineInput } from '../../../packages/domain/test/builders';
import { toLineView, toTotalsView } from './line.view';

function createLines(lines, discount?) {
  return priceLines(lines.map(createLineInput), discount);
}

describe('toTotalsView', () => {
  it('adds the VAT of each rate to a net subtotal', () => {
    const lines = createLines([{ unitPrice: 85_000 }, { unitPrice: 1005, vatRate: 10 }]);

    expect(toTotalsView(lines)).toEqual({
      subtotal: { label: 'Ara toplam', value: '₺860,05' },
      discount: null,
      addedVat: [
        { label: 'KDV %10', value: '₺1,01' },
        { label: 'KDV %20', value: '₺170,00' },
      ],
      total: '₺1.031,06',
      includedVat: [],
    });
  });

  it('deducts a discount from a gross subtotal', () => {
    const lines = createLines([{ unitPrice: 110_000 }], { kind: 'total', value: 120_000 });

    expect(toTotalsView(lines)).toEqual({
      subtotal: { label: 'Ara toplam (KDV dahil)', value: '₺1.320,00' },
      discount: '−₺120,00',
      addedVat: [],
      total: '₺1.200,00',
      includedVat: [{ label: 'İçindeki KDV %20', value: '₺200,00' }],
    });
  });

  it('shows a gross subtotal when any price includes VAT', () => {
    const lines = createLines([{}, { qty: 3000, unitPrice: 10_000, priceIncludesVat: true }]);

    expect(toTotalsView(lines).subtotal.value).toBe('₺1.500,00');
  });
});

describe('toLineView', () => {
  it.each([
    ['a part', { kind: 'part', qty: 2000 }, 'net', '2 × ₺1.000,00 · KDV %20', '₺2.000,00'],
    ['one piece of labour', {}, 'net', 'İşçilik · KDV %20', '₺1.000,00'],
    [
      'a net price among gross rows',
      { kind: 'part' },
      'gross',
      '1 × ₺1.000,00 + KDV %20',
      '₺1.200,00',
    ],
  ])('describes %s', (_title, overrides, basis, subtitle, value) => {
    const [line] = createLines([overrides]);

    expect(toLineView(line, basis)).toMatchObject({ subtitle, value });
  });

  it('shows the amount before the discount', () => {
    const [line] = createLines([{}], { kind: 'amount', value: 20_000 });

    expect(toLineView(line, 'gross').value).toBe('₺1.200,00');
  });
});
