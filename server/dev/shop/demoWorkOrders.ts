import { randomBytes } from 'node:crypto';
import {
  PAYMENT_METHODS,
  toKurus,
  toQuantity,
  type BuyerDetails,
  type LineInput,
  type MutationDraft,
  type ScreenLockCredential,
  type WorkOrderStatus,
} from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { getCyclicItem, getGrossTotal, type DemoCustomer, type DemoScript } from './demoScript.js';

export interface DemoWorkOrder {
  customerIndex: number;
  daysAgo: number;
  status: WorkOrderStatus;
  /** In lira, like `unpaidAmount`. */
  deposit?: number;
  /** What the delivery leaves on the customer's account. */
  unpaidAmount?: number;
  note?: string;
  screenLock?: ScreenLockCredential;
  isSigned?: boolean;
  /** Opens the order under the warranty of the customer's last delivered order. */
  isUnderWarranty?: boolean;
  /** Invoices the delivered order this morning, to the customer with these further details. */
  invoiceBuyer?: BuyerDetails;
}

function createRepairLines(script: DemoScript, { partName, labour }: DemoCustomer): LineInput[] {
  const [description, price] = labour;
  const labourLine: LineInput = {
    id: createId(),
    kind: 'labour',
    description,
    qty: toQuantity(1),
    unitPrice: toKurus(price),
    unitCost: 0,
    vatRate: 20,
  };
  return partName ? [script.createPartLine(partName), labourLine] : [labourLine];
}

/** Adds the steps that take an order from intake to `order.status`. Delivery is on the next day. */
export function addDemoWorkOrder(script: DemoScript, order: DemoWorkOrder): void {
  const { customerIndex, daysAgo, status, note } = order;
  const customer = getCyclicItem(script.customers, customerIndex);
  const { customerId, deviceId, fault } = customer;
  const id = createId();
  const role = customerIndex % 3 === 2 ? 'owner' : 'technician';
  const lines = createRepairLines(script, customer);
  const total = getGrossTotal(lines);
  const deposit = toKurus(order.deposit ?? 0);
  const hour = 9.1 + (customerIndex % 12) * 0.37;

  const createPayment = (amount: number): MutationDraft => ({
    name: 'recordPayment',
    input: {
      id: createId(),
      customerId,
      workOrderId: id,
      amount,
      method: getCyclicItem(['cash', ...PAYMENT_METHODS], customerIndex),
    },
  });

  script.addStep('owner', daysAgo, hour, {
    name: 'createWorkOrder',
    input: {
      id,
      customerId,
      deviceId,
      fault,
      accessories: customer.device[0] === 'phone' ? 'Kılıf' : '',
      estimate: total,
      dueDate: script.getDay(daysAgo - 2),
      assignedMemberId: script.memberIds[role],
      trackingToken: randomBytes(16).toString('hex'),
      warrantyOfId: order.isUnderWarranty ? script.deliveredOrderIdByDevice.get(deviceId) : null,
    },
  });
  if (order.screenLock) {
    script.addStep('owner', daysAgo, hour + 0.01, {
      name: 'setScreenLock',
      input: { workOrderId: id, credential: order.screenLock },
    });
  }
  if (order.isSigned) {
    script.addStep('owner', daysAgo, hour + 0.01, {
      name: 'addAttachment',
      input: { id: createId(), workOrderId: id, kind: 'signature' },
    });
  }
  if (deposit > 0) script.addStep('owner', daysAgo, hour + 0.02, createPayment(deposit));
  if (note) {
    script.addStep(role, daysAgo, hour + 1, {
      name: 'addWorkOrderNote',
      input: { id: createId(), workOrderId: id, text: note },
    });
  }
  if (status === 'received') return;
  if (status === 'cancelled') {
    script.addStep(role, daysAgo, hour + 2, { name: 'cancelWorkOrder', input: { id } });
    return;
  }

  const usedLines = status === 'diagnosing' ? [] : lines;
  script.addStep(
    role,
    daysAgo,
    hour + 1.2,
    ...usedLines.map((line): MutationDraft => ({
      name: 'addWorkOrderLine',
      input: { ...line, workOrderId: id },
    })),
    {
      name: 'setWorkOrderStatus',
      input: { id, status: status === 'delivered' ? 'ready' : status },
    },
  );
  if (status !== 'delivered') return;

  const unpaidAmount = toKurus(order.unpaidAmount ?? 0);
  script.addStep('owner', daysAgo - 1, hour + 3, createPayment(total - deposit - unpaidAmount), {
    name: 'deliverWorkOrder',
    input: { id, expectedTotal: total, shouldPostRemainder: unpaidAmount > 0 },
  });
  script.deliveredOrderIdByDevice.set(deviceId, id);
  if (!order.invoiceBuyer) return;

  script.addStep('owner', 0, hour, {
    name: 'createInvoice',
    input: { id: createId(), refType: 'work_order', refId: id, buyer: order.invoiceBuyer },
  });
}
