import type { ReportTarget } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** Reports a message, review or profile, and offers to block its author. */
export function ReportSheet(props: { target: ReportTarget; onClose: () => void }): ReactNode {
  return null;
}
