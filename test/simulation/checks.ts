import assert from 'node:assert/strict';
import { getSignedAmount, sumBy } from '@tezgah/domain';
import { CHECK_BY_INVARIANT } from '../../packages/domain/test/invariants';
import { isOpenOrder } from '../../packages/domain/test/moneyActions';

const MONEY_MUTATION_NAMES = ['recordPayment', 'recordRefund', 'createSale', 'createSaleReturn'];

function sortById(records) {
  return [...records].sort((left, right) => left.id.localeCompare(right.id));
}

function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));
}

function assertSameRecords(actualRecords, expectedRecords, fieldNames) {
  const toRows = (records) => sortById(records).map((record) => pickFields(record, fieldNames));
  assert.deepEqual(toRows(actualRecords), toRows(expectedRecords));
}

function listSavedInputs(phones, mutationName) {
  const drafts = phones.flatMap((phone) => phone.savedDrafts);
  return drafts.filter(({ name }) => name === mutationName).map(({ input }) => input);
}

function listPushes(phone) {
  return [...phone.network.pushesById.values()];
}

/** Lists the mutations of `phone` that the server rejected, each with its `errorCode`. */
export function listRejections(phone) {
  return listPushes(phone).flatMap(({ mutation, results: [{ error }] }) =>
    error ? [{ ...mutation, errorCode: error.code }] : [],
  );
}

/** What holds once every phone has synced. Each check takes the server's records and the phones. */
export const CHECK_BY_GUARANTEE = {
  'neither the server nor the app fails by itself': (_records, phones) => {
    assert.deepEqual(
      phones.flatMap((phone) => [...phone.network.serverErrors, ...phone.appErrors]),
      [],
    );
  },

  'every saved change reaches the server, in order and under one id': async (_records, phones) => {
    // The app erases a queued screen lock when its order closes.
    const formatDraft = ({ name, input }) =>
      `${name} ${JSON.stringify({ ...input, credential: undefined })}`;
    for (const phone of phones) {
      const mutations = listPushes(phone).map(({ mutation }) => mutation);
      assert.deepEqual(mutations.map(formatDraft), phone.savedDrafts.map(formatDraft));
      assert.equal((await phone.listOutbox('pending')).length, 0);
    }
  },

  'a resent mutation gets its first result': (_records, phones) => {
    for (const { results } of phones.flatMap(listPushes)) {
      for (const result of results) assert.deepEqual(result, results[0]);
    }
  },

  'every phone equals the server': async (records, phones) => {
    for (const [tableName, serverRecords] of Object.entries(records)) {
      // A phone's rows also hold its own sort and search keys.
      const fieldNames = Object.keys(serverRecords[0] ?? { id: '' });
      for (const phone of phones) {
        assertSameRecords(await phone.listRecords(tableName), serverRecords, fieldNames);
      }
    }
  },

  'money that changed hands is never rejected': (_records, phones) => {
    const rejections = phones.flatMap(listRejections);
    assert.deepEqual(
      rejections.filter(({ name }) => MONEY_MUTATION_NAMES.includes(name)),
      [],
    );
  },

  'a delivery stands unless a cancellation arrived first': ({ workOrders }, phones) => {
    for (const { id } of listSavedInputs(phones, 'deliverWorkOrder')) {
      assert.match(workOrders.find((order) => order.id === id).status, /^(delivered|cancelled)$/);
    }
    for (const { name, errorCode } of phones.flatMap(listRejections)) {
      if (name === 'deliverWorkOrder') assert.equal(errorCode, 'order_closed');
    }
  },

  'no phone queues invalid input': (_records, phones) => {
    const rejections = phones.flatMap(listRejections);
    assert.deepEqual(
      rejections.filter(({ errorCode }) => errorCode === 'invalid_input'),
      [],
    );
  },

  'every payment exists exactly once': ({ payments }, phones) => {
    const savedPayments = [
      ...listSavedInputs(phones, 'recordPayment'),
      ...listSavedInputs(phones, 'createSale').flatMap((sale) => sale.payments),
    ];
    assertSameRecords(
      payments.filter(({ kind }) => kind === 'payment'),
      savedPayments,
      ['id', 'amount', 'method'],
    );
  },

  'every refund exists exactly once': ({ payments }, phones) => {
    const savedRefunds = [
      ...listSavedInputs(phones, 'recordRefund'),
      ...listSavedInputs(phones, 'createSaleReturn').flatMap(({ refund }) => refund ?? []),
    ];
    assertSameRecords(
      payments.filter(({ kind }) => kind === 'refund'),
      savedRefunds,
      ['id', 'amount', 'method'],
    );
  },

  'every sale and return exists exactly once': ({ sales, saleReturns }, phones) => {
    assertSameRecords(sales, listSavedInputs(phones, 'createSale'), ['id']);
    assertSameRecords(saleReturns, listSavedInputs(phones, 'createSaleReturn'), ['id', 'saleId']);
  },

  'every stock adjustment is posted exactly once': ({ stockMoves }, phones) => {
    const adjustments = stockMoves.filter(({ reason, refId }) => reason === 'adjust' && !refId);
    assert.equal(adjustments.length, listSavedInputs(phones, 'adjustStock').length);
  },

  'order and sale numbers are gapless': ({ workOrders, sales }) => {
    for (const documents of [workOrders, sales]) {
      assert.deepEqual(
        documents.map(({ number }) => number).toSorted((left, right) => left - right),
        documents.map((_document, index) => index + 1),
      );
    }
  },

  'the cash balance at the time of each count equals that count': ({ cashMoves, dayCloses }) => {
    const drawerMoves = cashMoves.filter(({ method }) => method === 'cash');
    for (const { id, at, countedCash } of dayCloses) {
      // Arrival orders the records of one instant, and a pull does not show it.
      if (drawerMoves.some((move) => move.at === at && move.refId !== id)) continue;
      const earlierMoves = drawerMoves.filter((move) => move.at <= at);
      assert.equal(sumBy(earlierMoves, getSignedAmount), countedCash);
    }
  },

  'no closed order keeps its screen lock': ({ screenLocks, workOrders }) => {
    const openOrderIds = workOrders.filter(isOpenOrder).map(({ id }) => id);
    assert.deepEqual(
      screenLocks.filter(({ id, credential }) => credential && !openOrderIds.includes(id)),
      [],
    );
  },

  'every rejection is visible to its author until it is dismissed': async (_records, phones) => {
    for (const phone of phones) {
      const rejections = listRejections(phone).filter(({ id }) => !phone.dismissedIds.has(id));
      assertSameRecords(await phone.listOutbox('rejected'), rejections, ['id', 'errorCode']);
    }
  },

  ...CHECK_BY_INVARIANT,
};
