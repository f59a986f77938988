import { findWorkOrderAggregate } from '../../database/queries/workOrderDetail.queries';
import {
  listRecentFaults,
  listReturningCustomers,
  listWarrantedOrders,
} from '../../database/queries/workOrderIntake.queries';
import { findScannedWorkOrderId } from '../../database/queries/workOrderTracking.queries';
import { dataApi, defineQuery } from '../dataApi';

export const {
  useWorkOrderAggregateQuery,
  useReturningCustomersQuery,
  useRecentFaultsQuery,
  useWarrantedOrdersQuery,
  useLazyScannedWorkOrderIdQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    workOrderAggregate: build.query(
      defineQuery(findWorkOrderAggregate, [
        'workOrders',
        'customers',
        'devices',
        'lines',
        'payments',
        'cashMoves',
        'workOrderEvents',
        'workOrderNotes',
      ]),
    ),
    returningCustomers: build.query(
      defineQuery(listReturningCustomers, ['customers', 'devices', 'workOrders']),
    ),
    recentFaults: build.query(defineQuery(listRecentFaults, ['workOrders', 'devices'])),
    warrantedOrders: build.query(defineQuery(listWarrantedOrders, ['workOrders'])),
    scannedWorkOrderId: build.query(defineQuery(findScannedWorkOrderId, ['workOrders'])),
  }),
});
