import { toLineMutation, toRepairFeeDraft } from './workOrderLine.model';

describe('toLineMutation', () => {
  const line = { id: 'line', kind: 'part', stockItemId: 'item', qty: 2000 };

  it('adds a line whose draft has no id', () => {
    expect(toLineMutation('order', { kind: 'part' }, line)).toMatchObject({
      name: 'addWorkOrderLine',
      input: { workOrderId: 'order', stockItemId: 'item' },
    });
  });

  it('updates a stored line without its kind and stock item', () => {
    expect(toLineMutation('order', line, line)).toEqual({
      name: 'updateWorkOrderLine',
      input: { id: 'line', qty: 2000 },
    });
  });
});

describe('toRepairFeeDraft', () => {
  it('takes the estimate as a price that includes VAT', () => {
    expect(toRepairFeeDraft({ estimate: 400_000 })).toMatchObject({
      unitPrice: 400_000,
      priceIncludesVat: true,
    });
  });

  it('has no price for an order with no estimate', () => {
    expect(toRepairFeeDraft({ estimate: null }).unitPrice).toBeUndefined();
  });
});
