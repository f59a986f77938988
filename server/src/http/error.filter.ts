import {
  Catch,
  HttpException,
  Logger,
  type ArgumentsHost,
  type ExceptionFilter,
} from '@nestjs/common';
import { DomainError } from '@tezgah/domain';
import type { Request, Response } from 'express';
import { z } from 'zod';
import type { ErrorDto } from './error.dto.js';

/** The body parser reports the limit that a body exceeded in the exception's cause. */
function describeExceededLimit({ message, cause }: HttpException): string {
  const limit = z.object({ limit: z.number() }).safeParse(cause).data?.limit;
  return limit ? `${message}: the limit is ${limit} bytes` : message;
}

function toDomainError(exception: unknown): DomainError {
  if (exception instanceof DomainError) return exception;
  if (!(exception instanceof HttpException) || exception.getStatus() >= 500) {
    return new DomainError('internal_error', 'unexpected server error', { cause: exception });
  }
  switch (exception.getStatus()) {
    case 404:
      return new DomainError('not_found', exception.message);
    case 413:
      return new DomainError('payload_too_large', describeExceededLimit(exception));
    default:
      return new DomainError('invalid_input', exception.message);
  }
}

/** Answers every failure as `{ code, message }`. */
@Catch()
export class ErrorFilter implements ExceptionFilter {
  private readonly logger = new Logger(ErrorFilter.name);

  catch(exception: unknown, host: ArgumentsHost): void {
    const { status, code, message, cause } = toDomainError(exception);
    const http = host.switchToHttp();
    // A phone that loses its connection during an upload is no fault of the server.
    const { destroyed, complete } = http.getRequest<Request>();
    if (destroyed && !complete) return;

    if (status >= 500 && cause) this.logger.error({ err: cause }, message);
    http.getResponse<Response<ErrorDto>>().status(status).json({ code, message });
  }
}
