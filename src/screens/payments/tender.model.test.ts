import { createTenderFormSchema, previewTender, toTenderValues } from './tender.model';

function parseTender(values, terms = {}) {
  const schema = createTenderFormSchema({ amountDue: 120_000, hasCustomer: true, ...terms });
  const { data, error } = schema.safeParse({ tender: { ...toTenderValues(), ...values } });
  return { ...data, message: error?.issues[0].message };
}

describe('a tender', () => {
  it('takes a blank amount as the whole amount due', () => {
    expect(parseTender({ method: 'card' }).payments).toEqual([{ method: 'card', amount: 120_000 }]);
  });

  it('records only the amount due of a larger cash amount', () => {
    expect(parseTender({ amount: '1.500' })).toMatchObject({ paid: 120_000, change: 30_000 });
  });

  it('gives one payment for each method of a split', () => {
    const amountByMethod = { cash: '200', card: '1.000', transfer: '' };

    expect(parseTender({ method: 'mixed', amountByMethod }).payments).toEqual([
      { method: 'cash', amount: 20_000 },
      { method: 'card', amount: 100_000 },
    ]);
  });

  it('refuses a remainder that the user has not posted to the account', () => {
    expect(parseTender({ amount: '1.199,99' }).message).toBe(
      'Tutarın tamamını alın veya kalanı veresiye yazın.',
    );
  });

  it('posts a ticked remainder', () => {
    expect(parseTender({ amount: '200', shouldPostRemainder: true })).toMatchObject({
      remainder: 100_000,
      shouldPostRemainder: true,
    });
  });

  it('posts everything with the account method', () => {
    expect(parseTender({ method: 'account' })).toMatchObject({
      payments: [],
      shouldPostRemainder: true,
    });
  });

  it('needs a customer for a remainder', () => {
    expect(parseTender({ method: 'account' }, { hasCustomer: false }).message).toBe(
      'Veresiye için müşteri seçin.',
    );
  });

  it('needs a customer for a card payment above the amount due', () => {
    expect(parseTender({ method: 'card', amount: '1.300' }, { hasCustomer: false }).message).toBe(
      'Kart ve havale toplamı aşıyor. Tutarı düzeltin veya müşteri seçin.',
    );
  });

  it('gives no payment when nothing is due', () => {
    expect(parseTender({}, { amountDue: 0 }).payments).toEqual([]);
  });

  it('refuses a negative amount', () => {
    expect(parseTender({ amount: '-5' }).message).toBe('Eksi değer yazmayın.');
  });

  it('has no preview while an amount is invalid', () => {
    expect(previewTender({ ...toTenderValues(), amount: '1,2,3' }, 120_000)).toBeNull();
  });
});
