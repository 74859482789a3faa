import type { EpochMs, Language } from '../core';
import type { NotificationPreferences } from '../notification/types';

export const ROLES = ['customer', 'pro', 'operator'] as const;
export type Role = (typeof ROLES)[number];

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
}
