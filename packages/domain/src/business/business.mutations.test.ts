import { createMemoryShop } from '../../test/memoryShop.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

describe('updateBusiness', () => {
  it('changes only the given settings', async () => {
    await shop.saveMutation('updateBusiness', { pricesIncludeVat: true });

    expect(await shop.listRecords('businesses')).toMatchObject([
      { pricesIncludeVat: true, expenseLimit: 100_000 },
    ]);
  });

  it('is refused to a technician', async () => {
    await expect(
      shop.technician.saveMutation('updateBusiness', { expenseLimit: null }),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe('updateProfile', () => {
  it('renames only the member who saves it', async () => {
    await shop.technician.saveMutation('updateProfile', { name: 'Can Usta' });

    expect(await shop.listRecords('members')).toMatchObject([
      { name: 'Hakan Usta' },
      { name: 'Can Usta' },
    ]);
  });
});
