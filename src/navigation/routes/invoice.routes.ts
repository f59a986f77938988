import type { RouteTable } from '../routeDefinition';

export const invoiceRoutes: RouteTable = {};
