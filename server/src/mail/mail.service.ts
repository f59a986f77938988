import { Inject, Injectable } from '@nestjs/common';
import { DomainError } from '@tezgah/domain';
import { createTransport, type Transporter } from 'nodemailer';
import { CONFIG, type Config } from '../config/config.js';

export const LANGUAGES = ['tr', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Mail is plain text, so that users' text in it can never become markup. */
export interface MailContent {
  subject: string;
  text: string;
}

/** Shorter than the phone's 15 s request timeout, so that the user gets the real reason. */
const SMTP_TIMEOUT_MS = 10_000;

@Injectable()
export class MailService {
  private readonly transporter: Transporter;

  constructor(@Inject(CONFIG) config: Config) {
    this.transporter = createTransport(
      {
        url: config.SMTP_URL,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      },
      { from: config.MAIL_FROM },
    );
  }

  async sendMail(recipient: string, content: MailContent): Promise<void> {
    try {
      await this.transporter.sendMail({ to: recipient, ...content });
    } catch (error) {
      // The SMTP server's reply can quote the recipient, so only its code reaches the log.
      const code = error instanceof Error && 'code' in error ? String(error.code) : 'unknown';
      const cause = new Error(`SMTP delivery failed with code ${code}`);
      throw new DomainError('mail_unavailable', 'the SMTP server did not take the mail', { cause });
    }
  }
}
