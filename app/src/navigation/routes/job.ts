import { DisputeDetailScreen } from '../../screens/job/DisputeDetailScreen';
import { FinishJobScreen } from '../../screens/job/FinishJobScreen';
import { JobDetailScreen } from '../../screens/job/JobDetailScreen';
import { ReportProblemScreen } from '../../screens/job/ReportProblemScreen';
import { VisitTimeScreen } from '../../screens/job/VisitTimeScreen';
import { defineRoute, type RouteDefinition } from '../routeDefinition';

export const jobRoutes: RouteDefinition[] = [
  defineRoute('JobDetail', JobDetailScreen, ['customer', 'pro'], 'jobs/:jobId'),
  defineRoute('VisitTime', VisitTimeScreen, ['pro']),
  defineRoute('FinishJob', FinishJobScreen, ['pro']),
  defineRoute('ReportProblem', ReportProblemScreen, ['customer']),
  defineRoute('DisputeDetail', DisputeDetailScreen, ['operator']),
];
