import type { WorkRequest } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** The live quote cards of a request for its customer, with sorting and the link to the comparison. */
export function QuoteList(props: { request: WorkRequest }): ReactNode {
  return null;
}
