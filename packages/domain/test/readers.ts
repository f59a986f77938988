/** Reads the figures that tests assert on, from any client that the builders accept. */
import { getCashBalance, getSignedAmount } from '../src/index.ts';

export async function getStockQuantity(client, { id }) {
  return (await client.getRecord('stockItems', id)).qty;
}

export async function getCustomerBalance(client, customerId) {
  return (await client.getRecord('customers', customerId)).balance;
}

export async function getCashTotal(client) {
  const [cashBox] = await client.listRecords('cashBoxes');
  return getCashBalance(cashBox);
}

export async function listCashAmounts(client) {
  return (await client.listRecords('cashMoves')).map(getSignedAmount);
}

export async function listFlagKinds(client) {
  return (await client.listRecords('flags')).map(({ kind }) => kind);
}
