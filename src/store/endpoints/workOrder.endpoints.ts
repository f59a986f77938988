import { findWorkOrderAggregate } from '../../database/queries/workOrderDetail.queries';
import {
  listRecentFaults,
  listReturningCustomers,
} from '../../database/queries/workOrderIntake.queries';
import { dataApi, defineQuery } from '../dataApi';

export const { useWorkOrderAggregateQuery, useReturningCustomersQuery, useRecentFaultsQuery } =
  dataApi.injectEndpoints({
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
    }),
  });
