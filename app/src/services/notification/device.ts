import { parsePushReference, type PushReference } from '@bulbit/domain';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { i18n } from '../../lib/i18n';
import type { PushPermission, PushService } from './types';

/** The same id as `defaultChannel` in the app configuration. */
const ANDROID_CHANNEL_ID = 'default';

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: i18n.t('notification.channelName'),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

function convertPermission({
  granted,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): PushPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}

function readReference({ request }: Notifications.Notification): PushReference | null {
  // For an APNs push, `data` holds only what is under the payload's `body` key.
  const payload = request.trigger && 'payload' in request.trigger ? request.trigger.payload : null;
  return parsePushReference(request.content.data) ?? parsePushReference(payload);
}

export function createDevicePush(): PushService {
  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows no permission dialog for an app without a channel.
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },
    openSettings: () => Linking.openSettings(),

    async register() {
      // Before Android 13 the permission is granted without a request, so the channel may not exist yet.
      await createAndroidChannel();
      return String((await Notifications.getDevicePushTokenAsync()).data);
    },
    async unregister() {
      await Promise.all([
        Notifications.dismissAllNotificationsAsync(),
        Notifications.unregisterForNotificationsAsync(),
      ]);
    },
    onTokenChange(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) => listener(String(data)));
      return () => subscription.remove();
    },

    onReceive(handler) {
      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const reference = readReference(notification);
          const isShown = reference !== null && handler(reference);
          return {
            shouldShowBanner: isShown,
            shouldShowList: isShown,
            shouldPlaySound: isShown,
            shouldSetBadge: false,
          };
        },
      });
      return () => Notifications.setNotificationHandler(null);
    },
    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        // The system keeps the last response, which would otherwise open again for the next subscriber.
        Notifications.clearLastNotificationResponse();
        const reference = readReference(notification);
        if (reference) handler(reference);
      }
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      return () => subscription.remove();
    },
  };
}
