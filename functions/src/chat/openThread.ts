import type { Quote, WorkRequest } from '@bulbit/domain';
import type { Transaction } from '../core/transaction';

// PENDING: its owner replaces this body.
/** Creates the thread of a first quote, or points it at a replacement. */
export async function openThread(
  transaction: Transaction,
  request: WorkRequest,
  quote: Quote,
): Promise<void> {}
