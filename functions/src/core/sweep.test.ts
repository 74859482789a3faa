import { expect, test } from 'vitest';

import { setUpBackend } from '../../../tests/support/functions';
import { defineSweep } from './sweep';

const { dependencies, controls } = setUpBackend();

function writeTimers(dueTimes) {
  return controls.write(
    Object.fromEntries(dueTimes.map((due_at, index) => [`timers/${index}`, { id: `${index}`, due_at }])),
  );
}

function runSweep(handle) {
  return defineSweep({
    name: 'test',
    intervalMinutes: 1,
    collection: 'timers',
    dueField: 'due_at',
    handle,
  }).run(dependencies);
}

test('each due document is handled once, across pages with equal due times', async () => {
  await writeTimers(Array(120).fill(1));
  const handledIds = [];
  await runSweep(async ({ id }) => handledIds.push(id));
  expect([handledIds.length, new Set(handledIds).size]).toEqual([120, 120]);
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
