import { StandardSchemaValidationPipe } from '@nestjs/common';
import { DomainError } from '@tezgah/domain';
import { z } from 'zod';

type Issues = Parameters<typeof z.prettifyError>[0]['issues'];

const MAX_REPORTED_ISSUE_COUNT = 5;

export function createValidationError(issues: Issues): DomainError {
  const message = z.prettifyError({ issues: issues.slice(0, MAX_REPORTED_ISSUE_COUNT) });
  return new DomainError('invalid_input', message);
}

export function createValidationPipe(): StandardSchemaValidationPipe {
  return new StandardSchemaValidationPipe({ exceptionFactory: createValidationError });
}
