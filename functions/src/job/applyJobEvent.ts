import {
  DURATIONS_MS,
  getJobRefundKey,
  getThreadId,
  jobMachine,
  paths,
  requestMachine,
  type Actor,
  type Job,
  type JobEvent,
  type JobStatus,
  type NotificationEvent,
  type RequestEvent,
} from '@bulbit/domain';

import { postJobEvent } from '../chat/postJobEvent';
import type { Transaction } from '../core/transaction';
import { cancelLinkedOrder } from '../order/orderPayment';
import { startRefund } from '../payment/startRefund';
import { applyPayoutEvent } from '../payout/payoutLedger';
import { notifyParties } from './notifyParties';

interface EventEffects {
  requestEvent: RequestEvent | null;
  chatEvent: Parameters<typeof postJobEvent>[2];
  notification: NotificationEvent;
}

const EFFECTS: Record<JobEvent, EventEffects> = {
  set_visit: { requestEvent: null, chatEvent: 'visit_set', notification: 'job_visit_set' },
  start: { requestEvent: 'start_job', chatEvent: 'started', notification: 'job_started' },
  finish: { requestEvent: 'finish_job', chatEvent: 'finished', notification: 'job_finished' },
  approve: { requestEvent: 'complete_job', chatEvent: 'completed', notification: 'job_completed' },
  report: { requestEvent: null, chatEvent: 'disputed', notification: 'job_disputed' },
  cancel: { requestEvent: 'refund_job', chatEvent: 'refunded', notification: 'job_cancelled' },
  resolve_completed: {
    requestEvent: 'complete_job',
    chatEvent: 'completed',
    notification: 'dispute_resolved',
  },
  resolve_refunded: { requestEvent: 'refund_job', chatEvent: 'refunded', notification: 'dispute_resolved' },
};

async function refundJob(transaction: Transaction, job: Job): Promise<number> {
  const materialsKrw = job.order_id === null ? 0 : await cancelLinkedOrder(transaction, job.order_id);
  const amountKrw = job.quote_krw + materialsKrw;
  await startRefund(transaction, { paymentId: job.payment_id, amountKrw, key: getJobRefundKey(job.id) });
  return amountKrw;
}

/** Moves the money that entering `status` moves, and returns the fields that record the entry. */
async function enterStatus(
  transaction: Transaction,
  job: Job,
  status: JobStatus,
  actor: Actor,
): Promise<Partial<Job>> {
  const { now } = transaction;
  const closure = { closed_at: now, closed_by: actor, chat_closes_at: now + DURATIONS_MS.chatAfterJob };
  switch (status) {
    case 'scheduled':
      return {};
    case 'in_progress':
      return { started_at: now };
    case 'finished':
      return {
        finished_at: now,
        reminder_due_at: now + DURATIONS_MS.autoApproval - DURATIONS_MS.autoApprovalReminder,
      };
    case 'disputed':
      return { disputed_at: now };
    case 'completed':
      await applyPayoutEvent(transaction, job.id, 'complete_job', 'system');
      return { ...closure, approved_at: now };
    case 'refunded':
      await applyPayoutEvent(transaction, job.id, 'refund_job', 'system');
      return { ...closure, refund_krw: await refundJob(transaction, job) };
  }
}

/** The only writer of a job's status. It keeps the request, payout, refund, chat and notifications in step. */
export async function applyJobEvent(
  transaction: Transaction,
  job: Job,
  { event, actor, changes }: { event: JobEvent; actor: Actor; changes?: Partial<Job> },
): Promise<void> {
  const status = jobMachine.getNextStatus(job.status, event, actor);
  await transaction.prefetch([
    paths.request(job.request_id),
    paths.thread(getThreadId(job.request_id, job.pro_id)),
  ]);
  const entry = await enterStatus(transaction, job, status, actor);
  const updated: Job = { ...job, reminder_due_at: null, ...changes, ...entry, status };
  transaction.set(paths.job(job.id), updated);

  const { requestEvent, chatEvent, notification } = EFFECTS[event];
  if (requestEvent) {
    const request = await transaction.get(paths.request(job.request_id));
    transaction.update(paths.request(request.id), {
      status: requestMachine.getNextStatus(request.status, requestEvent, 'system'),
    });
  }
  await postJobEvent(transaction, updated, chatEvent);
  notifyParties(transaction, updated, notification, actor);
}
