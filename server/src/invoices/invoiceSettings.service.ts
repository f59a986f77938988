import { Inject, Injectable } from '@nestjs/common';
import { assertWritable } from '@tezgah/domain';
import { CONFIG, type Config } from '../config/config.js';
import { Database } from '../database/database.js';
import { writeRecords } from '../records/writeRecords.js';
import { IntegratorAccountService } from './integrator/integratorAccount.service.js';
import type { InvoiceSettingsDto } from './invoice.dto.js';
import { InvoiceRepository } from './invoice.repository.js';
import { NO_FAILURE } from './invoiceError.js';
import { InvoiceQueue } from './invoiceQueue.js';

@Injectable()
export class InvoiceSettingsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly accounts: IntegratorAccountService,
    private readonly database: Database,
    private readonly invoices: InvoiceRepository,
    private readonly queue: InvoiceQueue,
  ) {}

  async getSettings(businessId: string): Promise<InvoiceSettingsDto> {
    return {
      isIntegratorConfigured: this.config.INTEGRATOR_URL !== undefined,
      hasIntegratorKey: await this.accounts.hasKey(businessId),
      anonymousInvoiceLimit: this.config.ANONYMOUS_INVOICE_LIMIT,
    };
  }

  /** Stores `key` once a lookup with it has succeeded, and issues the drafts that were waiting. */
  async setIntegratorKey(businessId: string, key: string): Promise<void> {
    const business = await this.invoices.requireBusiness(businessId);
    assertWritable(business, new Date().toISOString());
    await this.accounts.createIntegrator(key).findRecipient(business.taxId);

    await this.database.orm.transaction((transaction) =>
      writeRecords(transaction, businessId, async (store) => {
        await this.accounts.storeKey(transaction, businessId, key);
        for (const draft of await store.list('invoices', 'status', 'draft')) {
          if (!draft.deleted) store.put('invoices', { ...draft, ...NO_FAILURE });
        }
        await this.queue.addJobsForDrafts(transaction, businessId, store.getChanges());
      }),
    );
  }
}
