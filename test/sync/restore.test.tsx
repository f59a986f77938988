import { act, screen, waitFor } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';
import { createCustomer, createSale, recordPayment } from '../../packages/domain/test/builders';
import { countOutbox, listOutbox } from '../../src/database/queries/outbox.queries';
import { readTables } from '../../src/spreadsheets/import/readTables';
import { restartSync, startSession } from '../../src/store/session.thunks';
import { setUpRestorableServer } from '../support/restorableServer';
import { openClient } from '../support/testClient';
import { createOnlinePhone, renderApp } from '../support/testPhone';
import { pressControl } from '../support/userActions';

const ARCHIVE_NAME = 'tezgah-archive-1.db';

const server = setUpRestorableServer();

/** Returns a phone with one customer in the backup, one that the restore lost, and one unsent. */
async function createPhoneAheadOfServer({ role = 'owner', isEpochRenewed = true } = {}) {
  const shop = await server.createShop();
  const phone = await createOnlinePhone(shop[role], { apiUrl: server.getUrl() });
  await createCustomer(phone, { name: 'Yedekte' });
  await phone.syncNow();
  const dump = server.dumpDatabase();
  const lostCustomer = await createCustomer(phone, { name: 'Kayıp' });
  await createSale(phone);
  await phone.syncNow();

  server.restoreDatabase(dump);
  if (isEpochRenewed) server.renewEpochs('--skip', '100');
  await createCustomer(phone, { name: 'Bekleyen' });
  await phone.syncNow();
  const restartPhoneSync = () => phone.store.dispatch(restartSync(shop[role].account));
  return { shop, phone, lostCustomer, restartPhoneSync };
}

function openNewClient(session) {
  return openClient(session, { network: server.createNetwork() });
}

async function listCustomerNames(client) {
  return (await client.listRecords('customers')).map(({ name }) => name);
}

async function readSharedCells({ platform }) {
  await waitFor(() => expect(platform.files.shareFile).toHaveBeenCalled());
  const [{ name, bytes }] = platform.files.shareFile.mock.lastCall;
  const tables = await readTables({ name, byteCount: bytes.length, readBytes: async () => bytes });
  return JSON.stringify(tables);
}

describe('a phone that meets a restored server', () => {
  it.each([
    ['after the epoch is renewed', true],
    ['if nobody has renewed the epoch', false],
  ])('pushes nothing and keeps its records %s', async (_title, isEpochRenewed) => {
    const { shop, phone } = await createPhoneAheadOfServer({ isEpochRenewed });

    expect(await listCustomerNames(phone)).toEqual(['Yedekte', 'Kayıp', 'Bekleyen']);
    expect(await listCustomerNames(await openNewClient(shop.technician))).toEqual(['Yedekte']);
  });

  it('notices the restore after an upgrade that pulls everything again', async () => {
    const { phone } = await createPhoneAheadOfServer();
    await phone.runQuery((executor) =>
      executor.run(sql`update sync_states set schema_signature = 'earlier'`),
    );

    await phone.syncNow();

    expect(phone.store.getState().sync.errorCode).toBe('epoch_changed');
  });

  it('starts an unfinished first sync over without asking', async () => {
    const { phone } = await createPhoneAheadOfServer();
    await phone.runQuery((executor) => executor.run(sql`update sync_states set synced_at = null`));

    await phone.syncNow();

    expect(await listCustomerNames(phone)).toEqual(['Yedekte', 'Bekleyen']);
  });

  it('says so, and syncs afresh with its queue when the user continues', async () => {
    const { shop, phone } = await createPhoneAheadOfServer();
    await renderApp(phone);

    await pressControl('Sunucu yedekten geri yüklendi · 1 kayıt bekliyor');
    await pressControl('Kopyayı sakla ve eşitle');

    await screen.findByRole('button', { name: /Her şey güncel/ });
    expect(await listCustomerNames(phone)).toEqual(['Yedekte', 'Bekleyen']);
    expect(await listCustomerNames(await openNewClient(shop.technician))).toEqual([
      'Yedekte',
      'Bekleyen',
    ]);
  });
});

describe('syncing afresh', () => {
  it('never repeats the number of a lost sale', async () => {
    const { phone, restartPhoneSync } = await createPhoneAheadOfServer();
    await createSale(phone);

    await restartPhoneSync();

    expect(await phone.listRecords('sales')).toMatchObject([{ number: 101 }]);
  });

  it('keeps a payment by a lost customer visible as rejected', async () => {
    const { phone, lostCustomer, restartPhoneSync } = await createPhoneAheadOfServer();
    await recordPayment(phone, { customerId: lostCustomer.id, amount: 50_000 });

    await restartPhoneSync();

    expect(await phone.runQuery(listOutbox, 'rejected', { limit: 10, offset: 0 })).toMatchObject([
      { errorCode: 'not_found', mutation: { input: { amount: 50_000 } } },
    ]);
  });

  it('does not start while the server is out of reach', async () => {
    const { phone, restartPhoneSync } = await createPhoneAheadOfServer();
    phone.network.disconnect();

    await restartPhoneSync();

    expect(await listCustomerNames(phone)).toEqual(['Yedekte', 'Kayıp', 'Bekleyen']);
  });

  it('keeps the records and the queue when the phone has no room for the archive', async () => {
    const { phone, restartPhoneSync } = await createPhoneAheadOfServer();
    const archive = await phone.platform.sqlite.openDatabase(ARCHIVE_NAME);
    await archive.executeScript('pragma max_page_count = 1');

    await expect(restartPhoneSync()).rejects.toMatchObject({ code: 'storage_full' });

    expect(await listCustomerNames(phone)).toEqual(['Yedekte', 'Kayıp', 'Bekleyen']);
    expect(await phone.runQuery(countOutbox)).toEqual({ pendingCount: 1, rejectedCount: 0 });
  });
});

describe('the archive', () => {
  async function showArchive(role) {
    const { shop, phone, restartPhoneSync } = await createPhoneAheadOfServer({ role });
    await restartPhoneSync();
    const restartedPhone = await phone.restartApp();
    await renderApp(restartedPhone, 'Sync');
    await screen.findByText('Geri yükleme öncesi kayıtlar');
    return { shop, phone: restartedPhone };
  }

  it('gives the owner a workbook with the lost records', async () => {
    const { phone } = await showArchive('owner');

    await pressControl('Dışa aktar');

    expect(await readSharedCells(phone)).toContain('"Kayıp"');
  });

  it('is exported from a technician’s phone only once the owner signs in there', async () => {
    const { shop, phone } = await showArchive('technician');
    expect(screen.queryByRole('button', { name: 'Dışa aktar' })).toBeNull();

    await act(() => phone.store.dispatch(startSession(shop.owner)));
    await pressControl(/Her şey güncel/);
    await pressControl('Dışa aktar');

    expect(await readSharedCells(phone)).toContain('"Kayıp"');
  });

  it('is deleted after one question', async () => {
    const { phone } = await showArchive('owner');
    await pressControl('Sil');

    await pressControl('Kopyayı sil');

    await waitFor(() =>
      expect(screen.queryByText('Geri yükleme öncesi kayıtlar')).not.toBeOnTheScreen(),
    );
    expect(phone.platform.sqlite.databases.has(ARCHIVE_NAME)).toBe(false);
  });
});
