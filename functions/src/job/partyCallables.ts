import {
  approveJobContract,
  cancelJobContract,
  finishJobContract,
  isAutoApprovalDue,
  isValidVisitTime,
  Refusal,
  reportProblemContract,
  setVisitTimeContract,
  startJobContract,
} from '@bulbit/domain';

import { defineCallable } from '../core/callable';
import { attachMedia } from '../media/attachMedia';
import { applyJobEvent } from './applyJobEvent';
import { changeOwnJob } from './changeOwnJob';

// Each handler returns early when its effect is already stored, so a repeated call changes nothing.

export const setVisitTime = defineCallable(setVisitTimeContract, ({ job_id, visit_at }, context) =>
  changeOwnJob(context, job_id, async (transaction, job) => {
    if (job.visit_at === visit_at) return;
    if (!isValidVisitTime(visit_at, transaction.now)) throw new Refusal('invalid_visit_time');
    await applyJobEvent(transaction, job, { event: 'set_visit', actor: 'pro', changes: { visit_at } });
  }),
);

export const startJob = defineCallable(startJobContract, ({ job_id }, context) =>
  changeOwnJob(context, job_id, async (transaction, job) => {
    if (job.started_at !== null) return;
    await applyJobEvent(transaction, job, { event: 'start', actor: 'pro' });
  }),
);

export const finishJob = defineCallable(finishJobContract, ({ job_id, photo_keys }, context) =>
  changeOwnJob(context, job_id, async (transaction, job) => {
    if (job.finished_at !== null) return;
    await attachMedia(transaction, { keys: photo_keys, ownerId: job.pro_id, kind: 'job' });
    await applyJobEvent(transaction, job, {
      event: 'finish',
      actor: 'pro',
      changes: { after_photo_keys: photo_keys },
    });
  }),
);

export const approveJob = defineCallable(approveJobContract, ({ job_id }, context) =>
  changeOwnJob(context, job_id, async (transaction, job) => {
    if (job.status === 'completed') return;
    await applyJobEvent(transaction, job, { event: 'approve', actor: 'customer' });
  }),
);

export const reportProblem = defineCallable(reportProblemContract, ({ job_id, ...dispute }, context) =>
  changeOwnJob(context, job_id, async (transaction, job) => {
    if (job.dispute?.category === dispute.category && job.dispute.text === dispute.text) return;
    if (job.closed_by === 'system' || isAutoApprovalDue(job, transaction.now)) {
      throw new Refusal('report_window_closed');
    }
    await attachMedia(transaction, { keys: dispute.photo_keys, ownerId: job.customer_id, kind: 'dispute' });
    await applyJobEvent(transaction, job, { event: 'report', actor: 'customer', changes: { dispute } });
  }),
);

export const cancelJob = defineCallable(cancelJobContract, ({ job_id, reason }, context) =>
  changeOwnJob(context, job_id, async (transaction, job) => {
    if (job.status === 'refunded') return;
    await applyJobEvent(transaction, job, {
      event: 'cancel',
      actor: context.user.role,
      changes: { close_reason: reason },
    });
  }),
);
