import { Injectable } from '@nestjs/common';
import {
  assertWritable,
  canCancelInvoice,
  DomainError,
  isIssuedInvoice,
  type Invoice,
} from '@tezgah/domain';
import { IntegratorAccountService } from './integrator/integratorAccount.service.js';
import type { CancellationResult } from './integrator/invoiceIntegrator.js';
import { InvoiceRepository, type InvoiceKey } from './invoice.repository.js';
import { NO_FAILURE } from './invoiceError.js';
import { InvoiceIssuingService } from './invoiceIssuing.service.js';
import { InvoiceQueue } from './invoiceQueue.js';
import { createInvoiceXml } from './ubl/invoiceXml.js';

function createCancellationError({ id, status }: Invoice): DomainError {
  return new DomainError('invoice_locked', `invoice ${id} cannot be cancelled in status ${status}`);
}

@Injectable()
export class InvoiceService {
  constructor(
    private readonly accounts: IntegratorAccountService,
    private readonly invoices: InvoiceRepository,
    private readonly issuing: InvoiceIssuingService,
    private readonly queue: InvoiceQueue,
  ) {}

  /** A draft exists only if it was saved before the business's expiry, so it is issued after it. */
  async issueInvoice(key: InvoiceKey): Promise<Invoice> {
    return this.issuing.issueDraft(key.businessId, await this.invoices.requireInvoice(key));
  }

  /** Issues a rejected invoice again under its number, with the shop's current details. */
  async retryInvoice(key: InvoiceKey): Promise<Invoice> {
    const invoice = await this.requireWritableInvoice(key);
    if (invoice.status === 'rejected') {
      await this.invoices.updateInvoice(key.businessId, invoice, async ({ transaction }) => {
        await this.queue.addJob(transaction, 'issue-invoice', key);
        return { status: 'draft', ...NO_FAILURE };
      });
    }
    return this.issueInvoice(key);
  }

  /** The integrator holds only an accepted invoice, so any other is cancelled without asking it. */
  async cancelInvoice(key: InvoiceKey): Promise<CancellationResult> {
    const invoice = await this.requireWritableInvoice(key);
    if (invoice.status === 'cancelled') return { status: 'cancelled' };
    if (!canCancelInvoice(invoice)) throw createCancellationError(invoice);

    if (invoice.status === 'accepted') {
      const integrator = await this.accounts.getIntegrator(key.businessId);
      const result = await integrator.cancelInvoice(invoice.kind, invoice.uuid);
      if (result.status === 'refused') return result;
    }
    const changes = { status: 'cancelled', ...NO_FAILURE } as const;
    const storedInvoice = await this.invoices.updateInvoice(key.businessId, invoice, () => changes);
    if (storedInvoice.status !== 'cancelled') throw createCancellationError(storedInvoice);
    return { status: 'cancelled' };
  }

  async getInvoiceXml(key: InvoiceKey): Promise<string> {
    const invoice = await this.invoices.requireInvoice(key);
    if (!isIssuedInvoice(invoice)) {
      throw new DomainError('not_found', `invoice ${invoice.id} has no XML until it is issued`);
    }
    return createInvoiceXml(invoice);
  }

  private async requireWritableInvoice(key: InvoiceKey): Promise<Invoice> {
    assertWritable(await this.invoices.requireBusiness(key.businessId), new Date().toISOString());
    return this.invoices.requireInvoice(key);
  }
}
