import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const materialRoutes: RouteDefinition[] = [];
