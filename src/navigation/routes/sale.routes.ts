import { SaleDetailScreen } from '../../screens/sales/detail/SaleDetailScreen';
import { SaleReceiptScreen } from '../../screens/sales/detail/SaleReceiptScreen';
import { NewSaleScreen } from '../../screens/sales/form/NewSaleScreen';
import { SaleReturnScreen } from '../../screens/sales/return/SaleReturnScreen';
import { SalesScreen } from '../../screens/sales/SalesScreen';
import type { RouteTable } from '../routeDefinition';

export const saleRoutes: RouteTable = {
  Sales: { component: SalesScreen },
  NewSale: { component: NewSaleScreen, isForm: true },
  SaleReceipt: { component: SaleReceiptScreen },
  SaleDetail: { component: SaleDetailScreen },
  SaleReturn: { component: SaleReturnScreen, isForm: true },
};
