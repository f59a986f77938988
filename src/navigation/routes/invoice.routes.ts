import { InvoiceDetailScreen } from '../../screens/invoices/detail/InvoiceDetailScreen';
import { InvoiceFormScreen } from '../../screens/invoices/form/InvoiceFormScreen';
import { InvoicesScreen } from '../../screens/invoices/InvoicesScreen';
import { InvoiceSettingsScreen } from '../../screens/invoices/settings/InvoiceSettingsScreen';
import type { RouteTable } from '../routeDefinition';

export const invoiceRoutes: RouteTable = {
  Invoices: { component: InvoicesScreen },
  InvoiceForm: { component: InvoiceFormScreen, isForm: true },
  InvoiceDetail: { component: InvoiceDetailScreen },
  InvoiceSettings: { component: InvoiceSettingsScreen, permission: 'manageBusiness' },
};
