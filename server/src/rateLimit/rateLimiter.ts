import { createHash } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { DomainError } from '@tezgah/domain';
import { lt, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { requireRow } from '../database/requireRow.js';
import { rateLimits } from './rateLimit.tables.js';

export interface RateLimit {
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Counts requests in fixed windows. The counts are in PostgreSQL, so all servers share them. */
@Injectable()
export class RateLimiter {
  constructor(private readonly database: Database) {}

  /** Counts one request by `subject`, such as an email or an address, and refuses it past `limit`. */
  async countRequest(limit: RateLimit, subject: string): Promise<void> {
    const { orm } = this.database;
    await orm.delete(rateLimits).where(lt(rateLimits.expiresAt, sql`now()`));
    const { requestCount } = requireRow(
      await orm
        .insert(rateLimits)
        .values({
          keyHash: createHash('sha256').update(`${limit.name}:${subject}`).digest('hex'),
          requestCount: 1,
          expiresAt: sql`now() + make_interval(secs => ${limit.windowSeconds})`,
        })
        .onConflictDoUpdate({
          target: rateLimits.keyHash,
          set: { requestCount: sql`${rateLimits.requestCount} + 1` },
        })
        .returning(),
    );
    if (requestCount > limit.maxRequestCount) {
      throw new DomainError(
        'rate_limited',
        `${limit.name}: at most ${limit.maxRequestCount} requests in ${limit.windowSeconds} s`,
      );
    }
  }
}
