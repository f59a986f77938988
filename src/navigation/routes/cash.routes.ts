import type { RouteTable } from '../routeDefinition';

export const cashRoutes: RouteTable = {};
