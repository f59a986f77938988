import { WorkOrderDetailScreen } from '../../screens/workOrders/detail/WorkOrderDetailScreen';
import { WorkOrderEditScreen } from '../../screens/workOrders/form/WorkOrderEditScreen';
import { WorkOrderIntakeScreen } from '../../screens/workOrders/intake/WorkOrderIntakeScreen';
import type { RouteTable } from '../routeDefinition';

export const workOrderRoutes: RouteTable = {
  WorkOrderIntake: { component: WorkOrderIntakeScreen, isForm: true },
  WorkOrderDetail: { component: WorkOrderDetailScreen },
  WorkOrderEdit: { component: WorkOrderEditScreen, isForm: true },
};
