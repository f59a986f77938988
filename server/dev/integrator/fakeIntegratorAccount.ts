import { DAY_MS } from '@tezgah/domain';
import type {
  CancellationResult,
  IntegratorErrorKind,
  IntegratorStatus,
  InvoiceSubmission,
  Recipient,
} from '../../src/invoices/integrator/invoiceIntegrator.js';

/** How an account treats invoices; docs/invoicing.md describes each mode. */
export const FAKE_INTEGRATOR_MODES = [
  'accept',
  'reject',
  'keep_processing',
  'stall',
  'drop_reply',
  'exceed_quota',
  'unavailable',
] as const;

export type FakeReply = { statusCode: number; body: object } | 'stall' | 'drop_reply';

interface StoredInvoice {
  number: string;
  receivedAtMs: number;
  result: IntegratorStatus;
}

const REGISTERED_TAX_IDS = ['9876543217', '0012345672', '19090909018'];
const CANCELLATION_DAY_COUNT = 8;
const REJECTION_REASON = 'Alıcının adresi doğrulanamadı.';

const STATUS_CODE_BY_ERROR: Record<IntegratorErrorKind, number> = {
  authentication: 401,
  quota: 402,
  duplicate: 409,
  validation: 422,
  unavailable: 503,
};

export function createErrorReply(error: IntegratorErrorKind, reason?: string): FakeReply {
  return { statusCode: STATUS_CODE_BY_ERROR[error], body: { error, reason } };
}

export function findFakeRecipient(taxId: string): Recipient {
  return REGISTERED_TAX_IDS.includes(taxId)
    ? { isRegistered: true, alias: `urn:mail:defaultpk@${taxId}.test` }
    : { isRegistered: false };
}

/** The invoices of one key, with the rules that an integrator applies to them. */
export class FakeIntegratorAccount {
  mode: (typeof FAKE_INTEGRATOR_MODES)[number] = 'accept';
  /** Every submission that arrived, including the refused ones. */
  readonly submissions: InvoiceSubmission[] = [];
  private readonly invoicesByUuid = new Map<string, StoredInvoice>();

  submitInvoice(submission: InvoiceSubmission): FakeReply {
    this.submissions.push(submission);
    const { kind, uuid, xml, recipientAlias } = submission;
    const [, number] = /<cbc:ID>(\w{16})<\/cbc:ID>/.exec(xml) ?? [];
    if (!number) return createErrorReply('validation', 'Fatura numarası okunamadı.');
    if (kind === 'e_invoice' && !recipientAlias) {
      return createErrorReply('validation', 'Alıcı e-Fatura kullanıcısı değil.');
    }
    if (this.isDuplicate(uuid, number)) {
      return createErrorReply('duplicate', 'Bu numarayla daha önce fatura gönderilmiş.');
    }
    if (this.mode === 'exceed_quota') return createErrorReply('quota');

    const result: IntegratorStatus =
      this.mode === 'reject'
        ? { status: 'rejected', reason: REJECTION_REASON }
        : { status: 'accepted' };
    this.invoicesByUuid.set(uuid, { number, receivedAtMs: Date.now(), result });
    if (this.mode === 'stall' || this.mode === 'drop_reply') return this.mode;
    return { statusCode: 202, body: { status: 'processing' } };
  }

  getStatus(uuid: string): IntegratorStatus {
    const invoice = this.invoicesByUuid.get(uuid);
    if (!invoice) return { status: 'not_found' };
    return this.mode === 'keep_processing' ? { status: 'processing' } : invoice.result;
  }

  /** A restart empties the account, so an unknown invoice is judged by its `kind` alone. */
  cancelInvoice(kind: string, uuid: string): CancellationResult {
    if (kind === 'e_invoice') {
      const reason = 'e-Fatura, GİB portalından alıcının onayıyla iptal edilir.';
      return { status: 'refused', reason };
    }
    const invoice = this.invoicesByUuid.get(uuid);
    if (invoice && Date.now() - invoice.receivedAtMs > CANCELLATION_DAY_COUNT * DAY_MS) {
      return { status: 'refused', reason: 'Sekiz günlük iptal süresi dolmuş.' };
    }
    if (invoice) invoice.result = { status: 'cancelled' };
    return { status: 'cancelled' };
  }

  /** A rejected invoice may be sent again under its UUID and number. */
  private isDuplicate(uuid: string, number: string): boolean {
    return [...this.invoicesByUuid].some(
      ([storedUuid, invoice]) =>
        invoice.result.status !== 'rejected' && (storedUuid === uuid || invoice.number === number),
    );
  }
}
