import type { LedgerEntry, Payment } from '@tezgah/domain';
import { t } from '..';

interface TitledPayment extends Pick<Payment, 'kind' | 'method'> {
  isDeposit: boolean;
}

interface TitledLedgerEntry extends Pick<
  LedgerEntry,
  'refType' | 'amount' | 'isOpeningBalance' | 'reversalOfId'
> {
  /** The number of the sale or work order. */
  documentNumber: number | null;
  payment: Omit<TitledPayment, 'isDeposit'> | null;
  isDeposit: boolean;
}

/** `Satış #312`, or `Satış` until the server has numbered it. */
export function formatDocumentTitle(
  type: 'sale' | 'sale_return' | 'work_order',
  documentNumber: number | null,
): string {
  const name = t(`accounts.entries.${type}`);
  return documentNumber === null ? name : `${name} #${documentNumber}`;
}

/** `Nakit ödeme`, `Kapora` or `Karta iade`. */
export function formatPaymentTitle({ kind, method, isDeposit }: TitledPayment): string {
  return t(isDeposit ? 'accounts.entries.deposit' : `accounts.entries.${kind}.${method}`);
}

function formatSource(entry: TitledLedgerEntry): string {
  const { refType, payment, documentNumber, isDeposit } = entry;
  // A reversal has the opposite sign of the entry that it is named after.
  const isDebit = entry.reversalOfId === null ? entry.amount > 0 : entry.amount < 0;
  if (payment) return formatPaymentTitle({ ...payment, isDeposit });
  if (refType === 'work_order') return formatDocumentTitle(refType, documentNumber);
  if (refType === 'sale')
    return formatDocumentTitle(isDebit ? 'sale' : 'sale_return', documentNumber);
  if (entry.isOpeningBalance) return t('accounts.entries.openingBalance');
  return t(isDebit ? 'accounts.entries.debit' : 'accounts.entries.credit');
}

/** The title of a ledger entry: `İş emri #1048`, `Nakit ödeme` or `İptal: Nakit ödeme`. */
export function formatLedgerEntry(entry: TitledLedgerEntry): string {
  const title = formatSource(entry);
  return entry.reversalOfId === null ? title : t('accounts.entries.reversal', { title });
}
