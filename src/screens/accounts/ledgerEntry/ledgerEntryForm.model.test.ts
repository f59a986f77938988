import { ledgerEntryFormSchema } from './ledgerEntryForm.model';

describe('ledgerEntryFormSchema', () => {
  it.each([
    ['debit', 125_050],
    ['credit', -125_050],
  ])('signs the amount of a %s', (side, expectedAmount) => {
    const values = { side, amount: '1.250,50', isOpeningBalance: false, note: '' };

    expect(ledgerEntryFormSchema.parse(values)).toEqual({
      amount: expectedAmount,
      isOpeningBalance: false,
      note: null,
    });
  });
});
