import {
  getAccountSummary,
  getDepositAccounts,
  listLedgerEntries,
} from '../../database/queries/ledger.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const { useLedgerEntriesInfiniteQuery, useAccountSummaryQuery, useDepositAccountsQuery } =
  dataApi.injectEndpoints({
    endpoints: (build) => ({
      ledgerEntries: build.infiniteQuery(
        definePagedQuery(listLedgerEntries, [
          'ledgerEntries',
          'customers',
          'payments',
          'sales',
          'workOrders',
        ]),
      ),
      accountSummary: build.query(
        defineQuery(getAccountSummary, ['customers', 'payments', 'workOrders']),
      ),
      depositAccounts: build.query(defineQuery(getDepositAccounts, ['customers', 'workOrders'])),
    }),
  });
