import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { AppError } from '../errors';
import type { SqliteConnection } from '../platform/sqlite';
import migrationScripts from './migrations/bundle.json';

/** Runs statements while its holder has the database to itself. Select with `await`, not `get()`. */
export type Executor = SqliteRemoteDatabase;

function isStorageFull(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause }: Partial<Error> = error;
  return message?.includes('database or disk is full') || isStorageFull(cause);
}

/** One SQLite connection, used by one caller at a time, so that no read joins a transaction. */
export class Database {
  private readonly executor: Executor;
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly connection: SqliteConnection) {
    this.executor = drizzle(
      async (sql, parameters) => ({ rows: await connection.query(sql, parameters) }),
      // Drizzle reads `casing` only from the third argument.
      undefined,
      { casing: 'snake_case' },
    );
  }

  read<Result>(runQueries: (executor: Executor) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(() => runQueries(this.executor));
  }

  /** Commits everything that `runStatements` does, or nothing. */
  write<Result>(runStatements: (executor: Executor) => Promise<Result>): Promise<Result> {
    return this.enqueueTask(async () => {
      try {
        await this.connection.executeScript('begin immediate');
        const result = await runStatements(this.executor);
        await this.connection.executeScript('commit');
        return result;
      } catch (cause) {
        // SQLite has already rolled back after some errors, a full disk among them.
        if (await this.connection.isInTransaction())
          await this.connection.executeScript('rollback');
        if (isStorageFull(cause)) throw new AppError('storage_full', 'the disk is full', { cause });
        throw cause;
      }
    });
  }

  /** Applies each pending migration in a transaction of its own. `user_version` counts them. */
  async migrate(scripts: string[] = migrationScripts): Promise<void> {
    await this.connection.executeScript('pragma journal_mode = wal; pragma synchronous = full');
    // Zeroes the bytes of an erased screen lock, which SQLite would leave in the page's free space.
    await this.connection.executeScript('pragma secure_delete = fast');
    // 16 MB hold the pages that a transaction of the first sync changes; the default is 2 MB.
    await this.connection.executeScript('pragma cache_size = -16000');
    const [versionRow] = await this.connection.query('pragma user_version', []);
    const appliedCount = Number(versionRow?.[0]);
    for (const [index, script] of scripts.entries()) {
      if (index < appliedCount) continue;
      await this.write(() =>
        this.connection.executeScript(`${script}; pragma user_version = ${index + 1}`),
      );
    }
  }

  close(): Promise<void> {
    return this.enqueueTask(() => this.connection.close());
  }

  private enqueueTask<Result>(runTask: () => Promise<Result>): Promise<Result> {
    const task = this.lastTask.then(runTask, runTask);
    this.lastTask = task;
    return task;
  }
}
