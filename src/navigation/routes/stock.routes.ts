import type { RouteTable } from '../routeDefinition';

export const stockRoutes: RouteTable = {};
