import {
  countOpenWorkOrders,
  countWorkOrders,
  listWorkOrders,
} from '../../database/queries/workOrderList.queries';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const { useWorkOrdersInfiniteQuery, useWorkOrderCountQuery, useOpenWorkOrderCountsQuery } =
  dataApi.injectEndpoints({
    endpoints: (build) => ({
      workOrders: build.infiniteQuery(
        definePagedQuery(listWorkOrders, ['workOrders', 'customers', 'devices']),
      ),
      workOrderCount: build.query(defineQuery(countWorkOrders, ['workOrders'])),
      openWorkOrderCounts: build.query(defineQuery(countOpenWorkOrders, ['workOrders'])),
    }),
  });
