import { DomainError, type ErrorCode } from '@tezgah/domain';
import { DrizzleQueryError } from 'drizzle-orm';

/** The domain's codes, and the failures that only a phone can have. */
export type AppErrorCode =
  | ErrorCode
  | 'network_unavailable'
  | 'timeout'
  | 'storage_full'
  | 'link_unavailable'
  | 'unexpected';

export class AppError extends Error {
  readonly code: AppErrorCode;

  constructor(code: AppErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'AppError';
    this.code = code;
  }
}

/** Returns the code to show for `error`. An error with no code is a defect, and is logged. */
export function toErrorCode(error: unknown): AppErrorCode {
  if (error instanceof AppError || error instanceof DomainError) return error.code;
  // A failed query's message lists its parameters, which can hold a screen lock.
  console.error(error instanceof DrizzleQueryError ? error.cause : error);
  return 'unexpected';
}

export function isConnectionError(code: AppErrorCode | null): boolean {
  return code === 'network_unavailable' || code === 'timeout';
}
