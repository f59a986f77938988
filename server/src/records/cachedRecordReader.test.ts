import { describe, expect, it, vi } from 'vitest';
import { CachedRecordReader } from './cachedRecordReader.js';

const LINES = [
  { id: 'screen', refId: 'firstOrder' },
  { id: 'labour', refId: 'firstOrder' },
  { id: 'battery', refId: 'secondOrder' },
];

function createReader(expectedIds) {
  const listByValues = vi.fn(async (_table, key, values) =>
    LINES.filter((line) => values.includes(line[key])),
  );
  return { reader: new CachedRecordReader({ listByValues }, new Set(expectedIds)), listByValues };
}

it('answers every expected id from one statement, also an id with no record', async () => {
  const { reader, listByValues } = createReader(['screen', 'battery', 'unused']);
  await reader.get('lines', 'screen');

  expect(await reader.get('lines', 'battery')).toEqual({ id: 'battery', refId: 'secondOrder' });
  expect(await reader.get('lines', 'unused')).toBeUndefined();
  expect(listByValues).toHaveBeenCalledTimes(1);
});

it('finds a record whose id was not expected', async () => {
  const { reader } = createReader(['screen']);
  await reader.get('lines', 'screen');

  expect(await reader.get('lines', 'labour')).toEqual({ id: 'labour', refId: 'firstOrder' });
});

it('lists the records of each expected id apart', async () => {
  const { reader } = createReader(['firstOrder', 'secondOrder']);

  expect(await reader.list('lines', 'refId', 'firstOrder')).toMatchObject([
    { id: 'screen' },
    { id: 'labour' },
  ]);
  expect(await reader.list('lines', 'refId', 'secondOrder')).toMatchObject([{ id: 'battery' }]);
});

it('does not answer the lookup of one column from that of another', async () => {
  const { reader } = createReader(['secondOrder']);
  await reader.get('lines', 'secondOrder');

  expect(await reader.list('lines', 'refId', 'secondOrder')).toMatchObject([{ id: 'battery' }]);
});

describe('listAfter', () => {
  const MOVES = [{ at: '2026-03-02T10:00:00.000Z' }, { at: '2026-03-02T12:00:00.000Z' }];

  async function listAfterBoth(firstInstant, secondInstant) {
    const listAfter = vi.fn(async (_table, instant) => MOVES.filter(({ at }) => at > instant));
    const reader = new CachedRecordReader({ listAfter });
    await reader.listAfter('cashMoves', firstInstant);
    const moves = await reader.listAfter('cashMoves', secondInstant);
    return { moveCount: moves.length, statementCount: listAfter.mock.calls.length };
  }

  it('answers a later instant from the first statement', async () => {
    expect(await listAfterBoth('2026-03-02T09:00:00.000Z', '2026-03-02T11:00:00.000Z')).toEqual({
      moveCount: 1,
      statementCount: 1,
    });
  });

  it('reads again for an earlier instant', async () => {
    expect(await listAfterBoth('2026-03-02T11:00:00.000Z', '2026-03-02T09:00:00.000Z')).toEqual({
      moveCount: 2,
      statementCount: 2,
    });
  });
});
