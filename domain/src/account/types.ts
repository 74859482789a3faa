import type { EpochMs, Language } from '../core';
import type { NotificationPreferences } from '../notification/types';

export const ROLES = ['customer', 'pro', 'operator'] as const;
export type Role = (typeof ROLES)[number];

/**
 * What keeps an account from being erased after its grace period. `active_job` arises only when a payment
 * is captured just as the deletion is requested.
 */
export const DELETION_DELAYS = ['active_job', 'undelivered_order', 'unpaid_payout'] as const;
export type DeletionDelay = (typeof DELETION_DELAYS)[number];

export interface User {
  id: string;
  role: Role;
  display_name: string;
  /** E.164. */
  phone: string | null;
  email: string | null;
  push_token: string | null;
  /** The language of this user's pushes. */
  language: Language;
  notification_preferences: NotificationPreferences;
  consent: { version: string; agreed_at: EpochMs };
  created_at: EpochMs;
  suspended_at: EpochMs | null;
  deletion_requested_at: EpochMs | null;
  /** Flags the pending deletion to the operators. */
  deletion_delay: DeletionDelay | null;
  /** From then on the deletion cannot be cancelled. */
  erasure_started_at: EpochMs | null;
}
