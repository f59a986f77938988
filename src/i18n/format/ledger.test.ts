import { formatLedgerEntry } from './ledger';

const ENTRY = {
  refType: 'manual',
  amount: 100,
  isOpeningBalance: false,
  reversalOfId: null,
  documentNumber: null,
  payment: null,
  isDeposit: false,
};

describe('formatLedgerEntry', () => {
  it.each([
    ['İş emri #1048', { refType: 'work_order', documentNumber: 1048 }],
    ['Satış', { refType: 'sale' }],
    ['Satış iadesi #312', { refType: 'sale', amount: -100, documentNumber: 312 }],
    ['Kartla ödeme', { payment: { kind: 'payment', method: 'card' } }],
    ['Kapora', { payment: { kind: 'payment', method: 'cash' }, isDeposit: true }],
    ['Nakit iade', { payment: { kind: 'refund', method: 'cash' } }],
    ['Açılış bakiyesi', { isOpeningBalance: true }],
    ['Alacak kaydı', { amount: -100 }],
    ['İptal: Borç kaydı', { amount: -100, reversalOfId: 'debit' }],
  ])('gives "%s"', (expectedTitle, overrides) => {
    expect(formatLedgerEntry({ ...ENTRY, ...overrides })).toBe(expectedTitle);
  });
});
