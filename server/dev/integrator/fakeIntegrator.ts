import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json as readJson } from 'node:stream/consumers';
import { INVOICE_KINDS } from '@tezgah/domain';
import { z } from 'zod';
import {
  createErrorReply,
  FakeIntegratorAccount,
  findFakeRecipient,
  type FakeReply,
} from './fakeIntegratorAccount.js';

const KEY_PREFIX = 'test-';

const submissionSchema = z.object({
  kind: z.enum(INVOICE_KINDS),
  uuid: z.uuid(),
  xml: z.string(),
  recipientAlias: z.string().optional(),
});

/** Returns the key that a seeded shop is given. */
export function getFakeIntegratorKey(businessId: string): string {
  return KEY_PREFIX + businessId;
}

/** A loopback HTTP server with an in-memory account for every key that starts with `test-`. */
export class FakeIntegrator {
  private readonly accountsByKey = new Map<string, FakeIntegratorAccount>();
  private readonly server = createServer((request, response) => {
    this.handleRequest(request, response).catch((error: Error) => response.destroy(error));
  });

  /** Listens on a free port and returns the `INTEGRATOR_URL`. */
  async listen(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    return this.getUrl();
  }

  getUrl(): string {
    return `http://127.0.0.1:${(this.server.address() as AddressInfo).port}`;
  }

  async close(): Promise<void> {
    this.server.close().closeAllConnections();
    await once(this.server, 'close');
  }

  getAccount(key: string): FakeIntegratorAccount {
    const account = this.accountsByKey.get(key) ?? new FakeIntegratorAccount();
    this.accountsByKey.set(key, account);
    return account;
  }

  private async handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const reply = await this.routeRequest(request);
    if (reply === 'stall') return;
    if (reply === 'drop_reply') {
      response.destroy();
      return;
    }
    response.writeHead(reply.statusCode, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(reply.body));
  }

  private async routeRequest(request: IncomingMessage): Promise<FakeReply> {
    const key = request.headers.authorization?.replace('Bearer ', '') ?? '';
    if (!key.startsWith(KEY_PREFIX)) {
      return createErrorReply('authentication', `${key} geçerli bir anahtar değil.`);
    }
    const account = this.getAccount(key);
    if (account.mode === 'unavailable') return createErrorReply('unavailable');

    const route = `${request.method} ${request.url}`;
    const [, taxId] = /^GET \/recipients\/(\d+)$/.exec(route) ?? [];
    if (taxId) return { statusCode: 200, body: findFakeRecipient(taxId) };

    const [, polledUuid] = /^GET \/invoices\/\w+\/([\w-]+)$/.exec(route) ?? [];
    if (polledUuid) return { statusCode: 200, body: account.getStatus(polledUuid) };

    const [, kind, uuid] = /^POST \/invoices\/(\w+)\/([\w-]+)\/cancel$/.exec(route) ?? [];
    if (kind && uuid) return { statusCode: 200, body: account.cancelInvoice(kind, uuid) };

    if (route !== 'POST /invoices') return { statusCode: 404, body: {} };
    return account.submitInvoice(submissionSchema.parse(await readJson(request)));
  }
}
