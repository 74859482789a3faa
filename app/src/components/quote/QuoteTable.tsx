import type { Quote } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** A card with a line per task, the three cost columns and their subtotals. */
export function QuoteTable(props: { quote: Quote }): ReactNode {
  return null;
}
