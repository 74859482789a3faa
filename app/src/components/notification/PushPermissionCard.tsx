import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** Explains why pushes help and asks for the permission. Renders nothing once it is granted. */
export function PushPermissionCard(props: {
  reason: 'quotes' | 'requests' | 'messages' | 'settings';
}): ReactNode {
  return null;
}
