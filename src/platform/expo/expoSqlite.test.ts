import { openDatabaseAsync } from 'expo-sqlite';
import { expoSqlite } from './expoSqlite';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

async function openConnection(executeForRawResultAsync) {
  const statement = { executeForRawResultAsync, finalizeAsync: jest.fn() };
  openDatabaseAsync.mockResolvedValue({ prepareAsync: async () => statement });
  return { connection: await expoSqlite.openDatabase('shop.db'), statement };
}

describe('query', () => {
  it('binds the parameters and returns the raw rows', async () => {
    const { connection } = await openConnection(async (parameters) => ({
      getAllAsync: async () => [parameters],
    }));

    expect(await connection.query('select ?, ?', [1, 'a'])).toEqual([[1, 'a']]);
  });

  it('finalizes a statement that fails', async () => {
    const { connection, statement } = await openConnection(() =>
      Promise.reject(new Error('database or disk is full')),
    );

    await expect(connection.query('vacuum', [])).rejects.toThrow('disk is full');

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });
});
