import type { MaterialLine } from '@bulbit/domain';

// PENDING: its owner replaces this body.
export interface CurrentLines {
  /** False until the catalog has answered, and while offline. `lines` is then the input. */
  isChecked: boolean;
  /** The available lines, with today's prices and with quantities cut to the stock. */
  lines: MaterialLine[];
  changes: {
    kind: 'unavailable' | 'price' | 'quantity';
    previous: MaterialLine;
    current: MaterialLine | null;
  }[];
}

/** Compares picked lines with the live catalog. */
export function useCurrentLines(lines: MaterialLine[]): CurrentLines {
  return { isChecked: true, lines, changes: [] };
}
