import type { EpochMs } from '../core';
import type { RequestTask } from '../request/types';
import type { NotificationEvent } from './events';

export type NotificationKind =
  | 'new_request'
  | 'new_quote'
  | 'new_message'
  | 'quote_accepted'
  | 'job_update'
  | 'payment_update'
  | 'order_update'
  | 'verification';

/** The push toggles in Settings. They do not affect the list in the app. */
export interface NotificationPreferences {
  /** New requests for a professional, and new quotes for a customer. */
  quotes: boolean;
  messages: boolean;
  /** Jobs, payments, orders and verification. */
  progress: boolean;
}

export const DEFAULT_NOTIFICATION_PREFERENCES: NotificationPreferences = {
  quotes: true,
  messages: true,
  progress: true,
};

export interface UserNotification {
  id: string;
  user_id: string;
  kind: NotificationKind;
  event: NotificationEvent;
  /** The id of the document that the event's `target` names. */
  ref_id: string;
  /** What the event is about, such as the tasks of a request. Never a name, address or message. */
  subject: { tasks: Pick<RequestTask, 'category' | 'quantity'>[] } | null;
  read: boolean;
  created_at: EpochMs;
}

/** The data of a push. It holds no address and no message text. */
export type PushReference = Pick<UserNotification, 'id' | 'user_id' | 'event' | 'ref_id'>;
