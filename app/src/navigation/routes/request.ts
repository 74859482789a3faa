import { RequestWizardScreen } from '../../screens/request/RequestWizardScreen';
import { RequestDetailScreen } from '../../screens/request/RequestDetailScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const requestRoutes: RouteDefinition[] = [
  defineRoute('RequestWizard', RequestWizardScreen, ['customer']),
  defineRoute('RequestDetail', RequestDetailScreen, ['customer'], 'requests/:requestId'),
];
