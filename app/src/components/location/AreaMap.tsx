import type { Coordinates } from '@bulbit/domain';
import type { ReactNode } from 'react';

// PENDING: its owner replaces this body.
/** A map with a circle or a pin, or a diagram where there is no map. */
export function AreaMap(props: {
  center: Coordinates;
  label: string;
  radiusKm?: number;
  onMoveCenter?: (center: Coordinates) => void;
}): ReactNode {
  return null;
}
