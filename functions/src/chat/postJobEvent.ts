import type { Job } from '@bulbit/domain';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** `job` is the job after the event. */
export async function postJobEvent(
  transaction: Transaction,
  job: Job,
  event: 'created' | 'visit_set' | 'started' | 'finished' | 'completed' | 'disputed' | 'refunded',
): Promise<void> {}
