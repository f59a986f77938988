import { getDashboard } from '../../database/queries/dashboard.queries';
import { listSearchRows } from '../../database/queries/search.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const { useDashboardQuery, useSearchRowsInfiniteQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    dashboard: build.query(
      defineQuery(getDashboard, [
        'cashBoxes',
        'cashMoves',
        'customers',
        'devices',
        'lines',
        'sales',
        'stockItems',
        'workOrders',
      ]),
    ),
    searchRows: build.infiniteQuery(
      definePagedQuery(listSearchRows, ['customers', 'devices', 'stockItems', 'workOrders']),
    ),
  }),
});
