import { collections, DURATIONS_MS, isAutoApprovalDue, paths } from '@bulbit/domain';

import { defineSweep, SWEEP_CONCURRENCY } from '../core/sweep';
import { runTransaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';
import { applyJobEvent } from './applyJobEvent';

export const approveFinishedJobs = defineSweep({
  name: 'approveFinishedJobs',
  intervalMinutes: 5,
  collection: collections.jobs,
  where: [['status', '==', 'finished']],
  dueField: 'finished_at',
  getCutoff: (now) => now - DURATIONS_MS.autoApproval,
  handle: ({ id }, dependencies) =>
    runTransaction(dependencies, async (transaction) => {
      const job = await transaction.get(paths.job(id));
      if (!isAutoApprovalDue(job, transaction.now)) return;
      await applyJobEvent(transaction, job, { event: 'approve', actor: 'system' });
    }),
});

export const sendApprovalReminders = defineSweep({
  name: 'sendApprovalReminders',
  intervalMinutes: 5,
  collection: collections.jobs,
  dueField: 'reminder_due_at',
  concurrency: SWEEP_CONCURRENCY,
  handle: ({ id }, dependencies) =>
    runTransaction(dependencies, async (transaction) => {
      const job = await transaction.get(paths.job(id));
      if (job.reminder_due_at === null || isAutoApprovalDue(job, transaction.now)) return;
      transaction.update(paths.job(id), { reminder_due_at: null });
      notifyUser(transaction, {
        userId: job.customer_id,
        event: 'job_approval_reminder',
        refId: id,
        subject: job.request,
      });
    }),
});
