import {
  toKurus,
  toQuantity,
  type BuiltInCashCategory,
  type CashEntryKind,
  type Instant,
  type MutationDraft,
  type Role,
} from '@tezgah/domain';
import { v7 as createId } from 'uuid';
import { DEMO_ACCESSORIES, DEMO_COMPANY_BUYER } from './demoCatalog.js';
import { DemoScript, getCyclicItem, getGrossTotal, type DemoStep } from './demoScript.js';
import { addDemoWorkOrder, type DemoWorkOrder } from './demoWorkOrders.js';

export const DEMO_DAY_COUNT = 28;

const RECENT_WORK_ORDERS: DemoWorkOrder[] = [
  { customerIndex: 2, daysAgo: 9, status: 'ready' },
  { customerIndex: 10, daysAgo: 6, status: 'cancelled', note: 'Müşteri fiyatı yüksek buldu.' },
  {
    customerIndex: 1,
    daysAgo: 4,
    status: 'repairing',
    screenLock: { kind: 'pattern', secret: '14789' },
  },
  {
    customerIndex: 11,
    daysAgo: 3,
    status: 'delivered',
    unpaidAmount: 600,
    invoiceBuyer: DEMO_COMPANY_BUYER,
  },
  { customerIndex: 8, daysAgo: 2, status: 'delivered', invoiceBuyer: {} },
  { customerIndex: 9, daysAgo: 1, status: 'delivered', deposit: 1500 },
  { customerIndex: 4, daysAgo: 1, status: 'repairing', deposit: 2000 },
  { customerIndex: 5, daysAgo: 1, status: 'waiting_parts', note: 'Kapak contası sipariş edildi.' },
  { customerIndex: 6, daysAgo: 1, status: 'diagnosing' },
  {
    customerIndex: 0,
    daysAgo: 0,
    status: 'ready',
    deposit: 1000,
    note: 'Dokunmatik ve Face ID denendi.',
    screenLock: { kind: 'pin', secret: '190734' },
    isSigned: true,
  },
  { customerIndex: 3, daysAgo: 0, status: 'received' },
  { customerIndex: 7, daysAgo: 0, status: 'received', isUnderWarranty: true },
];

type DemoCashEntry = [
  daysAgo: number,
  kind: CashEntryKind,
  category: BuiltInCashCategory,
  lira: number,
  note: string,
];

const CASH_ENTRIES: DemoCashEntry[] = [
  [27, 'capital', 'owner_deposit', 5000, 'Kasa açılışı'],
  [18, 'expense', 'utilities', 1850, 'Elektrik faturası'],
  [12, 'withdrawal', 'owner_withdrawal', 6000, 'Ev için'],
  [7, 'expense', 'rent', 12_000, 'Dükkan kirası'],
  [3, 'expense', 'supplies', 420, 'Lehim teli ve flux'],
  [1, 'expense', 'transport', 160, 'Parça kargosu'],
  [0, 'expense', 'meals', 380, 'Öğle yemeği'],
];

function addOpeningRecords(script: DemoScript): void {
  const customerDrafts = script.customers.flatMap((customer, index): MutationDraft[] => {
    const { customerId, deviceId, customerName, phone } = customer;
    const [type, brand, model] = customer.device;
    const serial = `SN${48_210_377 + index * 7919}`;
    return [
      { name: 'createCustomer', input: { id: customerId, name: customerName, phone } },
      { name: 'createDevice', input: { id: deviceId, customerId, type, brand, model, serial } },
    ];
  });
  const stockDrafts = script.stockItems.map((input): MutationDraft => ({
    name: 'createStockItem',
    input,
  }));
  const { customerId } = getCyclicItem(script.customers, 0);
  script.addStep('owner', DEMO_DAY_COUNT - 1, 8, ...customerDrafts, ...stockDrafts, {
    name: 'createDevice',
    input: { id: createId(), customerId, type: 'tablet', brand: 'Apple', model: 'iPad Air' },
  });
}

function addDailySale(script: DemoScript, daysAgo: number): void {
  const lines = [daysAgo, daysAgo + 1].map((itemIndex, lineIndex) => {
    const [name] = getCyclicItem(DEMO_ACCESSORIES, itemIndex);
    return script.createPartLine(name, lineIndex === 1 && daysAgo % 6 === 0 ? 2 : 1);
  });
  const isOnAccount = daysAgo % 9 === 4;
  const method = daysAgo % 3 === 1 ? 'card' : 'cash';
  script.addStep('technician', daysAgo, 11.4 + (daysAgo % 5) * 1.3, {
    name: 'createSale',
    input: {
      id: createId(),
      lines,
      customerId: isOnAccount ? getCyclicItem(script.customers, daysAgo).customerId : null,
      payments: isOnAccount ? [] : [{ id: createId(), amount: getGrossTotal(lines), method }],
    },
  });
}

function addCashEntries(script: DemoScript): void {
  for (const [daysAgo, kind, category, lira, note] of CASH_ENTRIES) {
    script.addStep('owner', daysAgo, 13.2, {
      name: 'addCashEntry',
      input: { id: createId(), kind, category, amount: toKurus(lira), method: 'cash', note },
    });
  }
  script.addStep('owner', 5, 16, {
    name: 'recordPurchase',
    input: {
      id: createId(),
      stockItemId: script.getStockItem('USB-C kablo 1 m').id,
      qty: toQuantity(10),
      payment: { amount: toKurus(540), method: 'cash' },
    },
  });
}

/** Returns four weeks of a small repair shop's work, oldest step first. */
export function createDemoHistory(now: Instant, memberIds: Record<Role, string>): DemoStep[] {
  const script = new DemoScript(now, memberIds);
  addOpeningRecords(script);
  for (let daysAgo = DEMO_DAY_COUNT - 2; daysAgo >= 0; daysAgo -= 1) {
    addDailySale(script, daysAgo);
    if (daysAgo < 4) continue;
    const unpaidAmount = daysAgo % 8 === 0 ? 300 : 0;
    addDemoWorkOrder(script, {
      customerIndex: daysAgo,
      daysAgo,
      status: 'delivered',
      unpaidAmount,
      invoiceBuyer: daysAgo <= 5 ? {} : undefined,
    });
  }
  for (const workOrder of RECENT_WORK_ORDERS) addDemoWorkOrder(script, workOrder);
  addCashEntries(script);
  return script.steps.toSorted((left, right) => left.occurredAt.localeCompare(right.occurredAt));
}
