import { StackActions } from '@react-navigation/native';

import { navigationRef } from '../../app/src/lib/navigationRef';
import { usePreferencesStore, type Preferences } from '../../app/src/stores/preferences';
import type { DevClient } from '../client/devClient';
import { readLog } from './readLog';

/** What the browser tests and benchmarks can call, as `window.bulbit`. */
export interface Automation extends Pick<DevClient, 'signInAs' | 'setNetworkMode' | 'syncClock'> {
  readLog: typeof readLog;
  getRouteName(): string | undefined;
  navigate(name: string, params?: object): void;
  setPreferences(preferences: Partial<Preferences>): void;
}

declare global {
  interface Window {
    bulbit: Automation;
  }
}

export function createAutomation({ signInAs, setNetworkMode, syncClock }: DevClient): Automation {
  return {
    signInAs,
    setNetworkMode,
    syncClock,
    readLog,
    getRouteName: () => (navigationRef.isReady() ? navigationRef.getCurrentRoute()?.name : undefined),
    navigate: (name, params) =>
      navigationRef.dispatch(
        name === 'Tabs' ? StackActions.popTo(name, params) : StackActions.push(name, params),
      ),
    setPreferences: (preferences) => usePreferencesStore.setState(preferences),
  };
}
