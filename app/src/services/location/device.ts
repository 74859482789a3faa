import type { LocationServices } from './types';

// PENDING: its owner replaces this body.
export function createDeviceLocation(): LocationServices {
  return {};
}
