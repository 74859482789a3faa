import type { Backend } from '../core/backend';
import type { MediaServices } from './types';

// PENDING: its owner replaces this body.
export function createDeviceMedia(_backend: Backend): MediaServices {
  return {};
}
