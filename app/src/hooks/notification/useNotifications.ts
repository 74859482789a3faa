import {
  collections,
  markAllNotificationsReadContract,
  NOTIFICATION_EVENTS,
  type UserNotification,
} from '@bulbit/domain';
import { useNavigation } from '@react-navigation/native';

import { getData, mapResource, type PagedResource } from '../core/resource';
import { useAction, useCallable, type Action } from '../core/useCallable';
import { useLiveList } from '../core/useLiveData';
import { useUser } from '../core/useUser';
import { useOpenNotification } from './useOpenNotification';

/** A badge shows `9+` from here on. */
const MAX_UNREAD_COUNT = 10;

export function useUnreadNotificationCount(): number {
  const unread = useLiveList({
    collection: collections.notifications,
    where: [
      ['user_id', '==', useUser().id],
      ['read', '==', false],
    ],
    limit: MAX_UNREAD_COUNT,
  });
  return getData(unread)?.length ?? 0;
}

interface Notifications {
  list: PagedResource<UserNotification>;
  open: Action<UserNotification>;
  markAllRead: Action<Record<string, never>>;
}

export function useNotifications(): Notifications {
  const navigation = useNavigation();
  const openNotification = useOpenNotification();
  const stored = useLiveList({
    collection: collections.notifications,
    where: [['user_id', '==', useUser().id]],
    orderBy: [['created_at', 'desc']],
  });
  // A server that is newer than the app can write an event that has no title here.
  const known = mapResource(stored, (items) => items.filter(({ event }) => event in NOTIFICATION_EVENTS));
  return {
    list: { ...stored, ...known },
    open: useAction((notification: UserNotification) =>
      openNotification(notification, () => !navigation.isFocused()),
    ),
    markAllRead: useCallable(markAllNotificationsReadContract),
  };
}
