import { createRequire } from 'node:module';
import path from 'node:path';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { Client } from 'pg';

/** Resolved through the package's name, because source and builds lie at different depths. */
const packageFile = createRequire(import.meta.url).resolve('@tezgah/server/package.json');

/** Applies the pending migrations. An advisory lock makes concurrent callers take turns. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    await client.query("select pg_advisory_lock(hashtext('tezgah migrations'))");
    const migrationsFolder = path.join(path.dirname(packageFile), 'migrations');
    await migrate(drizzle({ client }), { migrationsFolder });
  } finally {
    await client.end();
  }
}
