import type { Quote, WorkRequest } from '@bulbit/domain';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Creates the job, its held payout, its chat event and both parties' notifications. The caller updates the request. */
export async function createJob(
  transaction: Transaction,
  source: { request: WorkRequest; quote: Quote; paymentId: string; orderId: string | null },
): Promise<void> {}
