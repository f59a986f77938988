/** One run of the app. Once it is killed, none of its SQL statements and requests ever returns. */
export class AppProcess {
  private isKilled = false;
  private remainingStatementCount = Infinity;
  private onKilled;

  constructor(private readonly sqlite) {}

  /** Resolves when the app is killed in place of running one statement more than `statementCount`. */
  killAfter(statementCount) {
    this.remainingStatementCount = statementCount;
    return new Promise((resolve) => {
      this.onKilled = resolve;
    });
  }

  /** An open transaction is rolled back, as SQLite does when a file is opened after a crash. */
  kill() {
    this.isKilled = true;
    for (const database of this.sqlite.databases.values()) {
      if (database.inTransaction) database.exec('rollback');
    }
    this.onKilled?.();
  }

  runUnlessKilled(runOperation) {
    return this.isKilled ? new Promise(() => {}) : runOperation();
  }

  /** Returns the phone's SQLite as this run of the app sees it. */
  createSqlite() {
    const openDatabase = async (name) => {
      const connection = await this.sqlite.openDatabase(name);
      return {
        ...connection,
        query: (sql, parameters) => this.runStatement(() => connection.query(sql, parameters)),
        executeScript: (sql) => this.runStatement(() => connection.executeScript(sql)),
      };
    };
    return { ...this.sqlite, openDatabase };
  }

  private runStatement(executeStatement) {
    if (this.remainingStatementCount === 0 && !this.isKilled) this.kill();
    this.remainingStatementCount -= 1;
    return this.runUnlessKilled(executeStatement);
  }
}
