import { delay } from 'es-toolkit';
import { expect, test } from 'vitest';

import { setUpBackend } from '../../../tests/support/functions';
import { defineSweep, SWEEP_PAGE_SIZE } from './sweep';

const { dependencies, controls } = setUpBackend();

function writeTimers(dueTimes) {
  return controls.write(
    Object.fromEntries(dueTimes.map((due_at, index) => [`timers/${index}`, { id: `${index}`, due_at }])),
  );
}

function runSweep(handle, concurrency) {
  return defineSweep({
    name: 'test',
    intervalMinutes: 1,
    collection: 'timers',
    dueField: 'due_at',
    concurrency,
    handle,
  }).run(dependencies);
}

test('each due document is handled once, across pages with equal due times', async () => {
  const dueCount = SWEEP_PAGE_SIZE + 20;
  await writeTimers(Array(dueCount).fill(1));
  const handledIds = [];
  await runSweep(async ({ id }) => handledIds.push(id), 5);
  expect([handledIds.length, new Set(handledIds).size]).toEqual([dueCount, dueCount]);
});

test.each([
  [undefined, 1],
  [3, 3],
])('with concurrency=%s, %i handlers run at once', async (concurrency, expectedCount) => {
  await writeTimers(Array(8).fill(1));
  let [activeCount, maxActiveCount] = [0, 0];
  await runSweep(async () => {
    activeCount += 1;
    maxActiveCount = Math.max(maxActiveCount, activeCount);
    await delay(0);
    activeCount -= 1;
  }, concurrency);
  expect(maxActiveCount).toBe(expectedCount);
});

test('a future or null due time is not due', async () => {
  await writeTimers([Date.now() + 60_000, null]);
  expect(await runSweep(async () => {})).toEqual({ handledCount: 0, failedCount: 0 });
});

test('a failed document does not stop the others', async () => {
  await writeTimers([1, 2, 3]);
  const result = await runSweep(async ({ id }) => {
    if (id === '0') throw new Error('Failed');
  });
  expect(result).toEqual({ handledCount: 2, failedCount: 1 });
});
