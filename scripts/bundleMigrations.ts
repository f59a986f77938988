/** Collects drizzle-kit's SQL files into one JSON module, because a phone cannot read them from disk. */
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const MIGRATIONS_DIRECTORY = 'src/database/migrations';

const scripts = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY }).map(({ sql }) =>
  sql.join(''),
);
writeFileSync(`${MIGRATIONS_DIRECTORY}/bundle.json`, `${JSON.stringify(scripts, null, 2)}\n`);
