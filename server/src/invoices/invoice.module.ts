import { Module } from '@nestjs/common';
import { IntegratorAccountService } from './integrator/integratorAccount.service.js';
import { InvoiceController } from './invoice.controller.js';
import { InvoiceRepository } from './invoice.repository.js';
import { InvoiceService } from './invoice.service.js';
import { InvoiceDeliveryService } from './invoiceDelivery.service.js';
import { InvoiceIssuingService } from './invoiceIssuing.service.js';
import { InvoiceQueue } from './invoiceQueue.js';
import { InvoiceSettingsController } from './invoiceSettings.controller.js';
import { InvoiceSettingsService } from './invoiceSettings.service.js';

@Module({
  controllers: [InvoiceController, InvoiceSettingsController],
  providers: [
    IntegratorAccountService,
    InvoiceDeliveryService,
    InvoiceIssuingService,
    InvoiceQueue,
    InvoiceRepository,
    InvoiceService,
    InvoiceSettingsService,
  ],
  exports: [InvoiceQueue],
})
export class InvoiceModule {}
