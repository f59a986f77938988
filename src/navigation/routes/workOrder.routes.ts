import type { RouteTable } from '../routeDefinition';

export const workOrderRoutes: RouteTable = {};
