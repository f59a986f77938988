import { v7 as createId } from 'uuid';
import { createCustomerInput } from './shops.js';

/** By default: one piece of labour at 100 lira plus 20% VAT. */
export function createSampleLine(overrides = {}) {
  return {
    id: createId(),
    kind: 'labour',
    description: 'İşçilik',
    qty: 1000,
    unitPrice: 10_000,
    unitCost: 0,
    vatRate: 20,
    ...overrides,
  };
}

export function createSampleItem(overrides = {}) {
  return {
    id: createId(),
    name: 'Ekran',
    buyPrice: 600,
    sellPrice: 1000,
    vatRate: 20,
    qty: 5000,
    minQty: 0,
    ...overrides,
  };
}

/** Returns a valid input for every mutation, each after those that create its records. */
export function createSampleInputs() {
  const customer = createCustomerInput();
  const customerId = customer.id;
  const device = { id: createId(), customerId, type: 'phone', brand: 'Apple', model: 'iPhone 13' };
  const workOrder = { id: createId(), customerId, deviceId: device.id, fault: 'Ekran kırık' };
  const { id } = workOrder;
  const line = createSampleLine({ workOrderId: id });
  const attachment = { id: createId(), workOrderId: id, kind: 'photo' };
  const stockItem = createSampleItem();
  const purchase = { id: createId(), stockItemId: stockItem.id, qty: 1000 };
  const payment = { id: createId(), customerId, amount: 500, method: 'cash' };
  const ledgerEntry = { id: createId(), customerId, amount: 500 };
  const cashEntry = {
    id: createId(),
    kind: 'expense',
    category: 'rent',
    amount: 500,
    method: 'cash',
  };
  const category = { id: createId(), name: 'Reklam', kind: 'expense' };
  const sale = { id: createId(), customerId, lines: [createSampleLine()], payments: [] };
  const invoice = { id: createId(), refType: 'sale', refId: sale.id, buyer: { city: 'İzmir' } };

  return {
    updateBusiness: { name: 'Usta Teknik Servis' },
    updateProfile: { name: 'Hakan' },
    createCustomer: customer,
    updateCustomer: customer,
    createDevice: device,
    updateDevice: device,
    deleteDevice: device,
    deleteCustomer: customer,
    createWorkOrder: workOrder,
    resolveFlag: { refId: customerId, kind: 'customer_restored' },
    updateWorkOrder: workOrder,
    assignWorkOrder: { id, assignedMemberId: null },
    addWorkOrderNote: { id: createId(), workOrderId: id, text: 'Not' },
    setWorkOrderStatus: { id, status: 'ready' },
    addWorkOrderLine: line,
    updateWorkOrderLine: line,
    setWorkOrderDiscount: { id, discount: { kind: 'amount', value: 100 } },
    removeWorkOrderLine: line,
    addAttachment: attachment,
    removeAttachment: attachment,
    setScreenLock: { workOrderId: id, credential: { kind: 'pin', secret: '482916' } },
    deliverWorkOrder: { id, expectedTotal: 0, shouldPostRemainder: true },
    cancelWorkOrder: { id },
    createStockItem: stockItem,
    updateStockItem: stockItem,
    adjustStock: { stockItemId: stockItem.id, delta: -1000, note: 'Sayım' },
    recordPurchase: purchase,
    voidPurchase: purchase,
    deleteStockItem: stockItem,
    createSale: sale,
    createInvoice: invoice,
    updateInvoiceBuyer: invoice,
    discardInvoice: invoice,
    createSaleReturn: {
      id: createId(),
      saleId: sale.id,
      lines: [{ saleLineId: sale.lines[0].id, qty: 1000 }],
    },
    recordPayment: payment,
    recordRefund: { ...payment, id: createId() },
    voidPayment: payment,
    addLedgerEntry: ledgerEntry,
    voidLedgerEntry: ledgerEntry,
    addCashEntry: cashEntry,
    voidCashEntry: cashEntry,
    closeDay: { id: createId(), countedCash: 100 },
    createCashCategory: category,
    deleteCashCategory: category,
  };
}
