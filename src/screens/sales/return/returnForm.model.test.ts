import { priceLines } from '@tezgah/domain';
import { createLineInput } from '../../../../packages/domain/test/builders';
import {
  createReturnFormSchema,
  listReturnableLines,
  previewReturnTotal,
  toReturnDraft,
  toReturnFormValues,
} from './returnForm.model';

/** Three cables, discounted to `total` and paid by card. */
function createSaleDetail({ returnedQty = 0, total = 10_000, ...overrides } = {}) {
  const line = createLineInput({ id: 'cable', qty: 3000, cost: 0 });
  return {
    total,
    paid: total,
    lines: priceLines([line], { kind: 'total', value: total }),
    payments: [{ kind: 'payment', method: 'card', voidedAt: null }],
    returns: [{ lines: [{ returnedLineId: 'cable', qty: -returnedQty }] }],
    ...overrides,
  };
}

function getRefund(sale, method = 'cash') {
  return toReturnDraft(sale, { qtyByLineId: { cable: 1000 }, method }).input.refund;
}

describe('the return form', () => {
  it('starts with what is left of a single line, by the method that paid', () => {
    expect(toReturnFormValues(createSaleDetail({ returnedQty: 1000 }), null)).toEqual({
      qtyByLineId: { cable: '2' },
      method: 'card',
    });
  });

  it.each([
    ['still owes for it', { balance: 9000, openDepositTotal: 0 }, 'account'],
    [
      'owes for it, beside a larger deposit',
      { balance: -41_000, openDepositTotal: 50_000 },
      'account',
    ],
    ['has paid the rest since', { balance: 0, openDepositTotal: 0 }, 'card'],
  ])(
    'chooses the method for a sale on account whose customer %s',
    (_description, account, expected) => {
      expect(toReturnFormValues(createSaleDetail({ paid: 1000 }), account).method).toBe(expected);
    },
  );

  it('leaves out a line that was returned in full', () => {
    expect(listReturnableLines(createSaleDetail({ returnedQty: 3000 }))).toEqual([]);
  });

  it.each([
    ['2,001', 'En fazla 2 adet iade alabilirsiniz.'],
    ['0', 'En az bir ürünün iade miktarını yazın.'],
    ['-1', 'Eksi değer yazmayın.'],
  ])('refuses the quantity %s beside its input', (qty, message) => {
    const lines = listReturnableLines(createSaleDetail({ returnedQty: 1000 }));
    const values = { qtyByLineId: { cable: qty }, method: 'cash' };

    const { error } = createReturnFormSchema(lines).safeParse(values);

    expect(error.issues[0]).toMatchObject({ path: ['qtyByLineId', 'cable'], message });
  });

  it('previews no refund for a quantity above what was sold', () => {
    expect(previewReturnTotal(listReturnableLines(createSaleDetail()), { cable: '4' })).toBe(0);
  });

  it('refunds the discounted total exactly over several returns', () => {
    const amounts = [0, 1000, 2000].map(
      (returnedQty) => getRefund(createSaleDetail({ returnedQty })).amount,
    );

    expect(amounts).toEqual([3333, 3334, 3333]);
  });

  it('pays nothing out for a return to the account', () => {
    expect(getRefund(createSaleDetail(), 'account')).toBeNull();
  });

  it('pays nothing out for an item that was free', () => {
    expect(getRefund(createSaleDetail({ total: 0 }))).toBeNull();
  });
});
