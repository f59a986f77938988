import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CashDirection, DayRange, WorkOrderStatus } from '@tezgah/domain';

export type WorkOrderFilter = WorkOrderStatus | 'open' | 'overdue' | 'uncollected' | 'all';
export type CustomerFilter = 'all' | 'debtors';
export type StockFilter = 'all' | 'low' | 'out';

export type TabParams = {
  Dashboard: undefined;
  WorkOrders: { filter?: WorkOrderFilter } | undefined;
  Customers: { filter: CustomerFilter } | undefined;
  Stock: { filter: StockFilter } | undefined;
  Menu: undefined;
};

export type StackParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  Setup: undefined;

  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Search: undefined;
  Sync: undefined;

  CustomerDetail: { id: string };
  CustomerForm: { id: string } | undefined;
  DeviceDetail: { id: string };

  WorkOrderIntake: { customerId: string; deviceId?: string } | undefined;
  WorkOrderDetail: { id: string };
  WorkOrderEdit: { id: string };

  StockItemDetail: { id: string };
  StockItemForm: { id?: string; name?: string; barcode?: string } | undefined;

  Sales: undefined;
  NewSale: { customerId: string } | undefined;
  SaleDetail: { id: string };
  SaleReceipt: { id: string; change: number };
  SaleReturn: { saleId: string };

  CashBox: undefined;
  CashEntryForm: { direction: CashDirection };
  DayClose: undefined;
  CashCategories: undefined;

  Reports: { range: DayRange } | undefined;
  Import: { kind: 'customers' | 'stock' } | undefined;
  Export: undefined;

  Invoices: undefined;
  InvoiceForm: { refType: 'sale' | 'work_order'; refId: string };
  InvoiceDetail: { id: string };
  InvoiceSettings: undefined;

  Assistant: { commandId: string } | undefined;
  AssistantHistory: undefined;

  Settings: undefined;
  BusinessSettings: undefined;
  PasswordSettings: undefined;
  Staff: undefined;
  Subscription: undefined;
  AccountDeletion: undefined;
};

/** The screen that shows the record to which a `refType` and `refId` point. */
export const DETAIL_ROUTE_BY_REF_TYPE = {
  work_order: 'WorkOrderDetail',
  customer: 'CustomerDetail',
  sale: 'SaleDetail',
  stock_item: 'StockItemDetail',
} as const;

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<StackParams>
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
