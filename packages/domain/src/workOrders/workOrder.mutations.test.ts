import {
  createCustomer,
  createDevice,
  createTestId,
  createWorkOrder,
  deliverWorkOrder,
  payWorkOrder,
} from '../../test/builders.ts';
import { createMemoryShop } from '../../test/memoryShop.ts';

let shop;

beforeEach(() => {
  shop = createMemoryShop();
});

describe('createWorkOrder', () => {
  it('starts as received, with no number', async () => {
    expect(await createWorkOrder(shop)).toMatchObject({ status: 'received', number: null });
    expect(await shop.listRecords('workOrderEvents')).toMatchObject([{ kind: 'created' }]);
  });

  it('posts nothing for an estimate', async () => {
    const workOrder = await createWorkOrder(shop, { estimate: 420_000 });

    expect(workOrder).toMatchObject({ estimate: 420_000, total: 0 });
    expect(await shop.listRecords('ledgerEntries')).toEqual([]);
  });

  it("refuses another customer's device", async () => {
    const input = {
      id: createTestId(),
      customerId: (await createCustomer(shop)).id,
      deviceId: (await createDevice(shop)).id,
      fault: 'Açılmıyor',
    };

    await expect(shop.saveMutation('createWorkOrder', input)).rejects.toMatchObject({
      code: 'invalid_input',
    });
  });

  it('refuses an unknown assignee', async () => {
    await expect(createWorkOrder(shop, { assignedMemberId: createTestId() })).rejects.toMatchObject(
      { code: 'not_found' },
    );
  });
});

describe('updateWorkOrder', () => {
  it("keeps the delivery and the payment that a stale phone's edit did not see", async () => {
    const workOrder = await createWorkOrder(shop);
    await payWorkOrder(shop, workOrder, 50_000);
    await deliverWorkOrder(shop, workOrder);

    await shop.saveMutation('updateWorkOrder', { id: workOrder.id, fault: 'Şarj almıyor' });

    expect(await shop.listRecords('workOrders')).toMatchObject([
      { fault: 'Şarj almıyor', status: 'delivered', paid: 50_000 },
    ]);
  });
});

describe('assignWorkOrder', () => {
  async function assignAtEleven() {
    const { id } = await createWorkOrder(shop);
    shop.setTime('2026-03-02T11:00Z');
    await shop.saveMutation('assignWorkOrder', { id, assignedMemberId: shop.technician.memberId });
    return id;
  }

  it('keeps the later assignment although the earlier one arrives last', async () => {
    const id = await assignAtEleven();
    shop.setTime('2026-03-02T10:00Z');

    await shop.saveMutation('assignWorkOrder', { id, assignedMemberId: null });

    expect((await shop.getRecord('workOrders', id)).assignedMemberId).toBe(
      shop.technician.memberId,
    );
  });

  it('does not override an earlier edit of the details', async () => {
    const id = await assignAtEleven();
    shop.setTime('2026-03-02T10:00Z');

    await shop.saveMutation('updateWorkOrder', { id, fault: 'Şarj almıyor' });

    expect((await shop.getRecord('workOrders', id)).fault).toBe('Şarj almıyor');
  });
});

describe('addWorkOrderNote', () => {
  it('adds a note to a closed order', async () => {
    const { id: workOrderId } = await deliverWorkOrder(shop, await createWorkOrder(shop));

    await shop.saveMutation('addWorkOrderNote', {
      id: createTestId(),
      workOrderId,
      text: 'Arandı',
    });

    expect(await shop.listRecords('workOrderNotes')).toMatchObject([
      { text: 'Arandı', memberId: shop.memberId },
    ]);
  });

  it('refuses an unknown order', async () => {
    const input = { id: createTestId(), workOrderId: createTestId(), text: 'Arandı' };

    await expect(shop.saveMutation('addWorkOrderNote', input)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});
