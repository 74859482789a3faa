import type { CalendarDate, Category, EpochMs } from '../core';
import type { Address, Coordinates, District } from '../location/types';
import type { MaterialLine } from '../material/types';
import type { MediaKey } from '../media/types';
import type { SymptomCode } from './symptoms';
import type { TaskDetailCode } from './taskDetails';

export const SPACE_TYPES = ['apartment', 'house', 'office', 'shop', 'other'] as const;
export type SpaceType = (typeof SPACE_TYPES)[number];

export type RequestStatus =
  | 'open'
  | 'quoted'
  | 'accepted'
  | 'paid'
  | 'in_progress'
  | 'finished'
  | 'completed'
  | 'cancelled'
  | 'expired';

export interface RequestTask {
  id: string;
  category: Category;
  quantity: number;
  detail_codes: TaskDetailCode[];
  /** Free text, masked. */
  detail: string | null;
}

/** Holds nothing that a professional may not see before payment. The coordinates are on a 500 m grid. */
export interface WorkRequest extends Coordinates {
  id: string;
  customer_id: string;
  status: RequestStatus;
  space_type: SpaceType;
  tasks: RequestTask[];
  /** The categories of `tasks`, for the feed query. */
  categories: Category[];
  symptom_codes: SymptomCode[];
  materials: MaterialLine[];
  photo_keys: MediaKey[];
  /** Empty means any day. */
  preferred_dates: CalendarDate[];
  /** Masked. */
  note: string | null;
  district: District;
  /** True while the request is open or quoted and below the quote cap. */
  is_listed: boolean;
  /** Everyone who has quoted, withdrawn quotes included. The quote cap counts these. */
  quoted_pro_ids: string[];
  /** The number and the lowest total of the quotes that the customer can choose from. */
  quote_count: number;
  lowest_quote_krw: number | null;
  /** Set from the acceptance of a quote, and cleared when the acceptance is reverted. */
  acceptance: Acceptance | null;
  created_at: EpochMs;
  expires_at: EpochMs;
}

export interface Acceptance {
  quote_id: string;
  pro_id: string;
  pro_name: string;
  quote_krw: number;
  /** The picked materials that the customer kept. Their stock is reserved. */
  materials: MaterialLine[];
  accepted_at: EpochMs;
  payment_due_at: EpochMs;
}

/** Readable by the customer, and by the chosen professional from the job's creation until chat closes. */
export interface RequestContact {
  address: Address;
  customer_name: string;
  phone: string | null;
  /** The unmasked originals of the request's free text. */
  note: string | null;
  /** By task id. */
  task_details: Record<string, string>;
}

/** The part of a request that quotes, jobs, payouts and threads repeat, so that a list row costs one read. */
export type RequestSummary = Pick<WorkRequest, 'space_type' | 'tasks' | 'district'>;
