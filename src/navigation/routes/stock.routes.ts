import { StockItemDetailScreen } from '../../screens/stock/detail/StockItemDetailScreen';
import { StockItemFormScreen } from '../../screens/stock/form/StockItemFormScreen';
import type { RouteTable } from '../routeDefinition';

export const stockRoutes: RouteTable = {
  StockItemDetail: { component: StockItemDetailScreen },
  StockItemForm: { component: StockItemFormScreen, isForm: true },
};
