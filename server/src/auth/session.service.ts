import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import { JwtService } from '@nestjs/jwt';
import { DomainError } from '@tezgah/domain';
import { addDays } from 'date-fns';
import type { AccountDto, SessionDto } from './auth.dto.js';
import { RefreshTokenRepository } from './refreshToken.repository.js';
import { UserRepository, type User } from './user.repository.js';

const ACCESS_TOKEN_LIFETIME = '15m';
const REFRESH_TOKEN_LIFETIME_DAYS = 180;

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

export function toAccount({ id, email, passwordHash, membership }: User): AccountDto {
  return {
    userId: id,
    email,
    hasPassword: passwordHash !== null,
    isDeactivated: membership?.active === false,
    membership: membership?.active
      ? { businessId: membership.businessId, memberId: membership.id }
      : null,
  };
}

@Injectable()
export class SessionService {
  constructor(
    private readonly jwt: JwtService,
    private readonly refreshTokens: RefreshTokenRepository,
    private readonly users: UserRepository,
  ) {}

  startSession(user: User): Promise<SessionDto> {
    return this.issueTokens(user, randomUUID(), 0);
  }

  /** Ends every session of `user` and starts a new one. */
  async replaceSessions(user: User): Promise<SessionDto> {
    await this.refreshTokens.deleteUserSessions(user.id);
    return this.startSession(user);
  }

  /** `refreshToken` stays valid until a successor is used, so a lost response signs nobody out. */
  async refreshSession(refreshToken: string): Promise<SessionDto> {
    const token = await this.refreshTokens.findUnexpiredToken(hashToken(refreshToken));
    const user = token && (await this.users.findById(token.userId));
    if (!token || !user)
      throw new DomainError('unauthorized', 'refreshToken is invalid or expired');

    await this.refreshTokens.deleteObsoleteTokens(token);
    return this.issueTokens(user, token.sessionId, token.generation + 1);
  }

  async endSession(refreshToken: string): Promise<void> {
    const token = await this.refreshTokens.findUnexpiredToken(hashToken(refreshToken));
    if (token) await this.refreshTokens.deleteSession(token);
  }

  /** Reads the user and membership afresh, so that a change applies to the next request. */
  async authenticateUser(accessToken: string): Promise<User> {
    const { sub } = await this.jwt.verifyAsync<{ sub: string }>(accessToken).catch((cause) => {
      throw new DomainError('unauthorized', 'the bearer token is invalid or expired', { cause });
    });
    const user = await this.users.findById(sub);
    if (!user) throw new DomainError('unauthorized', `user ${sub} no longer exists`);
    return user;
  }

  private async issueTokens(
    user: User,
    sessionId: string,
    generation: number,
  ): Promise<SessionDto> {
    const refreshToken = randomBytes(32).toString('base64url');
    await this.refreshTokens.insertToken({
      tokenHash: hashToken(refreshToken),
      sessionId,
      userId: user.id,
      generation,
      expiresAt: addDays(new Date(), REFRESH_TOKEN_LIFETIME_DAYS).toISOString(),
    });
    const accessToken = await this.jwt.signAsync(
      { sub: user.id },
      { expiresIn: ACCESS_TOKEN_LIFETIME },
    );
    return { accessToken, refreshToken, account: toAccount(user) };
  }
}
