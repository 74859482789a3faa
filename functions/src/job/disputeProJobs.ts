import { collections, jobMachine, paths, REPORTABLE_JOB_STATUSES, type JobDispute } from '@bulbit/domain';

import type { Dependencies } from '../core/dependencies';
import { forEachDocumentInSeries } from '../core/paging';
import { runTransaction } from '../core/transaction';
import { applyJobEvent } from './applyJobEvent';

const SUSPENSION_DISPUTE: JobDispute = { category: 'pro_suspended', text: null, photo_keys: [] };

function disputeJob(dependencies: Dependencies, jobId: string): Promise<void> {
  return runTransaction(dependencies, async (transaction) => {
    const job = await transaction.get(paths.job(jobId));
    if (!jobMachine.canApply(job.status, 'report', 'system')) return;
    await applyJobEvent(transaction, job, {
      event: 'report',
      actor: 'system',
      changes: { dispute: SUSPENSION_DISPUTE },
    });
  });
}

/** Hands the active jobs of a suspended professional to the operators. */
export function disputeProJobs(dependencies: Dependencies, proId: string): Promise<void> {
  return forEachDocumentInSeries(
    dependencies.database,
    {
      collection: collections.jobs,
      where: [
        ['pro_id', '==', proId],
        ['status', 'in', REPORTABLE_JOB_STATUSES],
      ],
    },
    ({ id }) => disputeJob(dependencies, id),
  );
}
