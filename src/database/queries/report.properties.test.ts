import { addShopDays, sumBy } from '@tezgah/domain';
import fc from 'fast-check';
import {
  addCashEntry,
  addWorkOrderLine,
  createCustomer,
  createSale,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
} from '../../../packages/domain/test/builders';
import { openOfflineClient } from '../../../test/support/testClient';
import { getReport } from './report.queries';

const RUN_OPTIONS = { seed: 20_270_108, numRuns: 15 };
const FIRST_DAY = '2026-02-26';
const DAY_COUNT = 6;

/** Around the end of a month, and often just before or after midnight in Istanbul. */
const instantArbitrary = fc
  .tuple(fc.nat(DAY_COUNT - 1), fc.constantFrom('00:00', '00:30', '02:59', '13:15', '23:59'))
  .map(([dayIndex, time]) => `${addShopDays(FIRST_DAY, dayIndex)}T${time}:00+03:00`);

const lineArbitrary = fc.record({
  qty: fc.constantFrom(1000, 1500, 2333, 7000),
  unitPrice: fc.integer({ min: 1, max: 500_000 }),
  unitCost: fc.nat(300_000),
  vatRate: fc.constantFrom(0, 1, 10, 20),
  priceIncludesVat: fc.boolean(),
});

/** A record that is saved at the first instant, and closed or reversed at the second. */
const scenarioArbitrary = fc.record({
  type: fc.constantFrom('sale', 'workOrder', 'cashEntry'),
  instants: fc.tuple(instantArbitrary, instantArbitrary).map((pair) => pair.toSorted()),
  lines: fc.array(lineArbitrary, { minLength: 1, maxLength: 3 }),
  discount: fc.option(fc.record({ kind: fc.constant('amount'), value: fc.nat(20_000) })),
  amount: fc.integer({ min: 1, max: 200_000 }),
  kind: fc.constantFrom('expense', 'expense', 'purchase', 'withdrawal', 'income', 'capital'),
  isReversed: fc.boolean(),
});

const historyArbitrary = fc.array(scenarioArbitrary, { minLength: 6, maxLength: 12 });

/** The longest extension makes a range that is charted by month. */
const extensionArbitrary = fc.constantFrom(0, 1, 2, 70);
const boundsArbitrary = fc
  .tuple(fc.nat(DAY_COUNT - 1), extensionArbitrary, extensionArbitrary)
  .map(([dayIndex, daysBefore, daysAfter]) => ({
    startDate: addShopDays(FIRST_DAY, dayIndex - daysBefore),
    splitDate: addShopDays(FIRST_DAY, dayIndex),
    endDate: addShopDays(FIRST_DAY, dayIndex + 1 + daysAfter),
  }));

const SAVE_BY_TYPE = {
  async sale(
    client,
    { instants, lines: [firstLine, ...otherLines], discount, amount, isReversed },
  ) {
    const saleLineId = createTestId();
    const sale = await createSale(client, {
      customerId: (await createCustomer(client)).id,
      lines: [{ ...firstLine, id: saleLineId }, ...otherLines],
      discount,
      payments: [{ amount, method: 'card' }],
    });
    if (!isReversed) return;
    client.setTime(instants[1]);
    await client.saveMutation('createSaleReturn', {
      id: createTestId(),
      saleId: sale.id,
      lines: [{ saleLineId, qty: 1000 }],
      refund: { id: createTestId(), amount: Math.ceil(amount / 2), method: 'cash' },
    });
  },

  async workOrder(client, { instants, lines, discount, amount, isReversed }) {
    const order = await createWorkOrder(client);
    for (const line of lines) await addWorkOrderLine(client, order, line);
    const removedLine = await addWorkOrderLine(client, order);
    await client.saveMutation('removeWorkOrderLine', { id: removedLine.id });
    await client.saveMutation('setWorkOrderDiscount', { id: order.id, discount });
    const deposit = await payWorkOrder(client, order, amount);
    client.setTime(instants[1]);
    if (isReversed) {
      await client.saveMutation('voidPayment', { id: deposit.id });
      await client.saveMutation('cancelWorkOrder', { id: order.id });
    } else {
      await deliverWorkOrder(client, order);
    }
  },

  async cashEntry(client, { instants, kind, amount, isReversed }) {
    const { id } = await addCashEntry(client, { kind, amount });
    client.setTime(instants[1]);
    if (isReversed) await client.saveMutation('voidCashEntry', { id });
  },
};

async function createShop(history) {
  const client = await openOfflineClient();
  for (const scenario of history) {
    client.setTime(scenario.instants[0]);
    await SAVE_BY_TYPE[scenario.type](client, scenario);
  }
  return client;
}

async function getReportTotals(client, startDate, endDate) {
  const report = await client.runQuery(getReport, {
    range: { startDate, endDate },
    today: endDate,
  });
  const {
    turnover,
    cost,
    vat,
    expenses,
    netProfit,
    otherIncome,
    collections,
    saleCount,
    deliveryCount,
  } = report;
  return {
    turnover,
    cost,
    vat,
    expenses,
    netProfit,
    otherIncome,
    collections,
    saleCount,
    deliveryCount,
    seriesTurnover: sumBy(report.series.points, (point) => point.turnover),
    vatBase: sumBy(report.vatTotals, (total) => total.net),
    technicianTurnover: sumBy(report.technicianTotals, (total) => total.turnover),
  };
}

/** Dates lines by their documents, and days by the time zone database, unlike the report. */
async function sumRecords(client, startDate, endDate) {
  const dayFormat = new Intl.DateTimeFormat('en-CA', { timeZone: 'Europe/Istanbul' });
  const listInRange = async (table, field) =>
    (await client.listRecords(table)).filter((record) => {
      const day = record[field] && dayFormat.format(new Date(record[field]));
      return day !== null && day >= startDate && day <= endDate;
    });

  const sales = await listInRange('sales', 'at');
  const closedOrders = await listInRange('workOrders', 'statusChangedAt');
  const deliveries = closedOrders.filter(({ status }) => status === 'delivered');
  const postedDocuments = [...sales, ...deliveries, ...(await listInRange('saleReturns', 'at'))];
  const lines = (await client.listRecords('lines')).filter((line) => !line.deleted);
  const sumLines = (documents, field) =>
    sumBy(lines, (line) => (documents.some(({ id }) => id === line.refId) ? line[field] : 0));

  const cashMoves = await listInRange('cashMoves', 'at');
  const sumEntries = (kind) =>
    sumBy(
      cashMoves.filter((move) => move.kind === kind),
      (move) => (move.reversalOfId ? -move.amount : move.amount),
    );
  const sumPayments = async (field) =>
    sumBy(await listInRange('payments', field), ({ kind, amount }) =>
      kind === 'refund' ? -amount : amount,
    );

  const turnover = sumLines(postedDocuments, 'net');
  const cost = sumLines(postedDocuments, 'cost');
  return {
    turnover,
    cost,
    vat: sumLines(postedDocuments, 'gross') - turnover,
    expenses: sumEntries('expense'),
    netProfit: turnover - cost - sumEntries('expense'),
    otherIncome: sumEntries('income'),
    collections: (await sumPayments('at')) - (await sumPayments('voidedAt')),
    saleCount: sales.length,
    deliveryCount: deliveries.length,
    seriesTurnover: turnover,
    vatBase: turnover,
    technicianTurnover: sumLines(deliveries, 'net'),
  };
}

describe('the totals of a report', () => {
  it('equal an independent sum over the same records', async () => {
    await fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        boundsArbitrary,
        async (history, { startDate, splitDate }) => {
          const client = await createShop(history);

          const totals = await getReportTotals(client, startDate, splitDate);

          expect(totals).toEqual(await sumRecords(client, startDate, splitDate));
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('add up over adjacent ranges to those of their union', async () => {
    await fc.assert(
      fc.asyncProperty(
        historyArbitrary,
        boundsArbitrary,
        async (history, { startDate, splitDate, endDate }) => {
          const client = await createShop(history);

          const earlierTotals = await getReportTotals(client, startDate, splitDate);
          const laterTotals = await getReportTotals(client, addShopDays(splitDate, 1), endDate);

          const summedEntries = Object.entries(earlierTotals).map(([name, value]) => [
            name,
            value + laterTotals[name],
          ]);
          expect(Object.fromEntries(summedEntries)).toEqual(
            await getReportTotals(client, startDate, endDate),
          );
        },
      ),
      RUN_OPTIONS,
    );
  });
});
