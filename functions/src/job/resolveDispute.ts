import { paths, resolveDisputeContract } from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { runTransaction } from '../core/transaction';
import { logOperatorAction } from '../operator/logOperatorAction';
import { applyJobEvent } from './applyJobEvent';

export const resolveDispute = defineCallable(resolveDisputeContract, ({ job_id, outcome, reason }, context) =>
  runTransaction(context, async (transaction) => {
    const job = await transaction.get(paths.job(job_id));
    if (job.closed_by === 'operator' && job.status === outcome) return null;

    await applyJobEvent(transaction, job, {
      event: `resolve_${outcome}`,
      actor: 'operator',
      changes: { close_reason: reason },
    });
    const kind = outcome === 'completed' ? 'complete_dispute' : 'refund_dispute';
    logOperatorAction(transaction, context.user, { kind, targetId: job.id, reason });
    return null;
  }),
);
