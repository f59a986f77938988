import { ExportScreen } from '../../screens/export/ExportScreen';
import { ImportScreen } from '../../screens/import/ImportScreen';
import type { RouteTable } from '../routeDefinition';

export const spreadsheetRoutes: RouteTable = {
  Import: { component: ImportScreen, permission: 'importData' },
  Export: { component: ExportScreen, permission: 'exportData' },
};
