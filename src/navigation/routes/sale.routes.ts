import type { RouteTable } from '../routeDefinition';

export const saleRoutes: RouteTable = {};
