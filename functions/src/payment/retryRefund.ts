import { collections, paths, Refusal, retryRefundContract } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { defineSweep, SWEEP_CONCURRENCY } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { logOperatorAction } from '../operator/logOperatorAction';
import { sendRefund } from './sendRefund';

export const retryRefund = defineCallable(retryRefundContract, async (input, context) => {
  const refund = await context.database.get(paths.refund(input.refund_id));
  if (refund.status === 'done') return null;
  await runTransaction(context, (transaction) =>
    logOperatorAction(transaction, context.user, { kind: 'retry_refund', targetId: refund.id }),
  );
  if (!(await sendRefund(context, refund))) throw new Refusal('refund_failed_again');
  return null;
});

export const retryDueRefunds = defineSweep({
  name: 'retryDueRefunds',
  intervalMinutes: 5,
  collection: collections.refunds,
  dueField: 'next_attempt_at',
  concurrency: SWEEP_CONCURRENCY,
  handle: (refund, dependencies) => sendRefund(dependencies, refund),
});
