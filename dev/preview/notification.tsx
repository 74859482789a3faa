import type { Controls } from '../functions/controls';
import type { PushService } from '../../app/src/services/notification/types';

// PENDING: its owner replaces this body.
export function createPreviewPush(_controls: Controls): PushService {
  return {};
}
