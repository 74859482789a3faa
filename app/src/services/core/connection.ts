import NetInfo from '@react-native-community/netinfo';

import type { Unsubscribe } from './backend';

export type WatchConnection = (listener: (isOnline: boolean) => void) => Unsubscribe;

// The default reachability probe calls a third-party host. `isConnected` needs no probe.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const watchDeviceConnection: WatchConnection = (listener) =>
  NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
