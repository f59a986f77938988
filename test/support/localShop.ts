import { BufferedRecordStore, DAY_MS, initializeBusiness } from '@tezgah/domain';
import { Database } from '../../src/database/database';
import { putSyncState } from '../../src/database/queries/syncState.queries';
import { SqliteRecordReader } from '../../src/database/recordReader';
import { putRecords } from '../../src/database/recordWriter';
import { createId } from '../../src/platform/createId';
import { getDatabaseName } from '../../src/sync/workspace';

const BUSINESS_DETAILS = {
  name: 'Usta Teknik',
  taxId: '1234567890',
  taxOffice: 'Kadıköy',
  address: 'Söğütlüçeşme Cad. No: 42/A',
  district: 'Kadıköy',
  city: 'İstanbul',
  phone: '+902163304242',
  invoicePrefix: 'UST',
};

/** Stores a new shop in `sqlite` as a first sync would, with no server, and returns its session. */
export async function createLocalShop(sqlite, { role = 'owner', trialAgeDays = 0 } = {}) {
  const [userId, businessId, ownerId, technicianId] = [
    createId(),
    createId(),
    createId(),
    createId(),
  ];
  const membership = { businessId, memberId: role === 'owner' ? ownerId : technicianId };
  const createdAt = new Date(Date.now() - trialAgeDays * DAY_MS).toISOString();
  const database = new Database(await sqlite.openDatabase(getDatabaseName(membership.memberId)));
  await database.migrate();

  await database.write(async (executor) => {
    const store = new BufferedRecordStore(new SqliteRecordReader(executor));
    initializeBusiness(
      { store, businessId, memberId: ownerId, createId },
      {
        details: BUSINESS_DETAILS,
        owner: { userId, name: 'Hakan Usta' },
        trialStart: createdAt,
        createdAt,
      },
    );
    store.put('members', {
      id: technicianId,
      userId,
      role: 'technician',
      name: 'Can Aydın',
      active: true,
      updatedAt: createdAt,
    });
    for (const { table, records } of store.getChanges()) await putRecords(executor, table, records);
    await putSyncState(executor, {
      cursor: '',
      syncedAt: createdAt,
      clockOffsetMs: 0,
      clockFloor: createdAt,
      publicUrl: 'https://tezgah.example.test',
    });
  });

  return {
    accessToken: 'unused',
    refreshToken: 'unused',
    account: {
      userId,
      email: 'usta@example.test',
      hasPassword: false,
      isDeactivated: false,
      membership,
    },
  };
}
