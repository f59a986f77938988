import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

export interface CaughtMail {
  recipient: string;
  subject: string;
  text: string;
}

/** A loopback SMTP server that keeps what it receives. */
export class MailCatcher {
  private readonly mails: CaughtMail[] = [];
  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => {
      this.storeMail(stream).then(() => callback(), callback);
    },
  });

  constructor(private readonly onMail?: (mail: CaughtMail) => void) {}

  /** Listens on a free port and returns the `SMTP_URL`. */
  async listen(): Promise<string> {
    const server = this.smtpServer.listen(0, '127.0.0.1');
    await once(server, 'listening');
    return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  close(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(() => resolve()));
  }

  findLatestMail(recipient: string): CaughtMail | undefined {
    return this.mails.findLast((mail) => mail.recipient === recipient);
  }

  private async storeMail(stream: Readable): Promise<void> {
    const { to, subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const mail = { recipient: to?.[0]?.address ?? '', subject, text };
    this.mails.push(mail);
    this.onMail?.(mail);
  }
}
