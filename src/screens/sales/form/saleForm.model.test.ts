import { createLineInput } from '../../../../packages/domain/test/builders';
import { saleFormSchema, toSaleFormValues } from './saleForm.model';

const lines = [createLineInput()];

describe('the sale form', () => {
  it('charges the discounted total by the draft’s method', () => {
    const values = toSaleFormValues({ lines, payMethod: 'card' });

    const { tender } = saleFormSchema.parse({
      ...values,
      discount: { kind: 'percent', value: 1000 },
    });

    expect(tender.payments).toEqual([{ method: 'card', amount: 108_000 }]);
  });

  it('refuses a sale on account with no customer', () => {
    const { error } = saleFormSchema.safeParse(toSaleFormValues({ lines, payMethod: 'account' }));

    expect(error.issues).toMatchObject([{ message: 'Veresiye için müşteri seçin.' }]);
  });

  it('refuses an empty cart', () => {
    expect(saleFormSchema.safeParse(toSaleFormValues({})).success).toBe(false);
  });
});
