import type { EpochMs } from '../core';

export type PaymentStatus = 'pending' | 'captured' | 'failed' | 'refunded';

/** What a payment pays for: a request's accepted quote, or a shop order. */
export interface PaymentTarget {
  kind: 'request' | 'order';
  id: string;
}

/** One attempt to pay. */
export interface Payment {
  id: string;
  customer_id: string;
  request_id: string | null;
  quote_id: string | null;
  job_id: string | null;
  order_id: string | null;
  amount_krw: number;
  refunded_krw: number;
  provider_ref: string | null;
  status: PaymentStatus;
  failure_reason: string | null;
  created_at: EpochMs;
}

/** Its id is the idempotency key that the gateway receives. */
export interface Refund {
  id: string;
  payment_id: string;
  customer_id: string;
  amount_krw: number;
  status: 'pending' | 'failed' | 'done';
  created_at: EpochMs;
}
