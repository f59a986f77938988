import type { RouteTable } from '../routeDefinition';

export const reportRoutes: RouteTable = {};
