import { JobDetailScreen } from '../../screens/job/JobDetailScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const jobRoutes: RouteDefinition[] = [
  defineRoute('JobDetail', JobDetailScreen, ['customer', 'pro'], 'jobs/:jobId'),
];
