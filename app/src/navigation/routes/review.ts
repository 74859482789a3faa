import { ProProfileScreen } from '../../screens/review/ProProfileScreen';
import { ReviewScreen } from '../../screens/review/ReviewScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const reviewRoutes: RouteDefinition[] = [
  defineRoute('ProProfile', ProProfileScreen, ['customer', 'pro', 'operator']),
  defineRoute('Review', ReviewScreen, ['customer']),
];
