import { addCashEntry, closeDay, createSale } from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';
import { getCashTotal, listCashAmounts } from '../../test/readers.ts';

let shop;

beforeEach(async () => {
  shop = createMemoryShop();
  await addCashEntry(shop, { kind: 'capital', amount: 50_000 });
});

function closeDayAt(time, countedCash) {
  shop.setTime(`2026-03-02T${time}Z`);
  return closeDay(shop, countedCash);
}

/** A technician's sale of 1,200 lira. */
function createSaleAt(time, method = 'cash') {
  shop.setTime(`2026-03-02T${time}Z`);
  return createSale(shop.technician, { payments: [{ amount: 120_000, method }] });
}

it.each([
  [48_000, [50_000, -2000]],
  [50_000, [50_000]],
  [50_500, [50_000, 500]],
])('records a count of %d against 50000 with the moves %j', async (countedCash, expected) => {
  const dayClose = await closeDayAt('16:00', countedCash);

  expect(dayClose).toMatchObject({ expectedCash: 50_000, countedCash });
  expect(await listCashAmounts(shop)).toEqual(expected);
});

describe('an earlier move that arrives after the count', () => {
  it('is counted once, through a correcting entry', async () => {
    await closeDayAt('16:00', 170_000);

    await createSaleAt('15:00');

    expect(await listCashAmounts(shop)).toEqual([50_000, 120_000, 120_000, -120_000]);
  });

  it("has its correction at the count's time, under the member who counted", async () => {
    const { id, at, memberId } = await closeDayAt('16:00', 170_000);

    await createSaleAt('15:00');

    expect((await shop.listRecords('cashMoves')).at(-1)).toMatchObject({
      kind: 'count_difference',
      refId: id,
      at,
      memberId,
    });
  });

  it('explains the shortage of the count if it is an expense', async () => {
    await closeDayAt('16:00', 40_000);
    shop.setTime('2026-03-02T15:00Z');

    await addCashEntry(shop, { amount: 10_000 });

    expect(await shop.listRecords('dayCloses')).toMatchObject([{ expectedCash: 40_000 }]);
    expect(await getCashTotal(shop)).toBe(40_000);
  });

  it('corrects only the first count after it', async () => {
    await closeDayAt('14:00', 50_000);
    await closeDayAt('17:00', 170_000);
    await closeDayAt('16:00', 170_000);

    await createSaleAt('15:00');

    expect((await shop.listRecords('dayCloses')).map(({ expectedCash }) => expectedCash)).toEqual([
      50_000, 170_000, 170_000,
    ]);
  });

  it('needs no correction if it was paid by card', async () => {
    await closeDayAt('16:00', 50_000);

    await createSaleAt('15:00', 'card');

    expect(await listCashAmounts(shop)).toEqual([50_000, 120_000]);
  });
});

describe('a count that arrives after a sale which its phone had not seen', () => {
  it('posts no difference for an earlier sale', async () => {
    await createSaleAt('15:00');

    await closeDayAt('16:00', 170_000);

    expect(await listCashAmounts(shop)).toEqual([50_000, 120_000]);
  });

  it.each(['cash', 'card'])('leaves a later %s sale in the balance', async (method) => {
    await createSaleAt('17:00', method);

    await closeDayAt('16:00', 48_000);

    expect(await getCashTotal(shop)).toBe(168_000);
  });
});

it('orders a count and the sales of the same instant by their arrival', async () => {
  await createSaleAt('16:00');
  await closeDayAt('16:00', 170_000);
  await createSaleAt('16:00');

  expect(await listCashAmounts(shop)).toEqual([50_000, 120_000, 120_000]);
});

describe('two counts', () => {
  it('post the same shortage once', async () => {
    await closeDayAt('16:00', 48_000);

    await closeDayAt('16:05', 48_000);

    expect(await listCashAmounts(shop)).toEqual([50_000, -2000]);
  });

  it.each([47_000, 50_000, 51_000])('leave the later count of %d', async (countedCash) => {
    await closeDayAt('16:00', 48_000);

    await closeDayAt('16:05', countedCash);

    expect(await getCashTotal(shop)).toBe(countedCash);
  });

  it('leave the later count when the earlier one arrives last', async () => {
    await closeDayAt('16:05', 47_000);

    await closeDayAt('16:00', 48_000);

    expect(await getCashTotal(shop)).toBe(47_000);
  });
});
