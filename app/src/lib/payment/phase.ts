import type { PayableState, Payment } from '@bulbit/domain';

export type PaymentPhase = 'ready' | 'unfinished' | 'checking' | 'failed' | 'paid' | 'closed';

/** `latestPayment` can belong to an earlier acceptance of the request, and then says nothing about this one. */
export function getPaymentPhase(state: PayableState, latestPayment: Payment | null): PaymentPhase {
  if (state.status !== 'due') return state.status;
  if (latestPayment?.due_at !== state.payable.dueAt) return 'ready';
  if (latestPayment.failure_reason !== null) return 'failed';
  // A capture's snapshot can arrive before its target's.
  return latestPayment.status !== 'pending' || latestPayment.is_result_unknown ? 'checking' : 'unfinished';
}
