import type { RouteTable } from '../routeDefinition';

export const spreadsheetRoutes: RouteTable = {};
