import { IncomingMessage } from 'node:http';
import { Socket } from 'node:net';
import { Logger } from '@nestjs/common';
import { afterEach, expect, it, vi } from 'vitest';
import { ErrorFilter } from './error.filter.js';

afterEach(() => vi.restoreAllMocks());

function countLoggedErrors({ isBodyComplete }) {
  const logError = vi.spyOn(Logger.prototype, 'error').mockReturnValue();
  const request = Object.assign(new IncomingMessage(new Socket()), { complete: isBodyComplete });
  const response = { status: () => response, json: () => response };
  request.destroy();

  new ErrorFilter().catch(new Error('failed'), {
    switchToHttp: () => ({ getRequest: () => request, getResponse: () => response }),
  });
  return logError.mock.calls.length;
}

it('logs no error for an upload whose connection was lost', () => {
  expect(countLoggedErrors({ isBodyComplete: false })).toBe(0);
});

it('logs an unexpected error of a request that arrived whole', () => {
  expect(countLoggedErrors({ isBodyComplete: true })).toBe(1);
});
