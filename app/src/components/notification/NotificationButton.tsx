import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** The bell with its unread count, for a `TabHeader`. */
export function NotificationButton(): ReactNode {
  return null;
}
