import {
  countCustomers,
  findCustomer,
  findDeletionBlocker,
  getReceivables,
  listCustomers,
} from '../../database/queries/customer.queries';
import { findDevice, listCustomerDevices } from '../../database/queries/device.queries';
import { TABLE_NAMES } from '../../database/recordTables';
import { dataApi, definePagedQuery, defineQuery } from '../dataApi';

export const {
  useCustomersInfiniteQuery,
  useCustomerCountQuery,
  useReceivablesQuery,
  useCustomerQuery,
  useCustomerDeletionBlockerQuery,
  useCustomerDevicesQuery,
  useDeviceQuery,
} = dataApi.injectEndpoints({
  endpoints: (build) => ({
    customers: build.infiniteQuery(definePagedQuery(listCustomers, ['customers'])),
    customerCount: build.query(defineQuery(countCustomers, ['customers'])),
    receivables: build.query(defineQuery(getReceivables, ['customers'])),
    customer: build.query(defineQuery(findCustomer, ['customers'])),
    customerDeletionBlocker: build.query(defineQuery(findDeletionBlocker, TABLE_NAMES)),
    customerDevices: build.query(defineQuery(listCustomerDevices, ['devices'])),
    device: build.query(defineQuery(findDevice, ['devices'])),
  }),
});
