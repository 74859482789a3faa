import { collections, OPEN_REQUEST_STATUSES, paths, type User } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocumentInSeries } from '../core/paging';
import { runTransaction } from '../core/transaction';
import { closeCustomerOrders } from '../order/closeCustomerOrders';
import { revertUserAcceptances } from '../payment/closeUnpaid';
import { withdrawProQuotes } from '../quote/closeQuotes';
import { closeRequest } from '../request/closeRequest';

function cancelOpenRequests(dependencies: Dependencies, customerId: string): Promise<void> {
  return forEachDocumentInSeries(
    dependencies.database,
    {
      collection: collections.requests,
      where: [
        ['customer_id', '==', customerId],
        ['status', 'in', OPEN_REQUEST_STATUSES],
      ],
    },
    ({ id }) =>
      runTransaction(dependencies, async (transaction) => {
        const request = await transaction.get(paths.request(id));
        if (OPEN_REQUEST_STATUSES.includes(request.status))
          await closeRequest(transaction, request, 'cancel');
      }),
  );
}

/** Closes the user's unpaid acceptances, requests, quotes and unpaid orders. It can be repeated. */
export async function closeOpenActivity(
  dependencies: Dependencies,
  user: Pick<User, 'id' | 'role'>,
): Promise<void> {
  // A reverted acceptance reopens its request and its quote, so the reversion goes first.
  await revertUserAcceptances(dependencies, user);
  if (user.role === 'pro') {
    await withdrawProQuotes(dependencies, user.id);
  } else {
    await cancelOpenRequests(dependencies, user.id);
    await closeCustomerOrders(dependencies, user.id);
  }
}
