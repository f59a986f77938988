import { LazyReportsScreen } from '../../screens/reports/LazyReportsScreen';
import { SearchScreen } from '../../screens/search/SearchScreen';
import type { RouteTable } from '../routeDefinition';

export const reportRoutes: RouteTable = {
  Reports: { component: LazyReportsScreen, permission: 'viewReports' },
  Search: { component: SearchScreen },
};
