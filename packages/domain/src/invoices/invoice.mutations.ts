import { ensureActiveCustomer } from '../customers/customerDeletion.ts';
import { DomainError } from '../errors.ts';
import { sumLineAmounts } from '../money/lineAmounts.ts';
import type { IdInput, MutationContext } from '../mutations/mutationContext.ts';
import { mergeEdit } from '../mutations/mergeEdit.ts';
import { insertRecord, requireRecord } from '../store/recordStore.ts';
import type { InvoiceRef } from './invoice.records.ts';
import {
  getCustomerBuyerDetails,
  toBuyerParty,
  toSellerParty,
  type BuyerDetails,
} from './invoiceParties.ts';
import { findInvoiceSource } from './invoiceSource.ts';
import { canEditInvoiceBuyer, findLiveInvoice, isIssuedInvoice } from './invoiceStatus.ts';

export interface InvoiceInput extends InvoiceRef {
  id: string;
  /** Completes or overrides the customer's details. */
  buyer?: BuyerDetails;
}

async function createInvoice(context: MutationContext, input: InvoiceInput): Promise<void> {
  const { store, business, occurredAt } = context;
  const { id, refType, refId } = input;
  const source = await findInvoiceSource(store, input);
  if (!source) throw new DomainError('not_found', `${refType} ${refId} does not exist`);
  if (await findLiveInvoice(store, refId)) {
    throw new DomainError('already_invoiced', `${refType} ${refId} has a live invoice`);
  }
  if (!source.isInvoiceable) {
    throw new DomainError('not_invoiceable', `${refType} ${refId} has no amount to invoice`);
  }

  const { customer, lines } = source;
  if (customer) await ensureActiveCustomer(context, customer.id);
  const buyer = { ...getCustomerBuyerDetails(customer), ...input.buyer };
  const { net, vat, gross } = sumLineAmounts(lines);
  await insertRecord(store, 'invoices', {
    id,
    kind: null,
    number: null,
    uuid: null,
    issuedAt: null,
    totalInWords: null,
    refType,
    refId,
    customerId: customer?.id ?? null,
    customerSnapshot: toBuyerParty(buyer, business),
    sellerSnapshot: toSellerParty(business),
    lines,
    subtotal: net,
    vatTotal: vat,
    total: gross,
    status: 'draft',
    errorCode: null,
    error: null,
    createdAt: occurredAt,
    updatedAt: occurredAt,
    deleted: false,
  });
}

/** Replaces the buyer. A rejected invoice becomes a draft again, and keeps its number. */
async function updateInvoiceBuyer(
  { store, business, occurredAt }: MutationContext,
  { id, buyer }: { id: string; buyer: BuyerDetails },
): Promise<void> {
  const invoice = await requireRecord(store, 'invoices', id);
  if (invoice.deleted) throw new DomainError('not_found', `invoice ${id} was discarded`);
  if (!canEditInvoiceBuyer(invoice)) {
    throw new DomainError('invoice_locked', `invoice ${id} is ${invoice.status}`);
  }
  const customerSnapshot = toBuyerParty(buyer, business);
  const edit = { customerSnapshot, status: 'draft', errorCode: null, error: null } as const;
  store.put('invoices', mergeEdit(invoice, edit, occurredAt));
}

async function discardInvoice({ store }: MutationContext, { id }: IdInput): Promise<void> {
  const invoice = await requireRecord(store, 'invoices', id);
  if (isIssuedInvoice(invoice)) {
    throw new DomainError('invoice_locked', `invoice ${id} has the number ${invoice.number}`);
  }
  store.put('invoices', { ...invoice, deleted: true });
}

export const invoiceMutations = {
  createInvoice: { permission: 'editRecords', handle: createInvoice },
  updateInvoiceBuyer: { permission: 'editRecords', handle: updateInvoiceBuyer },
  discardInvoice: { permission: 'editRecords', handle: discardInvoice },
} as const;
