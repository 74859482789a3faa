import { NotificationsScreen } from '../../screens/notification/NotificationsScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const notificationRoutes: RouteDefinition[] = [
  defineRoute('Notifications', NotificationsScreen, ['customer', 'pro']),
];
