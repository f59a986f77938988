import type { RouteTable } from '../routeDefinition';

export const settingsRoutes: RouteTable = {};

export const setupRoutes: RouteTable = {};
