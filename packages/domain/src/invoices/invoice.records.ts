import type { Instant } from '../calendar/shopDay.ts';
import type { ErrorCode } from '../errors.ts';
import type { Line } from '../lines/line.records.ts';
import type { LineAmounts, LinePricing } from '../money/lineAmounts.ts';

export const INVOICE_KINDS = ['e_invoice', 'e_archive'] as const;
export type InvoiceKind = (typeof INVOICE_KINDS)[number];

export const INVOICE_REF_TYPES = ['sale', 'work_order'] as const;

export const INVOICE_STATUSES = [
  'draft',
  'queued',
  'sent',
  'accepted',
  'rejected',
  'cancelled',
] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** The reasons why an invoice has not reached its next status. */
export const INVOICE_ERROR_CODES = [
  'integrator_not_configured',
  'integrator_key_missing',
  'integrator_key_invalid',
  'integrator_quota_exceeded',
  'integrator_unavailable',
  'buyer_required',
  'invoice_prefix_in_use',
  'invoice_rejected',
] as const satisfies ErrorCode[];
export type InvoiceErrorCode = (typeof INVOICE_ERROR_CODES)[number];

/** Names the sale or work order that an invoice is for. */
export interface InvoiceRef {
  refType: (typeof INVOICE_REF_TYPES)[number];
  refId: string;
}

export interface InvoiceParty {
  name: string;
  /** A 10-digit tax number (VKN) or an 11-digit national ID (TCKN). */
  taxId: string;
  taxOffice: string | null;
  address: string | null;
  district: string;
  /** The province. */
  city: string;
  phone: string | null;
  email: string | null;
}

/** A copy of a sale's or order's line, without its cost. */
export type InvoiceLine = Pick<Line, 'id' | 'kind' | 'description' | keyof LinePricing> &
  LineAmounts;

/** What the server assigns when it issues a draft. */
export interface InvoiceIdentity {
  kind: InvoiceKind;
  number: string;
  /** The ETTN. */
  uuid: string;
  issuedAt: Instant;
  /** In Turkish, as the XML and the printed invoice state it. */
  totalInWords: string;
}

type PendingIdentity = { [Field in keyof InvoiceIdentity]: InvoiceIdentity[Field] | null };

export interface Invoice extends InvoiceRef, PendingIdentity {
  id: string;
  customerId: string | null;
  customerSnapshot: InvoiceParty;
  sellerSnapshot: InvoiceParty;
  lines: InvoiceLine[];
  /** Net, after discounts. */
  subtotal: number;
  vatTotal: number;
  total: number;
  status: InvoiceStatus;
  errorCode: InvoiceErrorCode | null;
  /** The integrator's own description of `errorCode`. */
  error: string | null;
  createdAt: Instant;
  /** The time of the last edit of the buyer. */
  updatedAt: Instant;
  /** Whether the draft was discarded. An invoice with a number is never deleted. */
  deleted: boolean;
}

export type IssuedInvoice = Invoice & InvoiceIdentity;
