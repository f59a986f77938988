import type { InvoiceErrorCode, InvoiceKind } from '@tezgah/domain';
import { InvoiceError } from '../invoiceError.js';

export interface Recipient {
  isRegistered: boolean;
  /** The mailbox that receives the recipient's e-invoices. */
  alias?: string;
}

export interface InvoiceSubmission {
  kind: InvoiceKind;
  uuid: string;
  xml: string;
  recipientAlias?: string;
}

export type IntegratorStatus =
  | { status: 'not_found' | 'processing' | 'accepted' | 'cancelled' }
  | { status: 'rejected'; reason: string };

export type CancellationResult = { status: 'cancelled' } | { status: 'refused'; reason: string };

/** One business's account at its integrator. Every failure is an `IntegratorError`. */
export interface InvoiceIntegrator {
  findRecipient(taxId: string): Promise<Recipient>;
  /** Resolves once the integrator has taken the invoice for processing. */
  sendInvoice(submission: InvoiceSubmission): Promise<void>;
  getInvoiceStatus(kind: InvoiceKind, uuid: string): Promise<IntegratorStatus>;
  cancelInvoice(kind: InvoiceKind, uuid: string): Promise<CancellationResult>;
}

export const INTEGRATOR_ERROR_KINDS = [
  'authentication',
  'validation',
  'duplicate',
  'quota',
  'unavailable',
] as const;
export type IntegratorErrorKind = (typeof INTEGRATOR_ERROR_KINDS)[number];

const ERROR_CODE_BY_KIND: Record<IntegratorErrorKind, InvoiceErrorCode> = {
  authentication: 'integrator_key_invalid',
  validation: 'invoice_rejected',
  duplicate: 'invoice_rejected',
  quota: 'integrator_quota_exceeded',
  unavailable: 'integrator_unavailable',
};

export class IntegratorError extends InvoiceError {
  constructor(
    readonly kind: IntegratorErrorKind,
    message: string,
    reason?: string,
  ) {
    super(ERROR_CODE_BY_KIND[kind], message, reason);
  }
}
