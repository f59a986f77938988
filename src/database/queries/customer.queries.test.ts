import { addLedgerEntry, createCustomer } from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { countCustomers, getReceivables, listCustomers } from './customer.queries';

const FIRST_PAGE = { limit: 40, offset: 0 };

let client;

beforeEach(async () => {
  client = await openOfflineClient();
});

async function listNames(search, filter = 'all') {
  const customers = await client.runQuery(listCustomers, { search, filter }, FIRST_PAGE);
  return customers.map(({ name }) => name);
}

it.each([
  '0532 111 22 33',
  '00905321112233',
  '0532 111',
  '5321112233',
  '+90 532 111 22 33',
  '2233',
])('finds the customer with +905321112233 by "%s"', async (search) => {
  await createCustomer(client, { name: 'Ayla Kaya', phone: '+905321112233' });
  await createCustomer(client, { name: 'Mehmet Demir', phone: '+905449998877' });

  expect(await listNames(search)).toEqual(['Ayla Kaya']);
});

it('lists each customer who shares a phone number, in Turkish alphabetical order', async () => {
  for (const name of ['Ömer', 'Zeynep', 'Oya']) {
    await createCustomer(client, { name, phone: '+905321112233' });
  }

  expect(await listNames('0532 111 22 33')).toEqual(['Oya', 'Ömer', 'Zeynep']);
});

it('neither lists nor counts a deleted customer', async () => {
  await client.saveMutation('deleteCustomer', { id: (await createCustomer(client)).id });

  expect(await listNames('')).toEqual([]);
  expect(await client.runQuery(countCustomers)).toBe(0);
});

describe('with two debts and an advance', () => {
  beforeEach(async () => {
    for (const [name, amount] of Object.entries({ Ayla: 30_000, Burak: 50_000, Cem: -70_000 })) {
      await addLedgerEntry(client, await createCustomer(client, { name }), { amount });
    }
  });

  it('lists the debtors by their debt, largest first', async () => {
    expect(await listNames('', 'debtors')).toEqual(['Burak', 'Ayla']);
  });

  it('sums only the positive balances', async () => {
    expect(await client.runQuery(getReceivables)).toEqual({ debtorCount: 2, totalOwed: 80_000 });
  });
});
