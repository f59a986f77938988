import { randomBytes } from 'node:crypto';
import { Client, DatabaseError, escapeIdentifier } from 'pg';

const MISSING_DATABASE_CODE = '3D000';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl: string, name: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

async function executeStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect().catch((cause: Error) => {
    const reason = cause.message || 'connection refused';
    const message = `Cannot reach PostgreSQL at ${new URL(databaseUrl).host} (${reason}); start it or set DATABASE_URL.`;
    throw new Error(message, { cause });
  });
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

async function createDatabase(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const template = templateUrl
    ? escapeIdentifier(getDatabaseName(templateUrl))
    : "template0 encoding 'UTF8'";
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await executeStatement(maintenanceUrl, `create database ${name} template ${template}`);
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await executeStatement(databaseUrl, 'select 1');
  } catch (error) {
    const cause = error instanceof Error ? error.cause : undefined;
    if (!(cause instanceof DatabaseError && cause.code === MISSING_DATABASE_CODE)) throw error;
    await createDatabase(databaseUrl);
  }
}

/** Creates a database with a random name on the server of `databaseUrl`, and returns its URL. */
export async function createTemporaryDatabase(
  databaseUrl: string,
  templateUrl?: string,
): Promise<string> {
  const name = `tezgah_test_${randomBytes(8).toString('hex')}`;
  const temporaryUrl = replaceDatabaseName(databaseUrl, name);
  await createDatabase(temporaryUrl, templateUrl);
  return temporaryUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = escapeIdentifier(getDatabaseName(databaseUrl));
  const maintenanceUrl = replaceDatabaseName(databaseUrl, 'postgres');
  await executeStatement(maintenanceUrl, `drop database ${name} with (force)`);
}
