import BetterSqlite from 'better-sqlite3';

function toConnection(database) {
  return {
    query: async (sql, parameters) => {
      const statement = database.prepare(sql);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    executeScript: async (sql) => void database.exec(sql),
    isInTransaction: async () => database.inTransaction,
    close: async () => undefined,
  };
}

/** Real SQLite in memory. A database outlives its connections, as a phone's file does. */
export function createNodeSqlite() {
  const databases = new Map();
  return {
    databases,
    openDatabase: async (name) => {
      if (!databases.has(name)) databases.set(name, new BetterSqlite(':memory:'));
      return toConnection(databases.get(name));
    },
    deleteDatabase: async (name) => void databases.delete(name),
  };
}
