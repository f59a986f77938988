export const invoices = {
  invoice: 'Invoice',
  create: 'Issue invoice',
  createHint: 'e-Invoice or e-Archive',
  kinds: { e_invoice: 'e-Invoice', e_archive: 'e-Archive' },
  statuses: {
    draft: 'Draft',
    queued: 'Queued',
    sent: 'Sent',
    accepted: 'Accepted',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
  },
  empty: {
    title: 'No invoices yet',
    message: 'Open a sale or a work order and tap “Issue invoice”.',
  },
};
