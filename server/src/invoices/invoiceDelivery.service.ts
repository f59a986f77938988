import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import {
  isIssuedInvoice,
  isPendingInvoice,
  type Invoice,
  type IssuedInvoice,
} from '@tezgah/domain';
import { IntegratorAccountService } from './integrator/integratorAccount.service.js';
import { IntegratorError, type InvoiceIntegrator } from './integrator/invoiceIntegrator.js';
import { InvoiceRepository, type InvoiceKey } from './invoice.repository.js';
import { InvoiceError, NO_FAILURE, type InvoiceFailure } from './invoiceError.js';
import { InvoiceQueue, type JobResult } from './invoiceQueue.js';
import { createInvoiceXml } from './ubl/invoiceXml.js';

type DeliveryState = Pick<Invoice, 'status'> & InvoiceFailure;

const SENT_STATE: DeliveryState = { status: 'sent', ...NO_FAILURE };

/** A duplicate is this invoice's own earlier submission, or another invoice with its number. */
async function isOwnDuplicate(
  integrator: InvoiceIntegrator,
  { kind, uuid }: IssuedInvoice,
): Promise<boolean> {
  const { status } = await integrator.getInvoiceStatus(kind, uuid);
  return status !== 'not_found' && status !== 'rejected';
}

async function submitInvoice(
  integrator: InvoiceIntegrator,
  invoice: IssuedInvoice,
): Promise<DeliveryState> {
  const { kind, uuid, customerSnapshot } = invoice;
  try {
    const recipient =
      kind === 'e_invoice' ? await integrator.findRecipient(customerSnapshot.taxId) : null;
    const xml = createInvoiceXml(invoice);
    await integrator.sendInvoice({ kind, uuid, xml, recipientAlias: recipient?.alias });
    return SENT_STATE;
  } catch (error) {
    // Without a reply, the integrator may have taken the invoice all the same.
    if (!(error instanceof IntegratorError) || error.kind === 'unavailable') throw error;
    if (error.kind === 'duplicate' && (await isOwnDuplicate(integrator, invoice)))
      return SENT_STATE;
    return { status: 'rejected', ...error.failure };
  }
}

/** Asks before every send, so that a lost reply or a killed server never issues twice. */
async function fetchNextState(
  integrator: InvoiceIntegrator,
  invoice: IssuedInvoice,
): Promise<DeliveryState> {
  const reply = await integrator.getInvoiceStatus(invoice.kind, invoice.uuid);
  switch (reply.status) {
    case 'not_found':
      return submitInvoice(integrator, invoice);
    case 'processing':
      return SENT_STATE;
    case 'rejected':
      // For a queued invoice, this is the rejection that the user is retrying.
      if (invoice.status === 'queued') return submitInvoice(integrator, invoice);
      return { status: 'rejected', errorCode: 'invoice_rejected', error: reply.reason };
    case 'accepted':
    case 'cancelled':
      return { status: reply.status, ...NO_FAILURE };
  }
}

/** Takes an invoice from `queued` through `sent` to the integrator's result. */
@Injectable()
export class InvoiceDeliveryService implements OnApplicationBootstrap {
  constructor(
    private readonly accounts: IntegratorAccountService,
    private readonly invoices: InvoiceRepository,
    private readonly queue: InvoiceQueue,
  ) {}

  onApplicationBootstrap(): Promise<void> {
    return this.queue.startWorker('deliver-invoice', (key) => this.advanceDelivery(key));
  }

  /** Sends the invoice or polls its status, once. */
  async advanceDelivery(key: InvoiceKey): Promise<JobResult> {
    const invoice = await this.invoices.findInvoice(key);
    if (!invoice || !isIssuedInvoice(invoice) || !isPendingInvoice(invoice)) return 'done';

    const state = await this.getNextState(key.businessId, invoice);
    const storedInvoice = await this.invoices.updateInvoice(key.businessId, invoice, () => state);
    return isPendingInvoice(storedInvoice) ? 'repeat' : 'done';
  }

  private async getNextState(businessId: string, invoice: IssuedInvoice): Promise<DeliveryState> {
    try {
      return await fetchNextState(await this.accounts.getIntegrator(businessId), invoice);
    } catch (error) {
      if (!(error instanceof InvoiceError)) throw error;
      return { status: invoice.status, ...error.failure };
    }
  }
}
