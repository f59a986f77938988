import { AssistantHistoryScreen } from '../screens/assistant/AssistantHistoryScreen';
import { AssistantScreen } from '../screens/assistant/AssistantScreen';
import { SignInCodeScreen } from '../screens/auth/SignInCodeScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { CashBoxScreen } from '../screens/cash/CashBoxScreen';
import { CashCategoriesScreen } from '../screens/cash/categories/CashCategoriesScreen';
import { DayCloseScreen } from '../screens/cash/dayClose/DayCloseScreen';
import { CashEntryFormScreen } from '../screens/cash/entry/CashEntryFormScreen';
import { CustomerDetailScreen } from '../screens/customers/detail/CustomerDetailScreen';
import { CustomerFormScreen } from '../screens/customers/form/CustomerFormScreen';
import { DeviceDetailScreen } from '../screens/devices/detail/DeviceDetailScreen';
import { ExportScreen } from '../screens/export/ExportScreen';
import { ImportScreen } from '../screens/import/ImportScreen';
import { InvoiceDetailScreen } from '../screens/invoices/detail/InvoiceDetailScreen';
import { InvoiceFormScreen } from '../screens/invoices/form/InvoiceFormScreen';
import { InvoicesScreen } from '../screens/invoices/InvoicesScreen';
import { InvoiceSettingsScreen } from '../screens/invoices/settings/InvoiceSettingsScreen';
import { LazyReportsScreen } from '../screens/reports/LazyReportsScreen';
import { SaleDetailScreen } from '../screens/sales/detail/SaleDetailScreen';
import { SaleReceiptScreen } from '../screens/sales/detail/SaleReceiptScreen';
import { NewSaleScreen } from '../screens/sales/form/NewSaleScreen';
import { SaleReturnScreen } from '../screens/sales/return/SaleReturnScreen';
import { SalesScreen } from '../screens/sales/SalesScreen';
import { SearchScreen } from '../screens/search/SearchScreen';
import { AccountDeletionScreen } from '../screens/settings/AccountDeletionScreen';
import { BusinessSettingsScreen } from '../screens/settings/BusinessSettingsScreen';
import { PasswordSettingsScreen } from '../screens/settings/PasswordSettingsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { SetupScreen } from '../screens/setup/SetupScreen';
import { StaffScreen } from '../screens/staff/StaffScreen';
import { StockItemDetailScreen } from '../screens/stock/detail/StockItemDetailScreen';
import { StockItemFormScreen } from '../screens/stock/form/StockItemFormScreen';
import { SubscriptionScreen } from '../screens/subscription/SubscriptionScreen';
import { SyncScreen } from '../screens/sync/SyncScreen';
import { WorkOrderDetailScreen } from '../screens/workOrders/detail/WorkOrderDetailScreen';
import { WorkOrderEditScreen } from '../screens/workOrders/form/WorkOrderEditScreen';
import { WorkOrderIntakeScreen } from '../screens/workOrders/intake/WorkOrderIntakeScreen';
import type { RouteTable } from './routeDefinition';
import { Tabs } from './Tabs';

export const SIGN_IN_ROUTES: RouteTable = {
  SignIn: { component: SignInScreen },
  SignInCode: { component: SignInCodeScreen },
};

export const SETUP_ROUTES: RouteTable = {
  Setup: { component: SetupScreen },
  AccountDeletion: { component: AccountDeletionScreen, isForm: true },
};

export const SHOP_ROUTES: Required<Omit<RouteTable, 'SignIn' | 'SignInCode' | 'Setup'>> = {
  Tabs: { component: Tabs },
  Search: { component: SearchScreen },
  Sync: { component: SyncScreen },

  CustomerDetail: { component: CustomerDetailScreen },
  CustomerForm: { component: CustomerFormScreen, isForm: true },
  DeviceDetail: { component: DeviceDetailScreen },

  WorkOrderIntake: { component: WorkOrderIntakeScreen, isForm: true },
  WorkOrderDetail: { component: WorkOrderDetailScreen },
  WorkOrderEdit: { component: WorkOrderEditScreen, isForm: true },

  StockItemDetail: { component: StockItemDetailScreen },
  StockItemForm: { component: StockItemFormScreen, isForm: true },

  Sales: { component: SalesScreen },
  NewSale: { component: NewSaleScreen, isForm: true },
  SaleReceipt: { component: SaleReceiptScreen },
  SaleDetail: { component: SaleDetailScreen },
  SaleReturn: { component: SaleReturnScreen, isForm: true },

  CashBox: { component: CashBoxScreen },
  CashEntryForm: { component: CashEntryFormScreen, isForm: true },
  DayClose: { component: DayCloseScreen, isForm: true },
  CashCategories: { component: CashCategoriesScreen, permission: 'manageBusiness' },

  Reports: { component: LazyReportsScreen, permission: 'viewReports' },
  Import: { component: ImportScreen, permission: 'importData' },
  Export: { component: ExportScreen, permission: 'exportData' },

  Invoices: { component: InvoicesScreen },
  InvoiceForm: { component: InvoiceFormScreen, isForm: true },
  InvoiceDetail: { component: InvoiceDetailScreen },
  InvoiceSettings: { component: InvoiceSettingsScreen, permission: 'manageBusiness' },

  Assistant: { component: AssistantScreen, isForm: true },
  AssistantHistory: { component: AssistantHistoryScreen },

  Settings: { component: SettingsScreen },
  BusinessSettings: {
    component: BusinessSettingsScreen,
    isForm: true,
    permission: 'manageBusiness',
  },
  PasswordSettings: { component: PasswordSettingsScreen, isForm: true },
  Staff: { component: StaffScreen, permission: 'manageStaff' },
  Subscription: { component: SubscriptionScreen },
  AccountDeletion: { component: AccountDeletionScreen, isForm: true },
};
