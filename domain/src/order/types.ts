import type { EpochMs } from '../core';
import type { MaterialLine } from '../material/types';

export type OrderStatus = 'pending_payment' | 'paid' | 'shipped' | 'delivered' | 'cancelled';

export const CARRIERS = ['cj', 'korea_post', 'hanjin', 'lotte', 'logen', 'kyungdong'] as const;
export type Carrier = (typeof CARRIERS)[number];

export interface OrderShipment {
  carrier: Carrier;
  tracking_number: string;
  shipped_at: EpochMs;
}

export interface OrderCancellation {
  cause: 'customer' | 'operator' | 'payment_timeout' | 'job_refund';
  /** The operator's explanation for the customer. */
  reason: string | null;
  cancelled_at: EpochMs;
}

export interface MaterialOrder {
  id: string;
  customer_id: string;
  /** Set when the order holds the materials that were picked for a job. */
  job_id: string | null;
  payment_id: string | null;
  items: MaterialLine[];
  total_krw: number;
  recipient_name: string;
  recipient_phone: string;
  ship_address: string;
  status: OrderStatus;
  created_at: EpochMs;
  payment_due_at: EpochMs;
  paid_at: EpochMs | null;
  shipment: OrderShipment | null;
  delivered_at: EpochMs | null;
  cancellation: OrderCancellation | null;
}
