import { Injectable } from '@nestjs/common';
import { and, eq, gt, lt, or, sql } from 'drizzle-orm';
import { Database } from '../database/database.js';
import { refreshTokens } from './auth.tables.js';

type RefreshToken = typeof refreshTokens.$inferSelect;

@Injectable()
export class RefreshTokenRepository {
  constructor(private readonly database: Database) {}

  async insertToken(token: RefreshToken): Promise<void> {
    await this.database.orm.insert(refreshTokens).values(token);
  }

  async findUnexpiredToken(tokenHash: string): Promise<RefreshToken | undefined> {
    const [token] = await this.database.orm
      .select()
      .from(refreshTokens)
      .where(and(eq(refreshTokens.tokenHash, tokenHash), gt(refreshTokens.expiresAt, sql`now()`)));
    return token;
  }

  /** Deletes the predecessors of `token`, and its user's expired tokens. */
  async deleteObsoleteTokens({ userId, sessionId, generation }: RefreshToken): Promise<void> {
    const isPredecessor = and(
      eq(refreshTokens.sessionId, sessionId),
      lt(refreshTokens.generation, generation),
    );
    const isExpired = lt(refreshTokens.expiresAt, sql`now()`);
    await this.database.orm
      .delete(refreshTokens)
      .where(and(eq(refreshTokens.userId, userId), or(isPredecessor, isExpired)));
  }

  async deleteSession({ userId, sessionId }: RefreshToken): Promise<void> {
    await this.database.orm
      .delete(refreshTokens)
      .where(and(eq(refreshTokens.userId, userId), eq(refreshTokens.sessionId, sessionId)));
  }

  async deleteUserSessions(userId: string): Promise<void> {
    await this.database.orm.delete(refreshTokens).where(eq(refreshTokens.userId, userId));
  }
}
