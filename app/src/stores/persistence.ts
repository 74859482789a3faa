import AsyncStorage from '@react-native-async-storage/async-storage';
import type { z } from 'zod';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';

import { recoverState } from './recoverState';

interface StoreDefinition<State> {
  name: string;
  /** Raise it, and add `migrate`, whenever stored data would no longer pass `schema`. */
  version: number;
  schema: z.ZodType<State>;
  initialState: NoInfer<State>;
  /** Without it, the data of another version is kept as far as it passes `schema`. */
  migrate?: (stored: unknown, storedVersion: number) => unknown;
}

export type PersistedStore<State> = UseBoundStore<StoreApi<State>> & {
  /** Like `setState`, and resolves when the change is on the device's storage. */
  saveState(changes: Partial<State>): Promise<void>;
};

interface StoreHandle {
  open(scope: string): Promise<void>;
  close(): void;
}

const CLOSED_KEY = 'closed';
const DEVICE_SCOPE = 'device';

const deviceStores: StoreHandle[] = [];
const userStores: StoreHandle[] = [];

/** Drops the writes of a closed store, so that a late write cannot reach another user's data. */
const storage: StateStorage = {
  getItem: (key) => AsyncStorage.getItem(key),
  setItem: (key, value) => (key === CLOSED_KEY ? undefined : AsyncStorage.setItem(key, value)),
  removeItem: (key) => AsyncStorage.removeItem(key),
};

function getKeyPrefix(scope: string): string {
  return `bulbit/${scope}/`;
}

function createPersistedStore<State extends object>(
  { name, version, schema, initialState, migrate = (stored) => stored }: StoreDefinition<State>,
  handles: StoreHandle[],
): PersistedStore<State> {
  const store = create<State>()(
    persist<State, [], [], unknown>(() => initialState, {
      name: CLOSED_KEY,
      version,
      migrate,
      storage: createJSONStorage(() => storage),
      skipHydration: true,
      merge: (stored) => recoverState(schema, stored, initialState),
    }),
  );
  handles.push({
    async open(scope) {
      store.persist.setOptions({ name: getKeyPrefix(scope) + name });
      await store.persist.rehydrate();
    },
    close() {
      store.persist.setOptions({ name: CLOSED_KEY });
      store.setState(initialState, true);
    },
  });
  return Object.assign(store, {
    saveState: async (changes: Partial<State>) => void (await store.setState(changes)),
  });
}

export function createDeviceStore<State extends object>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  return createPersistedStore(definition, deviceStores);
}

/** Creates a store that is kept under the signed-in user's id and deleted at sign-out. */
export function createUserStore<State extends object>(
  definition: StoreDefinition<State>,
): PersistedStore<State> {
  return createPersistedStore(definition, userStores);
}

export async function openDeviceStores(): Promise<void> {
  await Promise.all(deviceStores.map((store) => store.open(DEVICE_SCOPE)));
}

export async function openUserStores(userId: string): Promise<void> {
  await Promise.all(userStores.map((store) => store.open(userId)));
}

/** Empties the user's stores in memory and keeps their stored data. */
export function closeUserStores(): void {
  for (const store of userStores) store.close();
}

export async function deleteUserStores(userId: string): Promise<void> {
  closeUserStores();
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.startsWith(getKeyPrefix(userId))));
}
