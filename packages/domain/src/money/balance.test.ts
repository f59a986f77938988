import {
  addCashEntry,
  addLedgerEntry,
  createCustomer,
  createStockItem,
  createWorkOrder,
  payWorkOrder,
  recordPurchase,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { MAX_BALANCE } from '../limits.ts';
import { addToBalance } from './balance.ts';

const TOO_LARGE = { code: 'amount_too_large' };

describe('addToBalance', () => {
  it('is exact up to the limit', () => {
    expect(addToBalance(999_999_999_999_999, 1)).toBe(1_000_000_000_000_000);
  });

  it.each([1, -1])('refuses a sum past the limit with the sign %d', (sign) => {
    expect(() => addToBalance(sign * MAX_BALANCE, sign)).toThrow('the limit 1000000000000000');
  });
});

describe('a balance at its limit', () => {
  let shop;

  beforeEach(() => {
    shop = createMemoryShop();
  });

  it('refuses more cash', async () => {
    const cashBox = await shop.getRecord('cashBoxes', shop.businessId);
    shop.store.put('cashBoxes', { ...cashBox, cash: MAX_BALANCE });

    await expect(addCashEntry(shop, { kind: 'income' })).rejects.toMatchObject(TOO_LARGE);
  });

  it('refuses more debt', async () => {
    const customer = await createCustomer(shop);
    shop.store.put('customers', { ...customer, balance: MAX_BALANCE });

    await expect(addLedgerEntry(shop, customer)).rejects.toMatchObject(TOO_LARGE);
  });

  it('refuses more stock', async () => {
    const stockItem = await createStockItem(shop);
    shop.store.put('stockItems', { ...stockItem, qty: MAX_BALANCE });

    await expect(recordPurchase(shop, stockItem)).rejects.toMatchObject(TOO_LARGE);
  });

  it('refuses another payment for an order', async () => {
    const workOrder = await createWorkOrder(shop);
    shop.store.put('workOrders', { ...workOrder, paid: MAX_BALANCE });

    await expect(payWorkOrder(shop, workOrder, 1)).rejects.toMatchObject(TOO_LARGE);
  });
});
