import type { EpochMs } from '../core';
import type { RequestSummary } from '../request/types';

export const PAYOUT_STATUSES = ['held', 'eligible', 'paid', 'cancelled'] as const;
export type PayoutStatus = (typeof PAYOUT_STATUSES)[number];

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
  /** When the job was completed. */
  eligible_at: EpochMs | null;
  paid_at: EpochMs | null;
  /** The account that received the transfer. Null before it, and once the professional's account is erased. */
  account: BankAccount | null;
}

/** Readable by its owner and by operators. */
export interface BankAccount {
  bank_code: string;
  account_no: string;
  holder_name: string;
}

export interface MonthlyEarnings {
  net_krw: number;
  job_count: number;
}

/** A professional's running totals. Every payout change updates them, so showing them costs one read. */
export interface Earnings {
  net_krw_by_status: Record<PayoutStatus, number>;
  /** The completed jobs, keyed by the Seoul month (`YYYY-MM`) of their completion. */
  months: Record<string, MonthlyEarnings>;
}
