import { MAX_NOTE_LENGTH, toStorableText, type InvoiceKind } from '@tezgah/domain';
import { z } from 'zod';
import {
  INTEGRATOR_ERROR_KINDS,
  IntegratorError,
  type CancellationResult,
  type IntegratorStatus,
  type InvoiceIntegrator,
  type InvoiceSubmission,
  type Recipient,
} from './invoiceIntegrator.js';

interface IntegratorConnection {
  baseUrl: string;
  key: string;
  timeoutMs: number;
}

interface IntegratorRequest {
  method: 'GET' | 'POST';
  path: string;
  body?: object;
}

const reasonSchema = z.string().transform((text) => toStorableText(text.slice(0, MAX_NOTE_LENGTH)));
const recipientSchema = z.object({ isRegistered: z.boolean(), alias: z.string().optional() });
const acknowledgementSchema = z.object({ status: z.literal('processing') });
const statusSchema = z.discriminatedUnion('status', [
  z.object({ status: z.enum(['not_found', 'processing', 'accepted', 'cancelled']) }),
  z.object({ status: z.literal('rejected'), reason: reasonSchema }),
]);
const cancellationSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('cancelled') }),
  z.object({ status: z.literal('refused'), reason: reasonSchema }),
]);
const errorSchema = z.object({
  error: z.enum(INTEGRATOR_ERROR_KINDS),
  reason: reasonSchema.optional(),
});

/** A reply outside the contract says nothing about the invoice, so it counts as no reply. */
function parseReply<Reply>(schema: z.ZodType<Reply>, response: Response, body: unknown): Reply {
  const result = schema.safeParse(body);
  if (result.success) return result.data;
  throw new IntegratorError(
    'unavailable',
    `the integrator's ${response.status} reply is malformed`,
  );
}

/** Speaks the HTTP contract of docs/invoicing.md. */
export class HttpInvoiceIntegrator implements InvoiceIntegrator {
  constructor(private readonly connection: IntegratorConnection) {}

  findRecipient(taxId: string): Promise<Recipient> {
    return this.callOperation({ method: 'GET', path: `/recipients/${taxId}` }, recipientSchema);
  }

  async sendInvoice(body: InvoiceSubmission): Promise<void> {
    await this.callOperation({ method: 'POST', path: '/invoices', body }, acknowledgementSchema);
  }

  getInvoiceStatus(kind: InvoiceKind, uuid: string): Promise<IntegratorStatus> {
    return this.callOperation({ method: 'GET', path: `/invoices/${kind}/${uuid}` }, statusSchema);
  }

  cancelInvoice(kind: InvoiceKind, uuid: string): Promise<CancellationResult> {
    const path = `/invoices/${kind}/${uuid}/cancel`;
    return this.callOperation({ method: 'POST', path }, cancellationSchema);
  }

  private async callOperation<Reply>(
    request: IntegratorRequest,
    replySchema: z.ZodType<Reply>,
  ): Promise<Reply> {
    const { response, body } = await this.fetchJson(request);
    if (response.ok) return parseReply(replySchema, response, body);

    const { error, reason } = parseReply(errorSchema, response, body);
    // The reason is synced to every phone, and an integrator may quote the key in it.
    const redactedReason = reason?.replaceAll(this.connection.key, '***');
    throw new IntegratorError(error, `the integrator reported the error ${error}`, redactedReason);
  }

  private async fetchJson({
    method,
    path,
    body,
  }: IntegratorRequest): Promise<{ response: Response; body: unknown }> {
    const { baseUrl, key, timeoutMs } = this.connection;
    try {
      const response = await fetch(baseUrl.replace(/\/$/, '') + path, {
        method,
        headers: { Authorization: `Bearer ${key}`, 'Content-Type': 'application/json' },
        body: body && JSON.stringify(body),
        redirect: 'error',
        signal: AbortSignal.timeout(timeoutMs),
      });
      return { response, body: await response.json() };
    } catch (error) {
      const errorName = error instanceof Error ? error.name : typeof error;
      throw new IntegratorError('unavailable', `the integrator sent no JSON reply: ${errorName}`);
    }
  }
}
