import { createHmac, randomInt } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { DomainError, SIGN_IN_CODE_LENGTH } from '@tezgah/domain';
import { addMinutes } from 'date-fns';
import { CONFIG, type Config } from '../config/config.js';
import { MailService, type Language, type MailContent } from '../mail/mail.service.js';
import { RateLimiter, type RateLimit } from '../rateLimit/rateLimiter.js';
import { SignInCodeRepository } from './signInCode.repository.js';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;
const CODES_PER_EMAIL: RateLimit = {
  name: 'codes per email',
  maxRequestCount: 5,
  windowSeconds: 900,
};

function createCodeMail(code: string, language: Language): MailContent {
  const mailByLanguage = {
    tr: {
      subject: `Tezgah doğrulama kodunuz: ${code}`,
      text: `Doğrulama kodunuz: ${code}\n\nKod ${CODE_LIFETIME_MINUTES} dakika geçerlidir. Kimseyle paylaşmayın. Bu kodu siz istemediyseniz bu iletiyi yok sayabilirsiniz.`,
    },
    en: {
      subject: `Your Tezgah verification code: ${code}`,
      text: `Your verification code: ${code}\n\nIt is valid for ${CODE_LIFETIME_MINUTES} minutes. Do not share it. If you did not ask for it, you can ignore this message.`,
    },
  };
  return mailByLanguage[language];
}

/** Proves that a person can read an email address. */
@Injectable()
export class SignInCodeService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly codes: SignInCodeRepository,
    private readonly mail: MailService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  async sendCode(email: string, language: Language): Promise<void> {
    await this.rateLimiter.countRequest(CODES_PER_EMAIL, email);
    const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
    const expiresAt = addMinutes(new Date(), CODE_LIFETIME_MINUTES).toISOString();
    await this.codes.replaceCode(email, this.hashCode(email, code), expiresAt);
    await this.mail.sendMail(email, createCodeMail(code, language));
  }

  async consumeCode(email: string, code: string): Promise<void> {
    if (!(await this.codes.countAttempt(email, MAX_ATTEMPT_COUNT))) {
      throw new DomainError('code_expired', 'email has no code that is unexpired and unlocked');
    }
    if (!(await this.codes.deleteMatchingCode(email, this.hashCode(email, code)))) {
      throw new DomainError('wrong_code', 'code does not match');
    }
  }

  /** Keyed, because a plain hash of six digits is reversed by trying them all. */
  private hashCode(email: string, code: string): string {
    return createHmac('sha256', this.config.JWT_SECRET).update(`${email}:${code}`).digest('hex');
  }
}
