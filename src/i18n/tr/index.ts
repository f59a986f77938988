import { accounts } from './accounts';
import { assistant } from './assistant';
import { attachments } from './attachments';
import { auth } from './auth';
import { cash } from './cash';
import { common } from './common';
import { customers } from './customers';
import { dashboard } from './dashboard';
import { devices } from './devices';
import { documents } from './documents';
import { errors } from './errors';
import { flags } from './flags';
import { intake } from './intake';
import { invoices } from './invoices';
import { lines } from './lines';
import { messages } from './messages';
import { navigation } from './navigation';
import { payments } from './payments';
import { reports } from './reports';
import { sales } from './sales';
import { screenLock } from './screenLock';
import { settings } from './settings';
import { setup } from './setup';
import { spreadsheets } from './spreadsheets';
import { staff } from './staff';
import { stock } from './stock';
import { subscription } from './subscription';
import { sync } from './sync';
import { validation } from './validation';
import { warranty } from './warranty';
import { workOrders } from './workOrders';

export const tr = {
  accounts,
  assistant,
  attachments,
  auth,
  cash,
  common,
  customers,
  dashboard,
  devices,
  documents,
  errors,
  flags,
  intake,
  invoices,
  lines,
  messages,
  navigation,
  payments,
  reports,
  sales,
  screenLock,
  settings,
  setup,
  spreadsheets,
  staff,
  stock,
  subscription,
  sync,
  validation,
  warranty,
  workOrders,
};
