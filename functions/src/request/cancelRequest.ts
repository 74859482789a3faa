import { cancelRequestContract, getEffectiveRequestStatus, paths } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { getOwnedDocument } from '../core/ownership';
import { runTransaction } from '../core/transaction';
import { closeRequest } from './closeRequest';

export const cancelRequest = defineCallable(cancelRequestContract, ({ request_id }, context) =>
  runTransaction(context, async (transaction) => {
    const request = await getOwnedDocument(
      transaction,
      paths.request(request_id),
      'customer_id',
      context.user,
    );
    // A repeated call, or one that the expiry overtook, finds the request closed as it asks.
    if (request.status === 'cancelled' || request.status === 'expired') return null;

    const isOverdue = getEffectiveRequestStatus(request, transaction.now) === 'expired';
    await closeRequest(transaction, request, isOverdue ? 'expire' : 'cancel');
    return null;
  }),
);
