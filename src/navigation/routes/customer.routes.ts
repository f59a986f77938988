import { CustomerDetailScreen } from '../../screens/customers/detail/CustomerDetailScreen';
import { CustomerFormScreen } from '../../screens/customers/form/CustomerFormScreen';
import { DeviceDetailScreen } from '../../screens/devices/detail/DeviceDetailScreen';
import type { RouteTable } from '../routeDefinition';

export const customerRoutes: RouteTable = {
  CustomerDetail: { component: CustomerDetailScreen },
  CustomerForm: { component: CustomerFormScreen, isForm: true },
  DeviceDetail: { component: DeviceDetailScreen },
};
