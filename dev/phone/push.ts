import type { PushService } from '../../app/src/services/notification/types';
import type { Controls } from '../functions/controls';

// PENDING: deliver the fake sender's recorded pushes as local notifications.
export function createPhonePush(devicePush: PushService, _controls: Controls): PushService {
  return devicePush;
}
