import { DAY_MS, HOUR_MS, markAllNotificationsReadContract } from '@bulbit/domain';

import type { Controls } from '../functions/controls';
import { seedApplicants } from './applicants';
import { createSeedContext } from './context';
import { seedActiveJobs, seedPastJobs } from './jobs';
import { seedDelayedDeletion, seedResolvedCases } from './moderation';
import { seedOrders } from './orders';
import { seedAcceptedRequest, seedClosedRequests, seedOpenRequests } from './requests';

/** Builds a working marketplace through the real handlers, by moving the clock from the past to the present. */
export async function seedMarketplace(controls: Controls): Promise<void> {
  const now = Date.now();

  await controls.setTime(now - 100 * DAY_MS);
  const context = await createSeedContext(controls);
  await controls.setTime(now - 45 * DAY_MS);
  await seedClosedRequests(context);
  await seedPastJobs(context, now);
  await seedResolvedCases(context);

  await controls.setTime(now - 7 * HOUR_MS);
  await seedApplicants(context);
  await seedActiveJobs(context);
  for (const user of [context.customer, context.pro])
    await controls.call(user, markAllNotificationsReadContract, {});
  await controls.setTime(now - 2 * HOUR_MS);
  await seedOpenRequests(context);

  await controls.setTime(Date.now());
  await controls.runSweeps();
  await seedAcceptedRequest(context);
  await seedOrders(context);
  await seedDelayedDeletion(context);
}
