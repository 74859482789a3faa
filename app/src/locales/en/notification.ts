import type { notification as korean } from '../ko/notification';

export const notification: typeof korean = {
  title: 'Notifications',
  channelName: 'Quotes, messages and jobs',
  yesterday: 'Yesterday',
  unread: 'Unread',
  markAllRead: 'Mark all as read',
  emptyTitle: 'No notifications yet',
  emptyBody: {
    customer: 'New quotes and messages appear here.',
    pro: 'Nearby requests and messages appear here.',
  },
  prompt: {
    title: {
      quotes: 'Know when a quote arrives',
      requests: 'Hear about new requests first',
      messages: 'Know when they reply',
      settings: "Notifications aren't on yet",
    },
    body: 'Even when the app is closed.',
    deniedTitle: 'Notifications are off on this phone',
    deniedBody: "You'll still find your updates under the bell in the app.",
    enable: 'Turn on notifications',
    later: 'Not now',
  },
  errors: {},
};
