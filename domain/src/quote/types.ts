import type { CalendarDate, EpochMs } from '../core';
import type { ProProfile } from '../pro/types';
import type { RequestSummary } from '../request/types';

export type QuoteStatus = 'sent' | 'withdrawn' | 'accepted' | 'declined' | 'expired';

/** Line totals including VAT, not unit prices. */
export interface QuoteAmounts {
  travel_krw: number;
  material_krw: number;
  labor_krw: number;
}

export interface QuoteLine extends QuoteAmounts {
  task_id: string;
}

export interface Quote {
  id: string;
  request_id: string;
  customer_id: string;
  pro_id: string;
  status: QuoteStatus;
  lines: QuoteLine[];
  /** Masked. */
  note: string | null;
  earliest_visit: CalendarDate;
  valid_until: CalendarDate;
  total_krw: number;
  /** The platform fee, fixed when the quote is sent. */
  fee_krw: number;
  /** The professional at the time of sending. */
  pro: Pick<ProProfile, 'business_name' | 'license_type' | 'rating_avg' | 'rating_count'>;
  request: RequestSummary;
  created_at: EpochMs;
}
