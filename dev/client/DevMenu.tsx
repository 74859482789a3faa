import type { ReactNode } from 'react';

import type { DevClient } from './devClient';

// PENDING: its owner replaces this body.
export function DevMenu(props: { client: DevClient }): ReactNode {
  return null;
}
