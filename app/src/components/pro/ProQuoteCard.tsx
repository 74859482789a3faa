import type { Quote } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** A professional's own quote with its status, for lists. It opens the quote. */
export function ProQuoteCard(props: { quote: Quote }): ReactNode {
  return null;
}
