import type { NotificationKind, NotificationPreferences } from './types';

export function isPushEnabled(preferences: NotificationPreferences, kind: NotificationKind): boolean {
  if (kind === 'new_message') return preferences.messages;
  if (kind === 'new_request' || kind === 'new_quote') return preferences.quotes;
  return preferences.progress;
}
