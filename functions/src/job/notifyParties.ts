import type { Actor, Job, NotificationEvent } from '@bulbit/domain';

import type { Transaction } from '../core/transaction';
import { notifyUser } from '../notification/notifyUser';

/** Notifies each party of `job` that is not the `actor`. */
export function notifyParties(
  transaction: Transaction,
  job: Job,
  event: NotificationEvent,
  actor: Actor,
): void {
  const notification = { event, refId: job.id, subject: job.request };
  if (actor !== 'customer') notifyUser(transaction, { ...notification, userId: job.customer_id });
  if (actor !== 'pro') notifyUser(transaction, { ...notification, userId: job.pro_id });
}
