import { Injectable } from '@nestjs/common';
import type { Instant } from '@tezgah/domain';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { signInCodes } from './auth.tables.js';

@Injectable()
export class SignInCodeRepository {
  constructor(private readonly database: Database) {}

  async replaceCode(email: string, codeHash: string, expiresAt: Instant): Promise<void> {
    const { orm } = this.database;
    const code = { codeHash, expiresAt, attemptCount: 0 };
    await orm.delete(signInCodes).where(lt(signInCodes.expiresAt, sql`now()`));
    await orm
      .insert(signInCodes)
      .values({ email, ...code })
      .onConflictDoUpdate({ target: signInCodes.email, set: code });
  }

  /** Counts an attempt atomically. Returns false if `email` has no code that can still be tried. */
  async countAttempt(email: string, maxAttemptCount: number): Promise<boolean> {
    const { rowCount } = await this.database.orm
      .update(signInCodes)
      .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
      .where(
        and(
          eq(signInCodes.email, email),
          gt(signInCodes.expiresAt, sql`now()`),
          lt(signInCodes.attemptCount, maxAttemptCount),
        ),
      );
    return rowCount === 1;
  }

  /** Returns whether the code matched. Of concurrent callers, only one gets true. */
  async deleteMatchingCode(email: string, codeHash: string): Promise<boolean> {
    const { rowCount } = await this.database.orm
      .delete(signInCodes)
      .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
    return rowCount === 1;
  }
}
