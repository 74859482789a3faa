import { range } from 'es-toolkit';
import { expect, test, vi } from 'vitest';

import { createServerMediaStore } from './serverMediaStore';

function createStore() {
  const call = vi.fn(async (_contract, { keys }) =>
    Object.fromEntries(
      keys
        .filter((key) => key !== 'refused')
        .map((key) => [key, { full: `full/${key}`, thumbnail: `thumbnail/${key}` }]),
    ),
  );
  return { call, store: createServerMediaStore({ call }, async () => '') };
}

test('the thumbnails of a list cost one call', async () => {
  const { call, store } = createStore();
  const urls = await Promise.all(range(20).map((index) => store.urlFor(`key${index}`, 'thumbnail')));
  expect(urls[19]).toBe('thumbnail/key19');
  expect(call).toHaveBeenCalledOnce();
});

test('more keys than a batch holds are split', async () => {
  const { call, store } = createStore();
  await Promise.all(range(130).map((index) => store.urlFor(`key${index}`)));
  expect(call.mock.calls.map(([, { keys }]) => keys.length)).toEqual([100, 30]);
});

test('a refused key does not fail the others of its batch', async () => {
  const { store } = createStore();
  expect(await Promise.allSettled([store.urlFor('refused'), store.urlFor('allowed')])).toMatchObject([
    { reason: { reason: 'photo_unavailable' } },
    { value: 'full/allowed' },
  ]);
});

test('a failed batch is not reused', async () => {
  const { call, store } = createStore();
  call.mockRejectedValueOnce(new Error('unreachable'));
  await expect(store.urlFor('key')).rejects.toThrow('unreachable');
  expect(await store.urlFor('key')).toBe('full/key');
});
