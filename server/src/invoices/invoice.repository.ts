import { isDeepStrictEqual } from 'node:util';
import { Injectable } from '@nestjs/common';
import {
  DomainError,
  requireRecord,
  type Business,
  type Invoice,
  type RecordStore,
} from '@tezgah/domain';
import { Database, type Executor } from '../database/database.js';
import { RecordRepository } from '../records/record.repository.js';
import { writeRecords } from '../records/writeRecords.js';
import { NO_FAILURE } from './invoiceError.js';

export interface InvoiceKey {
  businessId: string;
  invoiceId: string;
}

/** What a writer works with while it holds the business's lock. */
export interface WriteContext {
  transaction: Executor;
  store: RecordStore;
}

/** A failure that a concurrent attempt has recorded does not make this attempt stale. */
function isSameState(left: Invoice, right: Invoice): boolean {
  return isDeepStrictEqual({ ...left, ...NO_FAILURE }, { ...right, ...NO_FAILURE });
}

@Injectable()
export class InvoiceRepository {
  constructor(private readonly database: Database) {}

  /** Returns null for a discarded draft, and after the business has been erased. */
  async findInvoice({ businessId, invoiceId }: InvoiceKey): Promise<Invoice | null> {
    const invoice = await this.createReader(businessId).get('invoices', invoiceId);
    return invoice && !invoice.deleted ? invoice : null;
  }

  async requireInvoice(key: InvoiceKey): Promise<Invoice> {
    const invoice = await this.findInvoice(key);
    if (!invoice) throw new DomainError('not_found', `invoice ${key.invoiceId} does not exist`);
    return invoice;
  }

  requireBusiness(businessId: string): Promise<Business> {
    return requireRecord(this.createReader(businessId), 'businesses', businessId);
  }

  /**
   * Compare-and-set: applies `getChanges` only if the stored invoice still equals `expectedInvoice`,
   * and returns the stored invoice. Callers can therefore wait for the integrator without the lock.
   */
  updateInvoice(
    businessId: string,
    expectedInvoice: Invoice,
    getChanges: (context: WriteContext) => Promise<Partial<Invoice>> | Partial<Invoice>,
  ): Promise<Invoice> {
    return this.database.orm.transaction((transaction) =>
      writeRecords(transaction, businessId, async (store) => {
        const invoice = await requireRecord(store, 'invoices', expectedInvoice.id);
        if (!isSameState(invoice, expectedInvoice)) return invoice;

        const changedInvoice = { ...invoice, ...(await getChanges({ transaction, store })) };
        if (!isDeepStrictEqual(changedInvoice, invoice)) store.put('invoices', changedInvoice);
        return changedInvoice;
      }),
    );
  }

  private createReader(businessId: string): RecordRepository {
    return new RecordRepository(this.database.orm, businessId);
  }
}
