import { paths, requestMachine, type WorkRequest } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { closeSentQuotes } from '../quote/closeQuotes';

/** Cancels or expires an open or quoted request, with its sent quotes. */
export async function closeRequest(
  transaction: Transaction,
  request: WorkRequest,
  event: 'cancel' | 'expire',
): Promise<void> {
  const isExpiry = event === 'expire';
  const status = requestMachine.getNextStatus(request.status, event, isExpiry ? 'system' : 'customer');

  if (request.quote_count > 0)
    await closeSentQuotes(transaction, request.id, isExpiry ? 'expire' : 'decline');
  transaction.update(paths.request(request.id), { status, is_listed: false });
  if (isExpiry) {
    notifyUser(transaction, {
      userId: request.customer_id,
      event: 'request_expired',
      refId: request.id,
      subject: request,
    });
  }
}
