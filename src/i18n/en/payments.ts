export const payments = {
  receivedAmount: 'Amount received',
  wholeAmount: 'In full',
  takeRemainder: 'The rest',
  split: 'Split the payment',
  unsplit: 'Use one method',
  amountByMethod: { cash: 'Paid in cash', card: 'Paid by card', transfer: 'Paid by transfer' },
  refund: 'Refund',
  change: 'Change due',
  remainder: 'Remaining',
  postRemainder: 'Put the remaining {{amount}} on account',
  remainderUnsettled: 'Take the full amount, or put the rest on account.',
  advanceNeedsCustomer:
    'Card and transfer exceed the total. Correct the amount or choose a customer.',
  resultingBalance: {
    debt: 'They will owe {{amount}} in total',
    advance: 'They will have a {{amount}} advance',
    settled: 'They will owe nothing',
  },
  void: {
    shortAction: 'Void this',
    message:
      'The cash box and the customer’s account get a reversing entry. This cannot be undone.',
    payment: {
      title: 'Void the {{amount}} payment?',
      action: 'Void payment',
      done: 'Payment voided',
    },
    refund: {
      title: 'Void the {{amount}} refund?',
      action: 'Void refund',
      done: 'Refund voided',
    },
  },
};
