import type { EpochMs } from '../core';
import type { MediaKey } from '../media/types';
import type { RequestSummary } from '../request/types';

export interface Thread {
  /** `request_id:pro_id`. */
  id: string;
  request_id: string;
  customer_id: string;
  pro_id: string;
  /** The professional's latest quote on the request. */
  quote_id: string;
  request: RequestSummary;
  updated_at: EpochMs;
}

export interface Message {
  id: string;
  thread_id: string;
  sender_id: string;
  body: string;
  image_key: MediaKey | null;
  sent_at: EpochMs;
}
