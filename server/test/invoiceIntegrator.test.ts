import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, it, vi } from 'vitest';
import { FakeIntegrator } from '../dev/integrator/fakeIntegrator.js';
import { HttpInvoiceIntegrator } from '../src/invoices/integrator/httpInvoiceIntegrator.js';
import { decryptSecret, encryptSecret } from '../src/invoices/integrator/secretEncryption.js';

const fakeIntegrator = new FakeIntegrator();

beforeAll(() => fakeIntegrator.listen());
afterAll(() => fakeIntegrator.close());
afterEach(() => vi.useRealTimers());

function connectAccount({ key = `test-${randomUUID()}`, timeoutMs = 10_000 } = {}) {
  return {
    account: fakeIntegrator.getAccount(key),
    integrator: new HttpInvoiceIntegrator({ baseUrl: fakeIntegrator.getUrl(), key, timeoutMs }),
  };
}

function createSubmission() {
  return { kind: 'e_archive', uuid: randomUUID(), xml: '<cbc:ID>UST2026000000001</cbc:ID>' };
}

it('reports a send that exceeds the timeout as unavailable', async () => {
  const { account, integrator } = connectAccount({ timeoutMs: 50 });
  account.mode = 'stall';

  await expect(integrator.sendInvoice(createSubmission())).rejects.toMatchObject({
    kind: 'unavailable',
  });
});

it('reports a reply outside the contract as unavailable', async () => {
  const { account, integrator } = connectAccount();
  vi.spyOn(account, 'getStatus').mockReturnValue({ status: 'approved' });

  await expect(integrator.getInvoiceStatus('e_archive', randomUUID())).rejects.toMatchObject({
    kind: 'unavailable',
  });
});

it('reports a second send as a duplicate', async () => {
  const { integrator } = connectAccount();
  const submission = createSubmission();
  await integrator.sendInvoice(submission);

  await expect(integrator.sendInvoice(submission)).rejects.toMatchObject({ kind: 'duplicate' });
});

it('removes the key from a reason that quotes it', async () => {
  const { integrator } = connectAccount({ key: 'revoked-key' });

  await expect(integrator.findRecipient('1234567890')).rejects.toMatchObject({
    failure: { errorCode: 'integrator_key_invalid', error: '*** geçerli bir anahtar değil.' },
  });
});

it('returns the refusal to cancel an e-archive invoice after eight days', async () => {
  const { integrator } = connectAccount();
  const submission = createSubmission();
  vi.setSystemTime('2026-06-01T09:00:00Z');
  await integrator.sendInvoice(submission);

  vi.setSystemTime('2026-06-09T09:00:01Z');

  expect(await integrator.cancelInvoice('e_archive', submission.uuid)).toEqual({
    status: 'refused',
    reason: 'Sekiz günlük iptal süresi dolmuş.',
  });
});

it('cannot decrypt one business’s key for another', () => {
  const encryptionKey = 'ab'.repeat(32);
  const encryptedKey = encryptSecret('test-key', { encryptionKey, businessId: 'first' });

  expect(() => decryptSecret(encryptedKey, { encryptionKey, businessId: 'second' })).toThrow(
    'unable to authenticate',
  );
});
