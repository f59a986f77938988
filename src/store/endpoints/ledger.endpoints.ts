import { listLedgerEntries } from '../../database/queries/ledger.queries';
import { dataApi, definePagedQuery } from '../dataApi';

export const { useLedgerEntriesInfiniteQuery } = dataApi.injectEndpoints({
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
  }),
});
