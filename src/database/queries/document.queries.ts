import { requireRecord, type Customer } from '@tezgah/domain';
import type { Executor } from '../database';
import { SqliteRecordReader } from '../recordReader';
import { getAccountSummary, listLedgerEntries, type LedgerRow } from './ledger.queries';

/** A statement brings older entries forward as one balance. */
const MAX_STATEMENT_ENTRY_COUNT = 500;

export interface StatementRecords {
  customer: Customer;
  openDepositTotal: number;
  /** The newest entries, oldest first. */
  entries: LedgerRow[];
}

export async function getStatementRecords(
  executor: Executor,
  customerId: string,
): Promise<StatementRecords> {
  const customer = await requireRecord(new SqliteRecordReader(executor), 'customers', customerId);
  const page = { limit: MAX_STATEMENT_ENTRY_COUNT, offset: 0 };
  const entries = await listLedgerEntries(executor, customerId, page);
  const { openDepositTotal } = await getAccountSummary(executor, customerId);
  return { customer, openDepositTotal, entries: entries.reverse() };
}
