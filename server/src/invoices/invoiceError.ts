import { DomainError, type Invoice, type InvoiceErrorCode } from '@tezgah/domain';

export type InvoiceFailure = Pick<Invoice, 'errorCode' | 'error'>;

export const NO_FAILURE: InvoiceFailure = { errorCode: null, error: null };

/** A failure that is stored on its invoice, so that every phone can show it. */
export class InvoiceError extends DomainError {
  readonly failure: InvoiceFailure;

  /** `reason` is the integrator's text. It can quote customer data, so it is not in `message`. */
  constructor(code: InvoiceErrorCode, message: string, reason: string | null = null) {
    super(code, message);
    this.failure = { errorCode: code, error: reason };
  }
}
