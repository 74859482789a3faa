import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** A professional with live rating and verification badges. It opens the profile. */
export function ProSummaryCard(props: { proId: string; children?: ReactNode }): ReactNode {
  return null;
}
