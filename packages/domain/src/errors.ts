/** Every error code with its HTTP status. The phone's catalogue words each code. */
const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  already_exists: 409,
  epoch_changed: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,

  wrong_code: 401,
  code_expired: 401,
  wrong_credentials: 401,
  mail_unavailable: 503,

  read_only: 402,
  setup_required: 403,
  member_inactive: 403,
  already_member: 409,
  invitation_not_found: 404,
  billing_not_configured: 503,

  amount_too_large: 422,
  too_many_lines: 422,
  customer_required: 422,
  customer_has_balance: 409,
  customer_has_open_order: 409,
  device_has_open_order: 409,
  order_closed: 409,
  invalid_status_change: 409,
  payment_required: 409,
  return_exceeds_sale: 422,
  expense_limit_exceeded: 403,
  void_not_allowed: 403,
  not_voidable: 409,

  too_many_photos: 422,
  file_too_large: 413,
  not_an_image: 415,
  file_not_uploaded: 404,

  customer_has_invoice: 409,
  order_invoiced: 409,
  already_invoiced: 409,
  not_invoiceable: 422,
  buyer_incomplete: 422,
  buyer_required: 422,
  invoice_locked: 409,
  invoice_rejected: 422,
  invoice_prefix_in_use: 409,
  integrator_not_configured: 503,
  integrator_key_missing: 409,
  integrator_key_invalid: 422,
  integrator_quota_exceeded: 409,
  integrator_unavailable: 503,

  speech_not_configured: 503,
  speech_unavailable: 503,
  invalid_audio: 422,
  recording_too_long: 413,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(STATUS_BY_ERROR_CODE, value);
}

/** An expected refusal. `code` is shown to the user in their language; `message` is for logs. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly status: number;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'DomainError';
    this.code = code;
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}
