import { v7 as createId } from 'uuid';
import { expect, it } from 'vitest';
import { createIntakeMutations, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();

async function createTwoShops() {
  const { owner } = await createShop(server);
  const { owner: otherOwner } = await createShop(server);
  const mutations = createIntakeMutations();
  await owner.pushMutations(mutations);
  const [customer, device, workOrder] = mutations.map(({ input }) => input);
  return { owner, otherOwner, mutations, records: { customer, device, workOrder } };
}

it('pulls no record of another business', async () => {
  const { otherOwner } = await createTwoShops();

  expect(await otherOwner.pullChanges()).toMatchObject({
    businesses: [{ id: otherOwner.businessId }],
    customers: [],
    devices: [],
    workOrders: [],
  });
});

it.each([
  ['updateCustomer', ({ customer }) => ({ ...customer, name: 'Başkası' })],
  ['deleteCustomer', ({ customer }) => ({ id: customer.id })],
  ['createDevice', ({ device }) => ({ ...device, id: createId() })],
  ['createWorkOrder', ({ workOrder }) => ({ ...workOrder, id: createId() })],
  ['cancelWorkOrder', ({ workOrder }) => ({ id: workOrder.id })],
  [
    'recordPayment',
    ({ customer }) => ({ id: createId(), customerId: customer.id, amount: 100, method: 'cash' }),
  ],
])('does not find the records of another business for %s', async (name, createInput) => {
  const { otherOwner, records } = await createTwoShops();

  expect((await otherOwner.pushMutation(name, createInput(records))).status).toBe(404);
});

it('keeps the records of a business when another one reuses their ids', async () => {
  const { owner, otherOwner, mutations, records } = await createTwoShops();
  const changesBefore = await owner.pullChanges();

  await otherOwner.pushMutations(mutations);
  await otherOwner.pushMutation('updateCustomer', { ...records.customer, name: 'Başkası' });

  expect(await owner.pullChanges()).toEqual(changesBefore);
});
