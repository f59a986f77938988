import type { RouteTable } from '../routeDefinition';

export const assistantRoutes: RouteTable = {};
