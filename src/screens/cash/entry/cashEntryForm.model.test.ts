import { DEFAULT_CASH_CATEGORIES } from '@tezgah/domain';
import { createCashEntrySchema, toCashEntryFormValues } from './cashEntryForm.model';

const CATEGORIES = DEFAULT_CASH_CATEGORIES.map((category, index) => ({
  ...category,
  id: `category-${index}`,
}));
const schema = createCashEntrySchema(CATEGORIES, null);

function createValues(overrides = {}) {
  return toCashEntryFormValues({ direction: 'out', amount: 25_050, ...overrides }, CATEGORIES);
}

describe('the cash entry form', () => {
  it('starts as another expense in cash', () => {
    expect(schema.parse(createValues())).toEqual({
      kind: 'expense',
      category: 'other_expense',
      amount: 25_050,
      method: 'cash',
      note: null,
    });
  });

  it('takes the kind of the entry from its category', () => {
    expect(schema.parse(createValues({ note: 'owner_withdrawal' })).kind).toBe('withdrawal');
  });

  it('chooses the category that the note of a draft names', () => {
    expect(schema.parse(createValues({ note: 'kira' })).category).toBe('rent');
  });

  it('never saves an expense category once the direction is income', () => {
    const values = { ...createValues({ note: 'meals' }), direction: 'in' };

    expect(schema.parse(values)).toMatchObject({ kind: 'income', category: 'other_income' });
  });

  it.each([
    ['out', 25_050, true],
    ['out', 25_049, false],
    ['out', 0, false],
    ['in', 0, true],
  ])('judges 25050 going %s under a limit of %i as valid: %s', (direction, limit, isValid) => {
    const limitedSchema = createCashEntrySchema(CATEGORIES, limit);

    expect(limitedSchema.safeParse(createValues({ direction })).success).toBe(isValid);
  });

  it('asks for a category when the chosen one has been deleted', () => {
    expect(createCashEntrySchema([], null).safeParse(createValues()).error.issues).toMatchObject([
      { path: ['categoryIdByDirection', 'out'], message: 'Bir kategori seçin.' },
    ]);
  });
});
