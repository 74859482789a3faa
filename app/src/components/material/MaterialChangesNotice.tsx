import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** Says what changed in the catalog. Renders nothing without changes. */
export function MaterialChangesNotice(props: {
  changes: import('../../hooks/material/useCurrentLines').CurrentLines['changes'];
}): ReactNode {
  return null;
}
