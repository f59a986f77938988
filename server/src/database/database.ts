import { Inject, Injectable, Logger, type OnApplicationShutdown } from '@nestjs/common';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool, type PoolClient } from 'pg';
import { CONFIG, type Config } from '../config/config.js';

/** The pool or a transaction on it. */
export type Executor = PgDatabase<NodePgQueryResultHKT>;

const CONNECTION_TIMEOUT_MS = 10_000;

/**
 * Drizzle never releases a connection whose `begin` fails, so lost connections would fill `pool`
 * for good. Each is released as it ends, and its holder's own release then does nothing.
 */
function releaseLostConnections(pool: Pool): void {
  const acquiredClients = new WeakSet<PoolClient>();
  pool.on('acquire', (client) => acquiredClients.add(client));
  pool.on('release', (_error, client) => acquiredClients.delete(client));
  pool.on('connect', (client) =>
    client.once('end', () => {
      if (!acquiredClients.has(client)) return;
      client.release(true);
      client.release = () => undefined;
    }),
  );
}

@Injectable()
export class Database implements OnApplicationShutdown {
  readonly orm: NodePgDatabase;
  private readonly pool: Pool;
  private readonly logger = new Logger(Database.name);

  constructor(@Inject(CONFIG) config: Pick<Config, 'DATABASE_URL'>) {
    this.pool = new Pool({
      connectionString: config.DATABASE_URL,
      connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    });
    // An `error` event with no listener would end the process when PostgreSQL drops a connection.
    const logLostConnection = (error: Error): void => this.logger.warn(error.message);
    this.pool.on('error', logLostConnection);
    this.pool.on('connect', (client) => client.on('error', logLostConnection));
    releaseLostConnections(this.pool);
    this.orm = drizzle({ client: this.pool, casing: 'snake_case' });
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool.end();
  }
}
