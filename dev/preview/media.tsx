import type { Backend } from '../../app/src/services/core/backend';
import type { MediaServices } from '../../app/src/services/media/types';

// PENDING: its owner replaces this body.
export function createPreviewMedia(_backend: Backend): MediaServices {
  return {};
}
