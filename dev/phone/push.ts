import { dismissAllNotificationsAsync, scheduleNotificationAsync } from 'expo-notifications';

import type { PushService } from '../../app/src/services/notification/types';
import { createRecordedPushChannel } from '../client/recordedPushes';
import type { Controls } from '../functions/controls';

/**
 * Shows the fake sender's pushes as local notifications, so the permission, banners and taps are the
 * device's own. It needs no device token, which Expo Go on Android cannot provide.
 */
export function createPhonePush(devicePush: PushService, controls: Controls): PushService {
  const channel = createRecordedPushChannel(controls, ({ title, reference }) => {
    void scheduleNotificationAsync({
      identifier: reference.id,
      content: { title, data: reference },
      trigger: null,
    });
  });
  return {
    ...devicePush,
    ...channel,
    async unregister() {
      await channel.unregister();
      await dismissAllNotificationsAsync();
    },
  };
}
