import type { Coordinates } from '@bulbit/domain';
import type { ComponentType } from 'react';

import type { ColorScheme } from '../../constants/colors';

/** After `denied` the system asks again; after `blocked` only its settings can grant the permission. */
export type LocationPermission = 'granted' | 'denied' | 'blocked';

export interface Position extends Coordinates {
  /** Null when the system does not say. */
  accuracyMeters: number | null;
}

export interface MapViewProps {
  center: Coordinates;
  /** Draws a circle. Without it, the map has a pin alone. */
  radiusKm?: number;
  hasPin: boolean;
  scheme: ColorScheme;
  onPress?: (coordinates: Coordinates) => void;
}

export interface LocationServices {
  requestPermission(): Promise<LocationPermission>;
  /** Has no timeout of its own. Rejects when the device's location is switched off. */
  getPosition(): Promise<Position>;
  /** Fills its parent. Null where no map can be drawn. */
  MapView: ComponentType<MapViewProps> | null;
}
