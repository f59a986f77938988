import { randomBytes } from 'node:crypto';
import { v7 as createId } from 'uuid';
import { describe, expect, it } from 'vitest';
import { loadDevConfig } from '../dev/devConfig.js';
import { createLoggerOptions } from '../src/http/loggerOptions.js';
import { requestCode } from './support/accounts.js';
import { createSampleLine } from './support/sampleInputs.js';
import { createIntakeMutations, createShop } from './support/shops.js';
import { setUpServer } from './support/testServer.js';

function createToken() {
  return randomBytes(16).toString('hex');
}

describe('the tracking page', () => {
  const server = setUpServer();

  function getPage(token) {
    return server.createClient().get(`/track/${token}`);
  }

  async function createTrackedOrder({
    token = createToken(),
    model = 'iPhone 13',
    estimate = null,
  } = {}) {
    const { owner } = await createShop(server);
    const [customer, device, order] = createIntakeMutations();
    Object.assign(device.input, { model, serial: 'SN48210377' });
    Object.assign(order.input, { trackingToken: token, dueDate: '2030-03-04', estimate });
    await owner.pushMutations([customer, device, order]);
    return { owner, token, workOrderId: order.input.id, customerId: customer.input.id };
  }

  /** An order of 120 lira, at a cost of 77.77, with a deposit of 20 and a note. */
  async function getReadyOrderPage() {
    const { owner, token, workOrderId, customerId } = await createTrackedOrder();
    const line = createSampleLine({ workOrderId, unitCost: 7777 });
    const payment = { id: createId(), customerId, workOrderId, amount: 2000, method: 'cash' };
    await owner.pushMutation('addWorkOrderLine', line);
    await owner.pushMutation('recordPayment', payment);
    await owner.pushMutation('addWorkOrderNote', {
      id: createId(),
      workOrderId,
      text: 'Gizli not',
    });
    await owner.pushMutation('setWorkOrderStatus', { id: workOrderId, status: 'ready' });
    return (await getPage(token).expect(200)).text;
  }

  it('shows the shop, device, steps, due date and amount due', async () => {
    expect(await getReadyOrderPage()).toMatch(
      /Usta Teknik.*iPhone 13.*Alındı.*Hazır.*Teslim edildi.*4 Mar 2030.*₺100,00/s,
    );
  });

  it('shows nothing due for a ready order with no charge', async () => {
    const { owner, token, workOrderId } = await createTrackedOrder();

    await owner.pushMutation('setWorkOrderStatus', { id: workOrderId, status: 'ready' });

    expect((await getPage(token)).text).toContain('₺0,00');
  });

  it('promises no free repair for a ready order that has only an estimate', async () => {
    const { owner, token, workOrderId } = await createTrackedOrder({ estimate: 420_000 });

    await owner.pushMutation('setWorkOrderStatus', { id: workOrderId, status: 'ready' });

    expect((await getPage(token)).text).toMatch(/Ödenecek tutar.*Belli değil/s);
  });

  it('shows no customer, serial, note or cost', async () => {
    expect(await getReadyOrderPage()).not.toMatch(/Ayla|5321112233|SN48210377|Gizli not|77,77/);
  });

  it('shows a device named <script> as plain text', async () => {
    const { text } = await getPage((await createTrackedOrder({ model: '<script>' })).token);

    expect(text).toContain('&lt;script&gt;');
    expect(text).not.toContain('<script');
  });

  it('forbids indexing and caching', async () => {
    const { headers } = await getPage((await createTrackedOrder()).token);

    expect(headers).toMatchObject({
      'x-robots-tag': 'noindex, nofollow',
      'cache-control': 'no-store',
    });
  });

  it.each(['0'.repeat(32), 'abc', '%00'])(
    'answers the unknown link %s with a page',
    async (token) => {
      const { text } = await getPage(token).expect(404).expect('Content-Type', /html/);

      expect(text).toContain('Kaydınızı henüz göremiyoruz');
    },
  );

  it('stays with its order when another business reuses the token', async () => {
    const { token } = await createTrackedOrder();
    const { text: textBefore } = await getPage(token).expect(200);

    await createTrackedOrder({ token, model: 'Galaxy A54' });

    expect((await getPage(token)).text).toBe(textBefore);
  });

  it('cannot be claimed after its business is deleted', async () => {
    const { owner, token } = await createTrackedOrder();
    const code = await requestCode(server, owner.session.account.email);
    await owner.http.post('/account/deletion').send({ code }).expect(204);

    await createTrackedOrder({ token });

    expect((await getPage(token)).status).toBe(404);
  });
});

describe('the rate limit', () => {
  const server = setUpServer();

  it('answers the 61st request of a minute with a page', async () => {
    const http = server.createClient();
    for (let index = 0; index < 60; index += 1) await http.get('/track/abc').expect(404);

    const { text } = await http.get('/track/abc').expect(429);

    expect(text).toContain('Lütfen biraz bekleyin');
  });
});

it.each(['/track/', '/TRACK/'])('logs a request to %s without its token', (prefix) => {
  const { serializers } = createLoggerOptions(loadDevConfig({})).pinoHttp;

  const loggedRequest = serializers.req({ method: 'GET', url: `${prefix}${createToken()}?a=1` });

  expect(loggedRequest).toEqual({ method: 'GET', path: '/track/:token' });
});
