import { collections, OPEN_REQUEST_STATUSES, paths, requestMachine } from '@bulbit/domain';

import { defineSweep, SWEEP_CONCURRENCY } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { closeRequest } from './closeRequest';

export const expireRequests = defineSweep({
  name: 'expireRequests',
  intervalMinutes: 10,
  collection: collections.requests,
  where: [['status', 'in', OPEN_REQUEST_STATUSES]],
  dueField: 'expires_at',
  concurrency: SWEEP_CONCURRENCY,
  handle: ({ id }, dependencies) =>
    runTransaction(dependencies, async (transaction) => {
      const request = await transaction.get(paths.request(id));
      if (requestMachine.canApply(request.status, 'expire', 'system')) {
        await closeRequest(transaction, request, 'expire');
      }
    }),
});
