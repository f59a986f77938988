export type SqliteValue = string | number | null | Uint8Array;

export interface SqliteConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  query: (sql: string, parameters: SqliteValue[]) => Promise<unknown[][]>;
  executeScript: (sql: string) => Promise<void>;
  isInTransaction: () => Promise<boolean>;
  close: () => Promise<void>;
}

export interface Sqlite {
  openDatabase: (name: string) => Promise<SqliteConnection>;
  /** The database must be closed. */
  deleteDatabase: (name: string) => Promise<void>;
}
