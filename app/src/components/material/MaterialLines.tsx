import type { MaterialLine } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** Rows with picture, name, quantity and amount, without a card around them. */
export function MaterialLines(props: {
  lines: MaterialLine[];
  onRemove?: (line: MaterialLine) => void;
}): ReactNode {
  return null;
}
