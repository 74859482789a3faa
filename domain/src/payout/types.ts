import type { EpochMs } from '../core';
import type { RequestSummary } from '../request/types';

export type PayoutStatus = 'held' | 'eligible' | 'paid' | 'cancelled';

/** Its id is its job's id. */
export interface Payout {
  id: string;
  pro_id: string;
  request: RequestSummary;
  status: PayoutStatus;
  total_krw: number;
  fee_krw: number;
  net_krw: number;
  created_at: EpochMs;
  paid_at: EpochMs | null;
}

/** Readable by its owner and by operators. */
export interface BankAccount {
  bank_code: string;
  account_no: string;
  holder_name: string;
}
