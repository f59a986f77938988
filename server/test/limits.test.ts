import { v7 as createId } from 'uuid';
import { beforeAll, describe, expect, it } from 'vitest';
import { createLineInput } from './support/invoices.js';
import { createCustomerInput, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

const server = setUpServer();
let owner;

beforeAll(async () => {
  ({ owner } = await createShop(server));
});

function createFreeSale(lines) {
  return { id: createId(), lines, payments: [] };
}

describe.each([
  ['a name', 200, 'createCustomer', (length) => createCustomerInput({ name: 'ş'.repeat(length) })],
  ['a note', 4000, 'createCustomer', (length) => createCustomerInput({ note: 'ş'.repeat(length) })],
  [
    'an amount',
    10_000_000_000,
    'addCashEntry',
    (amount) => ({
      id: createId(),
      kind: 'income',
      category: 'other_income',
      method: 'cash',
      amount,
    }),
  ],
  [
    'a quantity',
    1_000_000_000,
    'createSale',
    (qty) => createFreeSale([{ ...createLineInput(0), qty }]),
  ],
  [
    'a line count',
    200,
    'createSale',
    (length) => createFreeSale(Array.from({ length }, () => createLineInput(0))),
  ],
])('%s', (_subject, limit, name, createInput) => {
  it(`is accepted at ${limit}`, async () => {
    expect((await owner.pushMutation(name, createInput(limit))).status).toBe(200);
  });

  it(`is refused above ${limit}, which the refusal names`, async () => {
    expect((await owner.pushMutation(name, createInput(limit + 1))).error).toEqual({
      code: 'invalid_input',
      message: expect.stringContaining(String(limit)),
    });
  });
});

it('refuses a typed command of 4,001 characters and names the limit', async () => {
  const request = { text: 'a'.repeat(4001), language: 'tr', recordedAt: '2027-03-10T09:00:00Z' };

  const { body } = await owner.http.post('/voice/parse').send(request);

  expect(body).toEqual({ code: 'invalid_input', message: expect.stringContaining('4000') });
});
