import { paths, type User } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { runTransaction } from '../core/transaction';
import { disputeProJobs } from '../job/disputeProJobs';
import { revertUserAcceptances } from '../payment/closeUnpaid';
import { withdrawProQuotes } from '../quote/closeQuotes';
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
  // A reversion returns its quote to `sent`, or finds a capture and creates a job, so it comes first.
  await revertUserAcceptances(dependencies, { id: proId, role: 'pro' });
  await withdrawProQuotes(dependencies, proId);
  await disputeProJobs(dependencies, proId);
}
