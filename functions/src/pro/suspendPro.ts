import { paths, type User } from '@bulbit/domain';

import { closeOpenActivity } from '../account/closeOpenActivity';
import type { Dependencies } from '../core/dependencies';
import { runTransaction } from '../core/transaction';
import { disputeProJobs } from '../job/disputeProJobs';
import { applyDecision } from './applyDecision';

/** Suspends a professional, with every consequence, and logs the action. A repeat finishes an interrupted run. */
export async function suspendPro(
  dependencies: Dependencies,
  { operator, proId, reason }: { operator: User; proId: string; reason: string },
): Promise<void> {
  await runTransaction(dependencies, async (transaction) => {
    const profile = await transaction.get(paths.pro(proId));
    if (profile.status === 'suspended') return;
    await applyDecision(transaction, profile, { operator, event: 'suspend', reason });
  });
  // Reverting an acceptance can find a capture and create a job, so the jobs come last.
  await closeOpenActivity(dependencies, { id: proId, role: 'pro' });
  await disputeProJobs(dependencies, proId);
}
