import { createCashCategorySchema } from './cashCategory.model';

const schema = createCashCategorySchema([{ id: 'rent', name: 'rent', kind: 'expense' }]);

describe('createCashCategorySchema', () => {
  it.each(['KİRA', ' kira ', 'rent'])('refuses "%s" beside the built-in rent', (name) => {
    expect(schema.safeParse({ name, kind: 'withdrawal' }).error.issues).toMatchObject([
      { path: ['name'], message: 'Bu adla bir kategori var. Başka bir ad yazın.' },
    ]);
  });

  it('accepts the name of a category of the other direction', () => {
    expect(schema.safeParse({ name: 'Kira', kind: 'income' }).success).toBe(true);
  });
});
