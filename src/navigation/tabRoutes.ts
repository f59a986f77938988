import LayoutDashboard from 'lucide-react-native/icons/layout-dashboard';
import Menu from 'lucide-react-native/icons/menu';
import Package from 'lucide-react-native/icons/package';
import Users from 'lucide-react-native/icons/users';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentType } from 'react';
import type { IconSource } from '../components/common';
import type { TabParams, TabScreenProps } from '../routes';
import { CustomersScreen } from '../screens/customers/CustomersScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { MenuScreen } from '../screens/menu/MenuScreen';
import { StockScreen } from '../screens/stock/StockScreen';
import { WorkOrdersScreen } from '../screens/workOrders/WorkOrdersScreen';

type TabRoute = {
  [Name in keyof TabParams]: {
    name: Name;
    icon: IconSource;
    component: ComponentType<TabScreenProps<Name>>;
  };
}[keyof TabParams];

export const TAB_ROUTES: TabRoute[] = [
  { name: 'Dashboard', icon: LayoutDashboard, component: DashboardScreen },
  { name: 'WorkOrders', icon: Wrench, component: WorkOrdersScreen },
  { name: 'Customers', icon: Users, component: CustomersScreen },
  { name: 'Stock', icon: Package, component: StockScreen },
  { name: 'Menu', icon: Menu, component: MenuScreen },
];
