import { RestrictedAccountScreen } from '../../screens/account/RestrictedAccountScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const accountRoutes: RouteDefinition[] = [
  defineRoute('RestrictedAccount', RestrictedAccountScreen, ['restricted']),
];
