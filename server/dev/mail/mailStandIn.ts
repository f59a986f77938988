import { Module } from '@nestjs/common';
import type { StandIn, StandInOptions } from '../standIn.js';
import { DevMailController } from './mail.controller.js';
import { MailCatcher } from './mailCatcher.js';

@Module({ controllers: [DevMailController] })
class MailStandInModule {}

export async function startMailStandIn({ printLine }: StandInOptions): Promise<StandIn> {
  const mailCatcher = new MailCatcher((mail) =>
    printLine?.(`Mail to ${mail.recipient}: ${mail.subject}`),
  );
  return {
    environment: { SMTP_URL: await mailCatcher.listen() },
    module: {
      module: MailStandInModule,
      providers: [{ provide: MailCatcher, useValue: mailCatcher }],
    },
    close: () => mailCatcher.close(),
  };
}
