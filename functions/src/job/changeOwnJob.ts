import { getPartyField, paths, type Job, type User } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { getOwnedDocument } from '../core/ownership';
import { runTransaction, type Transaction } from '../core/transaction';

/** Runs `change` in a transaction, and refuses a caller who is not the job's customer or professional. */
export function changeOwnJob(
  context: Dependencies & { user: User },
  jobId: string,
  change: (transaction: Transaction, job: Job) => Promise<void>,
): Promise<null> {
  const ownerField = getPartyField(context.user);
  return runTransaction(context, async (transaction) => {
    await change(
      transaction,
      await getOwnedDocument(transaction, paths.job(jobId), ownerField, context.user),
    );
    return null;
  });
}
