import { BufferedRecordStore } from './bufferedRecordStore.ts';

const storedLine = { id: 'line', refId: 'order', qty: 1000 };

function createStore() {
  return new BufferedRecordStore({ get: async () => storedLine, list: async () => [storedLine] });
}

it('reads a put record in place of the stored one', async () => {
  const store = createStore();

  store.put('lines', { ...storedLine, qty: 2000 });

  expect(await store.get('lines', 'line')).toMatchObject({ qty: 2000 });
  expect(await store.list('lines', 'refId', 'order')).toMatchObject([{ qty: 2000 }]);
});

it('no longer lists a record under the key that a put has changed', async () => {
  const store = createStore();

  store.put('lines', { ...storedLine, refId: 'otherOrder' });

  expect(await store.list('lines', 'refId', 'order')).toEqual([]);
});

it('reports the last put of each record, and no table that was only read', async () => {
  const store = createStore();
  await store.get('sales', 'sale');

  store.put('lines', { id: 'line', qty: 2000 });
  store.put('lines', { id: 'line', qty: 3000 });

  expect(store.getChanges()).toEqual([{ table: 'lines', records: [{ id: 'line', qty: 3000 }] }]);
});
