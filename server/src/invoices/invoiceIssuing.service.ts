import { randomUUID } from 'node:crypto';
import { Inject, Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import {
  ANONYMOUS_BUYER_NAME,
  ANONYMOUS_NATIONAL_ID,
  isIssuedInvoice,
  requireRecord,
  toSellerParty,
  type Business,
  type Invoice,
  type InvoiceIdentity,
  type InvoiceKind,
} from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { CONFIG, type Config } from '../config/config.js';
import { IntegratorAccountService } from './integrator/integratorAccount.service.js';
import { InvoiceRepository, type InvoiceKey, type WriteContext } from './invoice.repository.js';
import { InvoiceError, NO_FAILURE } from './invoiceError.js';
import { InvoiceQueue, type JobResult } from './invoiceQueue.js';
import { allocateInvoiceNumber } from './invoiceSeries.repository.js';
import { spellAmount } from './ubl/spellAmount.js';

/**
 * A corrected draft keeps its identity, unless the correction changed its kind. Its number then
 * stays in the old series as a cancelled invoice, so that the series has no gap.
 */
async function assignIdentity(
  { transaction, store }: WriteContext,
  business: Business,
  draft: Invoice,
  kind: InvoiceKind,
): Promise<Partial<InvoiceIdentity>> {
  if (draft.kind === kind) return {};
  if (isIssuedInvoice(draft)) {
    // The draft is put first, because its row must release the number before the copy takes it.
    store.put('invoices', draft);
    store.put('invoices', { ...draft, ...NO_FAILURE, id: createId(), status: 'cancelled' });
  }
  const { number, issuedAt } = await allocateInvoiceNumber(transaction, business, kind);
  return { kind, number, issuedAt, uuid: randomUUID(), totalInWords: spellAmount(draft.total) };
}

/** Takes an invoice from `draft` to `queued`. */
@Injectable()
export class InvoiceIssuingService implements OnApplicationBootstrap {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly accounts: IntegratorAccountService,
    private readonly invoices: InvoiceRepository,
    private readonly queue: InvoiceQueue,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.queue.startWorker('issue-invoice', (key) => this.runJob(key));
  }

  /** A draft that cannot be issued stays a draft, with the reason in its `errorCode`. */
  async issueDraft(businessId: string, draft: Invoice): Promise<Invoice> {
    if (draft.status !== 'draft') return draft;
    try {
      const kind = await this.chooseKind(businessId, draft);
      return await this.queueDraft(businessId, draft, kind);
    } catch (error) {
      if (!(error instanceof InvoiceError)) throw error;
      return this.invoices.updateInvoice(businessId, draft, () => error.failure);
    }
  }

  /** Only an outage ends by itself; every other failure waits for the user. */
  private async runJob(key: InvoiceKey): Promise<JobResult> {
    const draft = await this.invoices.findInvoice(key);
    if (!draft) return 'done';
    const { status, errorCode } = await this.issueDraft(key.businessId, draft);
    return status === 'draft' && errorCode === 'integrator_unavailable' ? 'repeat' : 'done';
  }

  private async chooseKind(businessId: string, draft: Invoice): Promise<InvoiceKind> {
    const { name, taxId } = draft.customerSnapshot;
    const limit = this.config.ANONYMOUS_INVOICE_LIMIT;
    if (name === ANONYMOUS_BUYER_NAME && draft.total > limit) {
      throw new InvoiceError('buyer_required', `total ${draft.total} exceeds the limit ${limit}`);
    }

    const integrator = await this.accounts.getIntegrator(businessId);
    if (taxId === ANONYMOUS_NATIONAL_ID) return 'e_archive';
    const { isRegistered } = await integrator.findRecipient(taxId);
    return isRegistered ? 'e_invoice' : 'e_archive';
  }

  private queueDraft(businessId: string, draft: Invoice, kind: InvoiceKind): Promise<Invoice> {
    return this.invoices.updateInvoice(businessId, draft, async (context) => {
      const business = await requireRecord(context.store, 'businesses', businessId);
      const identity = await assignIdentity(context, business, draft, kind);
      const key = { businessId, invoiceId: draft.id };
      await this.queue.addJob(context.transaction, 'deliver-invoice', key);
      const sellerSnapshot = toSellerParty(business);
      return { ...identity, ...NO_FAILURE, sellerSnapshot, status: 'queued' };
    });
  }
}
