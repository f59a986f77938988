import { strFromU8, unzipSync } from 'fflate';
import {
  addWorkOrderLine,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
} from '../../packages/domain/test/builders';
import { countOutbox } from '../../src/database/queries/outbox.queries';
import { collectFile } from '../../src/platform/collectFile';
import { createExportFile } from '../../src/spreadsheets/export/writeExport';
import { openClient } from '../support/testClient';
import { createServerShop } from '../support/testServer';

const CREDENTIAL = { kind: 'password', secret: 'gizli-parola' };

let owner;
let technician;
let order;

beforeEach(async () => {
  const shop = await createServerShop();
  owner = await openClient(shop.owner);
  order = await createWorkOrder(owner);
  await owner.syncNow();
  technician = await openClient(shop.technician);
});

function setScreenLock(client) {
  return client.saveMutation('setScreenLock', { workOrderId: order.id, credential: CREDENTIAL });
}

async function shareScreenLock() {
  await setScreenLock(owner);
  await owner.syncNow();
  await technician.syncNow();
}

/** Searches every byte of the client's database, its free space too. */
function hasSecret({ sqlite }) {
  return [...sqlite.databases.values()].some((database) =>
    database.serialize().includes(CREDENTIAL.secret),
  );
}

it('erases a lock from a phone that did not close the order', async () => {
  await shareScreenLock();
  expect(hasSecret(technician)).toBe(true);

  await deliverWorkOrder(owner, order);
  await owner.syncNow();
  await technician.syncNow();

  expect(hasSecret(technician)).toBe(false);
});

it('erases a synced lock at once when its order is closed offline', async () => {
  await shareScreenLock();
  owner.network.disconnect();

  await deliverWorkOrder(owner, order);

  expect(hasSecret(owner)).toBe(false);
});

it('erases a queued lock when its order is cancelled offline', async () => {
  owner.network.disconnect();
  await setScreenLock(owner);

  await owner.saveMutation('cancelWorkOrder', { id: order.id });

  expect(hasSecret(owner)).toBe(false);
});

it('keeps the rejection of a lock without its secret', async () => {
  await deliverWorkOrder(owner, order);
  await owner.syncNow();

  await setScreenLock(technician);
  await technician.syncNow();

  expect(await technician.runQuery(countOutbox)).toMatchObject({ rejectedCount: 1 });
  expect(hasSecret(technician)).toBe(false);
});

it('restores the lock when the server rejects the closing', async () => {
  await shareScreenLock();
  await addWorkOrderLine(owner, order);
  await owner.saveMutation('createInvoice', {
    id: createTestId(),
    refType: 'work_order',
    refId: order.id,
  });
  await owner.syncNow();

  await technician.saveMutation('cancelWorkOrder', { id: order.id });
  await technician.syncNow();

  expect(await technician.getRecord('screenLocks', order.id)).toMatchObject({
    credential: CREDENTIAL,
  });
});

it("leaves an open order's lock out of the export", async () => {
  await setScreenLock(owner);

  const { bytes } = await collectFile(createExportFile({ read: owner.runQuery }, '2027-01-08'));

  const workbookParts = Object.values(unzipSync(bytes)).map((part) => strFromU8(part));
  expect(workbookParts.join()).not.toContain(CREDENTIAL.secret);
});
