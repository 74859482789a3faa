import type { EpochMs } from '../core';
import type { MaterialLine } from '../material/types';

export type OrderStatus = 'pending_payment' | 'paid' | 'shipped' | 'delivered' | 'cancelled';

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
}
