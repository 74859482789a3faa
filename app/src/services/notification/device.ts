import type { PushService } from './types';

// PENDING: its owner replaces this body.
export function createDevicePush(): PushService {
  return {};
}
