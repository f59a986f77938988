import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite, SqliteConnection } from '../sqlite';

async function openDatabase(name: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(name);
  return {
    query: async (sql, parameters) => {
      const statement = await database.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    executeScript: (sql) => database.execAsync(sql),
    isInTransaction: () => database.isInTransactionAsync(),
    close: () => database.closeAsync(),
  };
}

export const expoSqlite: Sqlite = { openDatabase, deleteDatabase: deleteDatabaseAsync };
