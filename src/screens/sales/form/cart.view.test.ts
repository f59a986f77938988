import { priceLines } from '@tezgah/domain';
import { createLineInput } from '../../../../packages/domain/test/builders';
import { toCartLineView } from './cart.view';

const item = { id: 'glass', qty: 1000 };

function createCart(...lines) {
  return priceLines(lines.map((line) => createLineInput({ stockItemId: 'glass', ...line })));
}

describe('toCartLineView', () => {
  it('does not warn when the sale takes the last unit', () => {
    const lines = createCart({});

    expect(toCartLineView(lines[0], lines, item)).toEqual({
      subtitle: '₺1.000,00 · Stokta 1',
      stockWarning: null,
    });
  });

  it('warns when the lines of an item together exceed its stock', () => {
    const lines = createCart({}, {});

    expect(toCartLineView(lines[0], lines, item).stockWarning).toBe('Bu satışla stok −1 olacak');
  });

  it('marks a net price in a cart whose subtotal includes VAT', () => {
    const lines = createCart({ stockItemId: null }, { priceIncludesVat: true });

    expect(toCartLineView(lines[0], lines, null).subtitle).toBe('₺1.000,00 + KDV');
  });
});
