import { ReportDetailScreen } from '../../screens/operator/ReportDetailScreen';
import { ReportsScreen } from '../../screens/operator/ReportsScreen';
import { BlockedUsersScreen } from '../../screens/operator/BlockedUsersScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const operatorRoutes: RouteDefinition[] = [
  defineRoute('Reports', ReportsScreen, ['operator']),
  defineRoute('ReportDetail', ReportDetailScreen, ['operator']),
  defineRoute('BlockedUsers', BlockedUsersScreen, ['customer', 'pro']),
];
