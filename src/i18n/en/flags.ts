export const flags = {
  resolve: 'Got it',
  kinds: {
    payment_on_closed_order: {
      label: 'Late payment',
      message:
        'A payment arrived from another phone after this order was closed. Check that it was not taken twice.',
    },
    payment_without_order: {
      label: 'No order',
      message: 'A payment’s work order was not found. The amount is on the customer’s account.',
    },
    excess_refund: {
      label: 'Excess refund',
      message:
        'More was refunded than was paid for this order. The difference is on the customer’s account.',
    },
    total_changed: {
      label: 'Total changed',
      message:
        'Another phone had changed the total at delivery. The difference is on the customer’s account.',
    },
    paid_changed: {
      label: 'Payment changed',
      message:
        'Another phone had changed the payments at delivery. The difference is on the customer’s account.',
    },
    customer_restored: {
      label: 'Restored',
      message: 'This customer had been deleted, and was restored by a new entry.',
    },
    excess_return: {
      label: 'Double return',
      message: 'Two phones returned the same item. It was restocked once; check the refunds.',
    },
    negative_stock: {
      label: 'Negative stock',
      message: 'This item’s stock fell below zero. Count it, or enter the purchase.',
    },
    duplicate_barcode: {
      label: 'Same barcode',
      message: 'Another item has the same barcode. Correct one of them.',
    },
  },
};
