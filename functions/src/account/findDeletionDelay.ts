import { collections, createBlockingJobsQuery, type DeletionDelay, type User } from '@bulbit/domain';

import type { Reader } from '../core/database';

export async function findDeletionDelay(reader: Reader, user: User): Promise<DeletionDelay | null> {
  if ((await reader.list(createBlockingJobsQuery(user))).length > 0) return 'active_job';

  if (user.role === 'pro') {
    const payouts = await reader.list({
      collection: collections.payouts,
      where: [
        ['pro_id', '==', user.id],
        ['status', '==', 'eligible'],
      ],
      limit: 1,
    });
    return payouts.length > 0 ? 'unpaid_payout' : null;
  }

  const orders = await reader.list({
    collection: collections.orders,
    where: [
      ['customer_id', '==', user.id],
      ['status', 'in', ['paid', 'shipped']],
    ],
    limit: 1,
  });
  return orders.length > 0 ? 'undelivered_order' : null;
}
