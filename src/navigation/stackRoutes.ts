import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import type { RouteTable } from './routeDefinition';
import { assistantRoutes } from './routes/assistant.routes';
import { cashRoutes } from './routes/cash.routes';
import { customerRoutes } from './routes/customer.routes';
import { invoiceRoutes } from './routes/invoice.routes';
import { reportRoutes } from './routes/report.routes';
import { saleRoutes } from './routes/sale.routes';
import { settingsRoutes, setupRoutes } from './routes/settings.routes';
import { spreadsheetRoutes } from './routes/spreadsheet.routes';
import { stockRoutes } from './routes/stock.routes';
import { workOrderRoutes } from './routes/workOrder.routes';
import { Tabs } from './Tabs';

export const SIGN_IN_ROUTES: RouteTable = {
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
};

export const SETUP_ROUTES = setupRoutes;

export const SHOP_ROUTES: RouteTable = {
  Tabs: { component: Tabs },
  ...workOrderRoutes,
  ...customerRoutes,
  ...stockRoutes,
  ...saleRoutes,
  ...cashRoutes,
  ...reportRoutes,
  ...spreadsheetRoutes,
  ...invoiceRoutes,
  ...assistantRoutes,
  ...settingsRoutes,
};
