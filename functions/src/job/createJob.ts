import { getRequestSummary, paths, type Job, type Quote, type WorkRequest } from '@bulbit/domain';

import { postJobEvent } from '../chat/postJobEvent';
import type { Transaction } from '../core/transaction';
import { createHeldPayout } from '../payout/payoutLedger';
import { notifyParties } from './notifyParties';

/** Creates the job, its held payout, its chat event and both parties' notifications. The caller updates the request. */
export async function createJob(
  transaction: Transaction,
  source: { request: WorkRequest; quote: Quote; paymentId: string; orderId: string | null },
): Promise<void> {
  const { request, quote, paymentId, orderId } = source;
  const order = orderId === null ? null : await transaction.get(paths.order(orderId));
  const job: Job = {
    id: request.id,
    request_id: request.id,
    quote_id: quote.id,
    payment_id: paymentId,
    order_id: orderId,
    customer_id: request.customer_id,
    pro_id: quote.pro_id,
    pro_name: quote.pro.business_name,
    request: getRequestSummary(request),
    status: 'scheduled',
    quote_krw: quote.total_krw,
    materials_krw: order?.total_krw ?? 0,
    visit_at: null,
    after_photo_keys: [],
    created_at: transaction.now,
    started_at: null,
    finished_at: null,
    approved_at: null,
    reminder_due_at: null,
    disputed_at: null,
    dispute: null,
    closed_at: null,
    closed_by: null,
    close_reason: null,
    refund_krw: 0,
    has_review: false,
    chat_closes_at: null,
  };
  transaction.set(paths.job(job.id), job);
  await createHeldPayout(transaction, job, quote.fee_krw);
  await postJobEvent(transaction, job, 'created');
  notifyParties(transaction, job, 'job_created', 'system');
}
