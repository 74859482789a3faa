import { ProProfileScreen } from '../../screens/review/ProProfileScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const reviewRoutes: RouteDefinition[] = [
  defineRoute('ProProfile', ProProfileScreen, ['customer', 'pro', 'operator']),
];
