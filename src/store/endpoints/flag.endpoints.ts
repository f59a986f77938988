import { listOpenFlags } from '../../database/queries/flag.queries';
import { dataApi, defineQuery } from '../dataApi';

export const { useOpenFlagsQuery } = dataApi.injectEndpoints({
  endpoints: (build) => ({
    openFlags: build.query(
      defineQuery(listOpenFlags, ['flags', 'workOrders', 'sales', 'stockItems', 'customers']),
    ),
  }),
});
