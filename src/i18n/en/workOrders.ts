export const workOrders = {
  title: 'Work orders',
  openCount: '{{orderCount}} open',
  overdueCount: '{{orderCount}} overdue',
  searchPlaceholder: 'Customer, phone, serial, number',
  add: 'Open a work order',
  overdueDays: '{{dayCount, plural(noun: day)}} late',
  filters: { open: 'Open', overdue: 'Overdue' },
  empty: { title: 'No work orders yet', message: 'Open the first one when a device comes in.' },
  noOpenOrders: {
    title: 'The bench is clear',
    message: 'No work order is open. Open one when a device comes in.',
  },
  statuses: {
    received: 'Received',
    diagnosing: 'Diagnosing',
    waiting_parts: 'Waiting for parts',
    repairing: 'Repairing',
    ready: 'Ready',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  },
};
