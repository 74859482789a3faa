import { act } from '@testing-library/react-native';

function createInitialState() {
  return {
    permission: { granted: false, canAskAgain: true },
    /** What the user answers in the system's dialog. */
    isRequestGranted: true,
    token: 'device-token-1',
    channelIds: [],
    lastResponse: null,
    handler: null,
  };
}

const mockPush = { ...createInitialState(), tokenListeners: new Set(), responseListeners: new Set() };

jest.mock('expo-notifications', () => {
  const subscribe = (listeners, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  return {
    AndroidImportance: { HIGH: 6 },
    setNotificationChannelAsync: async (id) => void mockPush.channelIds.push(id),
    getPermissionsAsync: async () => mockPush.permission,
    async requestPermissionsAsync() {
      // Android 13 shows no dialog until a channel exists.
      const isDialogShown = require('react-native').Platform.OS === 'ios' || mockPush.channelIds.length > 0;
      if (isDialogShown) mockPush.permission = { granted: mockPush.isRequestGranted, canAskAgain: false };
      return mockPush.permission;
    },
    async getDevicePushTokenAsync() {
      mockPush.tokenListeners.forEach((listener) => listener({ data: mockPush.token }));
      return { data: mockPush.token };
    },
    unregisterForNotificationsAsync: async () => {},
    dismissAllNotificationsAsync: async () => {},
    addPushTokenListener: (listener) => subscribe(mockPush.tokenListeners, listener),
    addNotificationResponseReceivedListener: (listener) => subscribe(mockPush.responseListeners, listener),
    setNotificationHandler: (handler) => void (mockPush.handler = handler),
    getLastNotificationResponse: () => mockPush.lastResponse,
    clearLastNotificationResponse: () => void (mockPush.lastResponse = null),
  };
});

beforeEach(() => void Object.assign(mockPush, createInitialState()));

const createNotification = (data) => ({ request: { content: { data }, trigger: { type: 'push' } } });

/** The phone's side of expo-notifications. */
export const devicePush = {
  state: mockPush,
  /** Delivers a push in the foreground, and returns whether its banner shows. */
  async receive(reference) {
    return (await mockPush.handler.handleNotification(createNotification(reference))).shouldShowBanner;
  },
  /** Taps a push. While the app is closed, this is the push that launches it. */
  tap(reference) {
    mockPush.lastResponse = { notification: createNotification(reference) };
    const response = mockPush.lastResponse;
    return act(async () => mockPush.responseListeners.forEach((listener) => listener(response)));
  },
  /** Receives an APNs push whose fields are outside `body`, for which iOS gives no `data`. */
  async receiveApnsPayload(payload) {
    const request = { content: { data: null }, trigger: { type: 'push', payload } };
    return (await mockPush.handler.handleNotification({ request })).shouldShowBanner;
  },
  changeToken(token) {
    mockPush.token = token;
    return act(async () => mockPush.tokenListeners.forEach((listener) => listener({ data: token })));
  },
};
