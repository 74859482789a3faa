import type { EpochMs } from '../core';

export type PaymentStatus = 'pending' | 'captured' | 'failed' | 'refunded';

/** What a payment pays for: a request's accepted quote, or a shop order. */
export interface PaymentTarget {
  kind: 'request' | 'order';
  id: string;
}

/** A gateway adapter maps its vendor's failure codes to these. */
export type DeclineReason = 'insufficient_funds' | 'card_rejected' | 'cancelled' | 'timed_out';

/** A capture that pays for nothing, and is refunded automatically. */
export type RejectedCaptureReason = 'late_capture' | 'amount_mismatch';

/** `abandoned`: the gateway had no result when the acceptance or the order was closed. */
export type PaymentFailureReason = DeclineReason | RejectedCaptureReason | 'abandoned';

/** One attempt to pay. Its id, the gateway's reference, names the target and the attempt. */
export interface Payment {
  id: string;
  customer_id: string;
  request_id: string | null;
  quote_id: string | null;
  job_id: string | null;
  order_id: string | null;
  /** Counts the target's attempts from 1. */
  attempt_number: number;
  amount_krw: number;
  /** What the gateway charged, which can differ from `amount_krw`. */
  captured_krw: number;
  refunded_krw: number;
  provider_ref: string | null;
  status: PaymentStatus;
  /** True while the customer may have been charged and the gateway gives no result. */
  is_result_unknown: boolean;
  failure_reason: PaymentFailureReason | null;
  created_at: EpochMs;
  /** The end of the payment window in which the attempt began. */
  due_at: EpochMs;
  /** When the sweep next asks the gateway. Null once the result is final. */
  next_check_at: EpochMs | null;
}

export type RefundStatus = 'pending' | 'failed' | 'done';

/** Its id is the idempotency key that the gateway receives. */
export interface Refund {
  id: string;
  payment_id: string;
  customer_id: string;
  amount_krw: number;
  status: RefundStatus;
  failure_count: number;
  created_at: EpochMs;
  /** When the sweep next sends it. Null once it is done. */
  next_attempt_at: EpochMs | null;
  refunded_at: EpochMs | null;
}
