import { getWorkOrderCode, toMarkup } from '@tezgah/domain';
import {
  createDevice,
  createWorkOrder,
  deliverWorkOrder,
} from '../../packages/domain/test/builders';
import { openOfflineClient } from '../../test/support/testClient';
import { findWorkOrderAggregate } from '../database/queries/workOrderDetail.queries';
import { createDeviceLabel } from './deviceLabel';
import { createA4IntakeReceipt } from './intakeReceipt';
import { renderQrCode } from './qrCode';
import { createServiceReport } from './serviceReport';
import { createThermalIntakeReceipt } from './thermalIntakeReceipt';

const TRACKING_TOKEN = '0123456789abcdef0123456789abcdef';

const RECEIPTS = [
  ['A4 receipt', createA4IntakeReceipt],
  ['80 mm receipt', createThermalIntakeReceipt],
];

let client;

beforeEach(async () => {
  client = await openOfflineClient();
});

async function readSource({ id }) {
  return {
    order: await client.runQuery(findWorkOrderAggregate, id),
    business: await client.getRecord('businesses', client.businessId),
    signaturePath: 'M1 2L3 4',
  };
}

describe.each([...RECEIPTS, ['label', ({ order }) => createDeviceLabel(order)]])(
  'the %s',
  (_name, createDocument) => {
    it("shows the order's code", async () => {
      const order = await createWorkOrder(client);

      expect(createDocument(await readSource(order)).html).toContain(
        `>${getWorkOrderCode(order.id)}<`,
      );
    });

    it('shows a device named <script> as plain text', async () => {
      const device = await createDevice(client, { model: '<script>' });
      const order = await createWorkOrder(client, { deviceId: device.id });

      const { html } = createDocument(await readSource(order));

      expect(html).toContain('Apple &lt;script&gt;');
      expect(html).not.toContain('<script');
    });
  },
);

describe.each(RECEIPTS)('the customer’s part of the %s', (_name, createReceipt) => {
  it('holds the tracking link as a QR code', async () => {
    const order = await createWorkOrder(client, { trackingToken: TRACKING_TOKEN });

    expect(createReceipt(await readSource(order)).html).toContain(
      toMarkup(renderQrCode(`https://tezgah.example.test/track/${TRACKING_TOKEN}`)),
    );
  });

  it("holds the shop's own terms", async () => {
    await client.saveMutation('updateBusiness', { receiptTerms: 'Arıza tespiti ücretsizdir.' });
    const order = await createWorkOrder(client);

    expect(createReceipt(await readSource(order)).html).toContain('Arıza tespiti ücretsizdir.');
  });

  it('holds the signature', async () => {
    const order = await createWorkOrder(client);

    expect(createReceipt(await readSource(order)).html).toContain('d="M1 2L3 4"');
  });
});

it('prints the warranty of a delivered order on the service report', async () => {
  client.setTime('2026-03-02T06:00:00Z');
  const { order, business } = await readSource(
    await deliverWorkOrder(client, await createWorkOrder(client)),
  );

  expect(createServiceReport(order, { business }).html).toContain(
    '6 ay süreyle, 2 Eyl 2026 tarihine kadar garantilidir',
  );
});

it('makes the 80 mm receipt longer for a text in capitals', async () => {
  const source = await readSource(await createWorkOrder(client));
  const getHeight = (fault) =>
    createThermalIntakeReceipt({ ...source, order: { ...source.order, fault } }).pageSize.height;

  expect(getHeight('Ş'.repeat(176)) - getHeight('ş'.repeat(176))).toBe(12);
});
