import { StackActions } from '@react-navigation/native';

import { navigationRef } from '../../app/src/lib/navigationRef';
import { useLastUserStore } from '../../app/src/stores/auth/lastUser';
import { usePreferencesStore, type Preferences } from '../../app/src/stores/preferences';
import type { DevClient } from '../client/devClient';
import type { ReadMeter } from '../client/readMeter';

/** What the browser tests and benchmarks can call, as `window.bulbit`. */
export interface Automation extends Pick<DevClient, 'signInAs' | 'setNetworkMode' | 'syncClock'> {
  readMeter: ReadMeter;
  /** Returns the user whose session the next launch opens first. */
  getLastUserId(): string | null;
  getRouteName(): string | undefined;
  navigate(name: string, params?: object): void;
  setPreferences(preferences: Partial<Preferences>): void;
}

declare global {
  interface Window {
    bulbit: Automation;
  }
}

export function createAutomation(
  { signInAs, setNetworkMode, syncClock }: DevClient,
  readMeter: ReadMeter,
): Automation {
  return {
    signInAs,
    setNetworkMode,
    syncClock,
    readMeter,
    getLastUserId: () => useLastUserStore.getState().userId,
    getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
    navigate: (name, params) =>
      navigationRef.dispatch(
        name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
      ),
    setPreferences: (preferences) => usePreferencesStore.setState(preferences),
  };
}
