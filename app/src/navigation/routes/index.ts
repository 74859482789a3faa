import { ROLES } from '@bulbit/domain';

import { defineRoute, type RouteDefinition } from '../routeDefinition';
import { Tabs } from '../Tabs';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { chatRoutes } from './chat';
import { jobRoutes } from './job';
import { locationRoutes } from './location';
import { materialRoutes } from './material';
import { notificationRoutes } from './notification';
import { operatorRoutes } from './operator';
import { orderRoutes } from './order';
import { paymentRoutes } from './payment';
import { payoutRoutes } from './payout';
import { proRoutes } from './pro';
import { quoteRoutes } from './quote';
import { requestRoutes } from './request';
import { reviewRoutes } from './review';

export const ROUTES: RouteDefinition[] = [
  defineRoute('Tabs', Tabs, ROLES),
  ...accountRoutes,
  ...authRoutes,
  ...chatRoutes,
  ...jobRoutes,
  ...locationRoutes,
  ...materialRoutes,
  ...notificationRoutes,
  ...operatorRoutes,
  ...orderRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...proRoutes,
  ...quoteRoutes,
  ...requestRoutes,
  ...reviewRoutes,
];
