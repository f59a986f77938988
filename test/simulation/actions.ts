import { OPEN_STATUSES } from '@tezgah/domain';
import { createTestId } from '../../packages/domain/test/builders';
import { COMPANY_BUYER } from '../../packages/domain/test/invoiceBuilders';
import { isOpenOrder, MONEY_ACTIONS, pickRecord } from '../../packages/domain/test/moneyActions';

const isUndeleted = ({ deleted }) => !deleted;
const isUnresolved = ({ resolvedAt }) => resolvedAt === null;

function toCustomerInput({ id }, { targetIndex }) {
  return { id, name: `Müşteri ${targetIndex}`, phone: '+905321112233' };
}

function toDeviceInput({ id }, { targetIndex }) {
  return { id, type: 'phone', brand: 'Samsung', model: `Galaxy ${targetIndex}` };
}

/** There are three barcodes, so that two phones often add the same one. */
function toStockItemInput({ id }, { targetIndex, pricings: [pricing] }) {
  return {
    id,
    name: `Parça ${targetIndex}`,
    barcode: `869000000000${targetIndex % 3}`,
    buyPrice: pricing.unitCost,
    sellPrice: pricing.unitPrice,
    vatRate: pricing.vatRate,
    minQty: 1000,
  };
}

async function toInvoiceInput(workOrder, { targetIndex, isAlternative }, client) {
  const sale = isAlternative && (await pickRecord(client, 'sales', targetIndex));
  return sale
    ? { id: createTestId(), refType: 'sale', refId: sale.id }
    : { id: createTestId(), refType: 'work_order', refId: workOrder.id };
}

/** Takes the flag of the oldest record, because the order of the flags' ids depends on the time. */
async function toFlagInput(_flag, _action, client) {
  const flags = (await client.listRecords('flags')).filter(isUnresolved);
  const [{ refId, kind }] = flags.toSorted(
    (left, right) => left.refId.localeCompare(right.refId) || left.kind.localeCompare(right.kind),
  );
  return { refId, kind };
}

/** An action for every mutation, in the form that `MONEY_ACTIONS` describes. */
export const ACTIONS = {
  ...MONEY_ACTIONS,
  updateBusiness: {
    table: 'businesses',
    toInput: (_business, { amount, isAlternative }) => ({
      expenseLimit: isAlternative ? null : amount,
    }),
  },
  updateProfile: {
    table: 'businesses',
    toInput: (_business, { targetIndex }) => ({ name: `Usta ${targetIndex}` }),
  },
  resolveFlag: { table: 'flags', isEligible: isUnresolved, toInput: toFlagInput },

  createCustomer: {
    table: 'businesses',
    toInput: (_business, action) => toCustomerInput({ id: createTestId() }, action),
  },
  updateCustomer: { table: 'customers', isEligible: isUndeleted, toInput: toCustomerInput },
  deleteCustomer: { table: 'customers', isEligible: ({ balance }) => balance === 0 },
  createDevice: {
    table: 'customers',
    toInput: ({ id }, action) => ({
      ...toDeviceInput({ id: createTestId() }, action),
      customerId: id,
    }),
  },
  updateDevice: { table: 'devices', isEligible: isUndeleted, toInput: toDeviceInput },
  deleteDevice: { table: 'devices', isEligible: isUndeleted },

  updateWorkOrder: {
    table: 'workOrders',
    toInput: ({ id }, { amount }) => ({ id, estimate: amount }),
  },
  assignWorkOrder: {
    table: 'workOrders',
    toInput: ({ id }, { isAlternative }, { memberId }) => ({
      id,
      assignedMemberId: isAlternative ? null : memberId,
    }),
  },
  addWorkOrderNote: {
    table: 'workOrders',
    toInput: ({ id }) => ({ id: createTestId(), workOrderId: id, text: 'Müşteri arandı' }),
  },
  setWorkOrderStatus: {
    table: 'workOrders',
    isEligible: isOpenOrder,
    toInput: ({ id }, { targetIndex }) => ({
      id,
      status: OPEN_STATUSES[targetIndex % OPEN_STATUSES.length],
    }),
  },
  addAttachment: {
    table: 'workOrders',
    toInput: ({ id }, { isAlternative }) => ({
      id: createTestId(),
      workOrderId: id,
      kind: isAlternative ? 'signature' : 'photo',
    }),
  },
  removeAttachment: { table: 'attachments', isEligible: isUndeleted },
  setScreenLock: {
    table: 'workOrders',
    isEligible: isOpenOrder,
    toInput: ({ id }, { amount, isAlternative }) => ({
      workOrderId: id,
      credential: isAlternative ? null : { kind: 'pin', secret: String(amount) },
    }),
  },

  createStockItem: {
    table: 'businesses',
    toInput: (_business, action) => ({
      ...toStockItemInput({ id: createTestId() }, action),
      qty: action.qty,
    }),
  },
  updateStockItem: { table: 'stockItems', isEligible: isUndeleted, toInput: toStockItemInput },
  deleteStockItem: { table: 'stockItems', isEligible: isUndeleted },

  createCashCategory: {
    table: 'businesses',
    toInput: (_business, { targetIndex }) => ({
      id: createTestId(),
      name: `Gider ${targetIndex}`,
      kind: 'expense',
    }),
  },
  deleteCashCategory: { table: 'cashCategories', isEligible: isUndeleted },

  createInvoice: { table: 'workOrders', toInput: toInvoiceInput },
  updateInvoiceBuyer: {
    table: 'invoices',
    isEligible: isUndeleted,
    toInput: ({ id }) => ({ id, buyer: COMPANY_BUYER }),
  },
  discardInvoice: { table: 'invoices', isEligible: isUndeleted },
};
