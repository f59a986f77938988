import { DomainError } from '@tezgah/domain';
import { loadDatabaseUrl } from '../config/config.js';
import { Database, type Executor } from '../database/database.js';

/** Runs an operator's command at `DATABASE_URL`, and prints its result or why it was refused. */
export async function runDatabaseCommand(
  runCommand: (executor: Executor) => Promise<string>,
): Promise<void> {
  const database = new Database({ DATABASE_URL: loadDatabaseUrl(process.env) });
  try {
    console.log(await runCommand(database.orm));
  } catch (error) {
    if (!(error instanceof DomainError)) throw error;
    console.error(error.message);
    process.exitCode = 1;
  } finally {
    await database.onApplicationShutdown();
  }
}
