import { Module } from '@nestjs/common';
import { InvoiceModule } from '../invoices/invoice.module.js';
import { PullService } from './pull.service.js';
import { PushService } from './push.service.js';
import { SyncController } from './sync.controller.js';

@Module({
  imports: [InvoiceModule],
  controllers: [SyncController],
  providers: [PullService, PushService],
})
export class SyncModule {}
