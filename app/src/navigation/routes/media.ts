import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const mediaRoutes: RouteDefinition[] = [];
