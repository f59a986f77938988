import { Inject, Injectable } from '@nestjs/common';
import { DomainError } from '@tezgah/domain';
import * as argon2 from 'argon2';
import { CONFIG, type Config } from '../config/config.js';
import { RateLimiter, type RateLimit } from '../rateLimit/rateLimiter.js';
import type {
  CodeRequestDto,
  CodeSignInDto,
  PasswordChangeDto,
  PasswordSignInDto,
  SessionDto,
} from './auth.dto.js';
import { SessionService } from './session.service.js';
import { SignInCodeService } from './signInCode.service.js';
import { UserRepository, type User } from './user.repository.js';

const WINDOW_SECONDS = 900;
const PASSWORDS_PER_EMAIL: RateLimit = {
  name: 'password attempts per email',
  maxRequestCount: 10,
  windowSeconds: WINDOW_SECONDS,
};

/** Hashes even with no `passwordHash`, so that the response time reveals no account. */
async function verifyPassword(passwordHash: string | null, password: string): Promise<boolean> {
  if (passwordHash) return argon2.verify(passwordHash, password);
  await argon2.hash(password);
  return false;
}

@Injectable()
export class AuthService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly codes: SignInCodeService,
    private readonly rateLimiter: RateLimiter,
    private readonly sessions: SessionService,
    private readonly users: UserRepository,
  ) {}

  async requestCode({ email, language }: CodeRequestDto, ipAddress: string): Promise<void> {
    await this.countAddressRequest(ipAddress);
    await this.codes.sendCode(email, language);
  }

  async signInWithCode({ email, code }: CodeSignInDto, ipAddress: string): Promise<SessionDto> {
    await this.countAddressRequest(ipAddress);
    await this.codes.consumeCode(email, code);
    await this.users.createIfMissing(email);
    const user = await this.users.findByEmail(email);
    if (!user) throw new DomainError('unauthorized', 'the user was deleted during sign-in');
    return this.sessions.startSession(user);
  }

  async signInWithPassword(
    { email, password }: PasswordSignInDto,
    ipAddress: string,
  ): Promise<SessionDto> {
    await this.countAddressRequest(ipAddress);
    await this.rateLimiter.countRequest(PASSWORDS_PER_EMAIL, email);
    const user = await this.users.findByEmail(email);
    const isPasswordCorrect = await verifyPassword(user?.passwordHash ?? null, password);
    if (!user || !isPasswordCorrect) {
      throw new DomainError('wrong_credentials', 'email and password do not match');
    }
    return this.sessions.startSession(user);
  }

  /** Needs a fresh code, so that whoever holds an unlocked phone cannot take the account. */
  async setPassword(user: User, { code, password }: PasswordChangeDto): Promise<SessionDto> {
    await this.codes.consumeCode(user.email, code);
    const passwordHash = await argon2.hash(password);
    await this.users.setPasswordHash(user.id, passwordHash);
    return this.sessions.replaceSessions({ ...user, passwordHash });
  }

  private countAddressRequest(ipAddress: string): Promise<void> {
    const limit = {
      name: 'sign-in requests per address',
      maxRequestCount: this.config.SIGN_IN_LIMIT_PER_ADDRESS,
      windowSeconds: WINDOW_SECONDS,
    };
    return this.rateLimiter.countRequest(limit, ipAddress);
  }
}
