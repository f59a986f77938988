import { DrizzleQueryError } from 'drizzle-orm';
import type { Params } from 'nestjs-pino';
import type { SerializedRequest, SerializedResponse } from 'pino';
import type { Config } from '../config/config.js';

/** A failed query's message lists its parameters, so only its cause is logged. */
function serializeError({ raw }: { raw?: unknown }): object {
  const error = raw instanceof DrizzleQueryError ? raw.cause : raw;
  return error instanceof Error ? { type: error.name, stack: error.stack } : { type: typeof error };
}

/** Drops the query string and the token of a tracking link. Routes match in any case. */
function redactUrl(url: string): string {
  return url.replace(/\?.*/, '').replace(/\/track\/.*/i, '/track/:token');
}

/** Logs an allowlist of fields: headers, bodies and query strings can hold tokens or personal data. */
export function createLoggerOptions(config: Config): Params {
  return {
    pinoHttp: {
      level: config.LOG_LEVEL,
      serializers: {
        req: ({ method, url }: SerializedRequest) => ({ method, path: redactUrl(url) }),
        res: ({ statusCode }: SerializedResponse) => ({ statusCode }),
        err: serializeError,
      },
    },
  };
}
