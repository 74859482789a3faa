import { beforeEach, describe, expect, test, vi } from 'vitest';

import { useMessageQueueStore } from './chat/messageQueue';
import { useCheckoutDraftStore } from './order/checkoutDraft';
import { closeUserStores, openDeviceStores, openUserStores } from './persistence';
import { usePreferencesStore } from './preferences';
import { useApplicationDraftStore } from './pro/applicationDraft';
import { useQuoteDraftsStore } from './pro/quoteDrafts';
import { useDraftStore } from './request/draft';
// Installed apps hold this data, so a sample never changes. A store that cannot open it needs `migrate`.
import VERSION_1_ENTRIES from './storedData.v1.json';

const deviceStorage = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => deviceStorage.get(key) ?? null,
    setItem: async (key, value) => void deviceStorage.set(key, value),
  },
}));
vi.mock('expo-crypto', () => ({}));
vi.mock('expo-haptics', () => ({}));

const storeModules = import.meta.glob(['./**/*.ts', '!./**/*.test.ts'], { eager: true });
const persistedStores = Object.values(storeModules)
  .flatMap((storeModule) => Object.values(storeModule))
  .filter((value) => value.persist);

const getStorageKey = (store) => store.persist.getOptions().name;

async function openStores() {
  closeUserStores();
  await Promise.all([openDeviceStores(), openUserStores('user-1')]);
}

/** Opens the stores again after `change` has edited the entry of `store`, and returns the edited state. */
async function reopenWithChange(store, change) {
  const entry = structuredClone(VERSION_1_ENTRIES[getStorageKey(store)]);
  change(entry.state, entry);
  deviceStorage.set(getStorageKey(store), JSON.stringify(entry));
  await openStores();
  return entry.state;
}

beforeEach(async () => {
  for (const [key, entry] of Object.entries(VERSION_1_ENTRIES)) deviceStorage.set(key, JSON.stringify(entry));
  await openStores();
});

describe('the data of version 1', () => {
  test('has a sample for every store', () => {
    expect(persistedStores.map(getStorageKey).sort()).toEqual(Object.keys(VERSION_1_ENTRIES).sort());
  });

  test.each(Object.keys(VERSION_1_ENTRIES))('opens whole in %s', (key) => {
    const store = persistedStores.find((candidate) => getStorageKey(candidate) === key);
    expect(store.getState()).toMatchObject(VERSION_1_ENTRIES[key].state);
  });
});

describe('stored data that fails its schema', () => {
  test('loses an invalid message and keeps the rest of the queue', async () => {
    const { messages } = await reopenWithChange(useMessageQueueStore, (state) => {
      state.messages[0] = { id: 'message-1', status: 'unknown' };
    });
    expect(useMessageQueueStore.getState().messages).toEqual([messages[1]]);
  });

  test('loses the invalid answers of a draft and keeps the others', async () => {
    const { draft } = await reopenWithChange(useDraftStore, (state) => {
      state.draft.spaceType = 'unknown';
      state.draft.materials[0].quantity = 0;
      state.draft.question = 'unknown';
    });
    expect(useDraftStore.getState().draft).toEqual({
      ...draft,
      spaceType: null,
      materials: [],
      question: 'space',
    });
  });

  test('loses an invalid quote draft and keeps those of other requests', async () => {
    const { drafts } = await reopenWithChange(useQuoteDraftsStore, (state) => {
      state.drafts['request-2'] = { note: 1 };
    });
    expect(useQuoteDraftsStore.getState().drafts).toEqual({ 'request-1': drafts['request-1'] });
  });

  test('resets an invalid setting alone', async () => {
    await reopenWithChange(usePreferencesStore, (state) => (state.theme = 'unknown'));
    expect(usePreferencesStore.getState()).toEqual({ language: 'en', theme: 'system', textSize: 'large' });
  });

  test('opens empty when it is not JSON', async () => {
    deviceStorage.set(getStorageKey(useDraftStore), '{"state":');
    await openStores();
    expect(useDraftStore.getState()).toEqual({ draft: null });
  });
});

test('a draft from a later version of the app opens when its fields are valid', async () => {
  const state = await reopenWithChange(useDraftStore, (_state, entry) => (entry.version = 99));
  expect(useDraftStore.getState()).toEqual(state);
});

describe('an address that is too long to submit', () => {
  const address = { ...VERSION_1_ENTRIES['bulbit/user-1/checkout'].state.address, street: '길'.repeat(1000) };

  test('stays in the checkout draft', async () => {
    await reopenWithChange(useCheckoutDraftStore, (state) => (state.address = address));
    expect(useCheckoutDraftStore.getState().address).toEqual(address);
  });

  test("stays in a professional's application", async () => {
    const state = await reopenWithChange(useApplicationDraftStore, ({ draft }) => {
      draft.area.centre = { kind: 'resolved', address };
    });
    expect(useApplicationDraftStore.getState()).toEqual(state);
  });
});
