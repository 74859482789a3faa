import { getThreadId, paths, type ChatJobEventKind, type Job } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { appendMessage } from './appendMessage';

/** `job` is the job after the event. The event has its own notification, so it does not count as unread. */
export async function postJobEvent(
  transaction: Transaction,
  job: Job,
  event: ChatJobEventKind,
): Promise<void> {
  const thread = await transaction.get(paths.thread(getThreadId(job.request_id, job.pro_id)));
  appendMessage(transaction, thread, {
    id: `event-${thread.last_sequence + 1}`,
    sender_id: null,
    job_event: { kind: event, visit_at: job.visit_at },
  });
  if (event === 'created') {
    const customer = await transaction.get(paths.user(job.customer_id));
    transaction.update(paths.thread(thread.id), { customer_name: customer.display_name });
  }
}
