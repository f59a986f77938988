import { createTestId, createWorkOrder } from '../../packages/domain/test/builders';
import { findFileBytes, listPendingUploads } from '../../src/database/queries/attachment.queries';
import { answerWithStatus, passRequest } from '../support/networkFaults';
import { TEST_PHOTO } from '../support/testCamera';
import { openClient } from '../support/testClient';
import { createServerShop } from '../support/testServer';

let shop;
let owner;
let order;

beforeEach(async () => {
  shop = await createServerShop();
  owner = await openClient(shop.owner);
  order = await createWorkOrder(owner);
  await owner.syncNow();
});

async function addPhoto(
  client,
  { id = createTestId(), workOrderId = order.id, bytes = TEST_PHOTO } = {},
) {
  const draft = { name: 'addAttachment', input: { id, workOrderId, kind: 'photo' } };
  await client.workspace.saveMutations([draft], [{ id, bytes }]);
  return id;
}

async function syncAndUpload(client) {
  await client.syncNow();
  await client.workspace.uploadScheduler.requestSync();
}

it('keeps no file when its mutation is refused on the phone', async () => {
  const id = createTestId();

  await expect(addPhoto(owner, { id, workOrderId: createTestId() })).rejects.toMatchObject({
    code: 'not_found',
  });

  expect(await owner.runQuery(findFileBytes, id)).toBeUndefined();
});

it('uploads after a restart the file that was saved offline', async () => {
  owner.network.disconnect();
  const id = await addPhoto(owner);
  await owner.workspace.close();

  await syncAndUpload(await openClient(shop.owner, { sqlite: owner.sqlite }));

  const technician = await openClient(shop.technician);
  expect(await technician.workspace.loadFile(id)).toEqual(TEST_PHOTO);
});

it('syncs records while an upload is stalled', async () => {
  const stalledUpload = new Promise((resolveStall) => {
    owner.network.handleRequest = async (request, sendRequest) => {
      if (request.method === 'put') await new Promise(resolveStall);
      return sendRequest(request);
    };
  });
  await addPhoto(owner);
  const resumeUpload = await stalledUpload;

  const { id } = await createWorkOrder(owner);
  await owner.syncNow();
  resumeUpload();

  expect(await owner.getRecord('workOrders', id)).toMatchObject({ number: 2 });
});

it('tries a failed upload again on the next run', async () => {
  owner.network.handleRequest = answerWithStatus('/attachments', 503);
  await addPhoto(owner);
  await syncAndUpload(owner);
  owner.network.handleRequest = passRequest;

  await syncAndUpload(owner);

  expect(await owner.runQuery(listPendingUploads)).toEqual([]);
});

it('keeps a refused file with its cause, and uploads the next one', async () => {
  const id = await addPhoto(owner, { bytes: Uint8Array.of(1, 2, 3) });
  await addPhoto(owner);

  await syncAndUpload(owner);

  expect(await owner.runQuery(listPendingUploads)).toMatchObject([
    { id, errorCode: 'not_an_image' },
  ]);
});

it('keeps the file of a photo that the server rejects as the eleventh', async () => {
  const technician = await openClient(shop.technician);
  for (let index = 0; index < 10; index += 1) await addPhoto(owner);
  await owner.syncNow();

  const id = await addPhoto(technician);
  await syncAndUpload(technician);

  expect(await technician.getRecord('attachments', id)).toBeUndefined();
  expect(await technician.runQuery(findFileBytes, id)).toHaveLength(8);
});

it('tells another phone that a file has not been uploaded yet', async () => {
  owner.network.handleRequest = answerWithStatus('/attachments', 503);
  const id = await addPhoto(owner);
  await owner.syncNow();

  const technician = await openClient(shop.technician);

  await expect(technician.workspace.loadFile(id)).rejects.toMatchObject({
    code: 'file_not_uploaded',
  });
});

it('reads a downloaded file offline', async () => {
  const id = await addPhoto(owner);
  await syncAndUpload(owner);
  const technician = await openClient(shop.technician);
  await technician.workspace.loadFile(id);

  technician.network.disconnect();

  expect(await technician.workspace.loadFile(id)).toHaveLength(8);
});

it('deletes the file of a removed photo from the phone', async () => {
  const id = await addPhoto(owner);

  await owner.saveMutation('removeAttachment', { id });
  await syncAndUpload(owner);

  expect(await owner.runQuery(findFileBytes, id)).toBeUndefined();
});
