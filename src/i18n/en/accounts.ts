export const accounts = {
  entries: {
    sale: 'Sale',
    sale_return: 'Return of sale',
    work_order: 'Work order',
    deposit: 'Deposit',
    payment: { cash: 'Cash payment', card: 'Card payment', transfer: 'Bank transfer' },
    refund: { cash: 'Cash refund', card: 'Card refund', transfer: 'Transfer refund' },
    openingBalance: 'Opening balance',
    debit: 'Manual debit',
    credit: 'Manual credit',
    reversal: 'Void: {{title}}',
  },
};
