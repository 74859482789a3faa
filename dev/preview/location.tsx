import type { LocationServices } from '../../app/src/services/location/types';

// PENDING: its owner replaces this body.
export function createPreviewLocation(): LocationServices {
  return {};
}
