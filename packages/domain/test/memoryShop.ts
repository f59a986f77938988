import { applyMutation, BufferedRecordStore, initializeBusiness } from '../src/index.ts';
import { createTestId } from './builders.ts';

/** A Monday, at 09:00 in Istanbul. */
const CREATED_AT = '2026-03-02T06:00:00.000Z';

const EMPTY_READER = { get: async () => undefined, list: async () => [] };

const BUSINESS_DETAILS = {
  name: 'Çınar Elektronik',
  taxId: '1234567890',
  taxOffice: 'Konak',
  address: 'Fevzipaşa Bulvarı No: 7',
  district: 'Konak',
  city: 'İzmir',
  phone: null,
  invoicePrefix: 'CNR',
};

/**
 * Returns the owner's client of a new shop that lives in memory, with the client of a `technician`
 * on the same records. Their clock stands still until `setTime` moves it, also backwards.
 */
export function createMemoryShop() {
  const store = new BufferedRecordStore(EMPTY_READER);
  const businessId = createTestId();
  const environment = { store, businessId, createId: createTestId };
  let occurredAt = CREATED_AT;

  const createClient = (memberId) => ({
    businessId,
    memberId,
    store,
    saveMutation: (name, input) =>
      applyMutation({ ...environment, memberId }, { id: createTestId(), name, input, occurredAt }),
    getRecord: (table, id) => store.get(table, id),
    /** Lists the records in the order of their creation. */
    listRecords: async (table) =>
      store.getChanges().find((changes) => changes.table === table)?.records ?? [],
    setTime: (instant) => {
      occurredAt = new Date(instant).toISOString();
    },
  });
  const [owner, technician] = [createClient(createTestId()), createClient(createTestId())];

  initializeBusiness(
    { ...environment, memberId: owner.memberId },
    {
      details: BUSINESS_DETAILS,
      owner: { userId: createTestId(), name: 'Hakan Usta' },
      trialStart: CREATED_AT,
      createdAt: CREATED_AT,
    },
  );
  store.put('members', {
    id: technician.memberId,
    userId: createTestId(),
    role: 'technician',
    name: 'Can Aydın',
    active: true,
    updatedAt: CREATED_AT,
  });
  return { ...owner, technician };
}
