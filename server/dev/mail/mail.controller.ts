import { Controller, Get, Query } from '@nestjs/common';
import { DomainError } from '@tezgah/domain';
import { Access } from '../../src/auth/access.decorator.js';
import { MailCatcher, type CaughtMail } from './mailCatcher.js';

/** Lets tests in another process read their mail. */
@Controller('dev/mail')
export class DevMailController {
  constructor(private readonly mailCatcher: MailCatcher) {}

  @Get()
  @Access('public')
  getLatestMail(@Query('recipient') recipient: string): CaughtMail {
    const mail = this.mailCatcher.findLatestMail(recipient);
    if (!mail) throw new DomainError('not_found', `recipient ${recipient} has no mail`);
    return mail;
  }
}
