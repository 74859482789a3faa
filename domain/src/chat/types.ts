import type { EpochMs } from '../core';
import type { MediaKey } from '../media/types';
import type { RequestSummary } from '../request/types';

export type ChatParty = 'customer' | 'pro';

export interface Thread {
  /** `request_id:pro_id`. */
  id: string;
  request_id: string;
  customer_id: string;
  pro_id: string;
  /** The professional's latest quote on the request. */
  quote_id: string;
  request: RequestSummary;
  /** Abbreviated until the job exists. A name is null after its account is deleted. */
  customer_name: string | null;
  pro_name: string | null;
  /** The `sequence` of the newest message. */
  last_sequence: number;
  last_message: MessagePreview | null;
  customer_unread_count: number;
  pro_unread_count: number;
  /** The parties who block the other one. A user's own block list is private, so the thread repeats it. */
  blocker_ids: string[];
  updated_at: EpochMs;
}

export type ChatJobEventKind =
  'created' | 'visit_set' | 'started' | 'finished' | 'completed' | 'disputed' | 'refunded';

export interface ChatJobEvent {
  kind: ChatJobEventKind;
  visit_at: EpochMs | null;
}

export interface Message {
  id: string;
  thread_id: string;
  /** The position in the thread, from 1. Unlike `sent_at`, no two messages share it. */
  sequence: number;
  /** Null for a job event. */
  sender_id: string | null;
  body: string;
  image_key: MediaKey | null;
  job_event: ChatJobEvent | null;
  /** True when contact details were removed from `body`. */
  is_masked: boolean;
  /** True when an operator removed the body and the image. */
  is_hidden: boolean;
  sent_at: EpochMs;
  read_at: EpochMs | null;
}

export type MessagePreview = Pick<
  Message,
  'id' | 'sender_id' | 'body' | 'image_key' | 'job_event' | 'is_hidden'
>;
