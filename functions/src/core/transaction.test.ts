import { expect, test } from 'vitest';

import { setUpBackend } from '../../../tests/support/functions';
import { runTransaction } from './transaction';

const { dependencies, controls } = setUpBackend();

test('a read sees the writes that the transaction holds', async () => {
  await controls.write({ 'counters/a': { count: 1, label: 'a' } });
  const counter = await runTransaction(dependencies, (transaction) => {
    transaction.update('counters/a', { count: 2 });
    return transaction.get('counters/a');
  });
  expect(counter).toEqual({ count: 2, label: 'a' });
});

test('an error discards the writes and the deferred tasks', async () => {
  let taskCount = 0;
  const result = runTransaction(dependencies, (transaction) => {
    transaction.set('counters/a', { count: 1 });
    transaction.afterCommit(async () => void (taskCount += 1));
    throw new Error('Aborted');
  });
  await expect(result).rejects.toThrow('Aborted');
  expect([await controls.find('counters/a'), taskCount]).toEqual([null, 0]);
});

test('a failed deferred task does not fail the action', async () => {
  await runTransaction(dependencies, (transaction) => {
    transaction.set('counters/a', { count: 1 });
    transaction.afterCommit(() => Promise.reject(new Error('Push failed')));
  });
  expect(await controls.find('counters/a')).toEqual({ count: 1 });
});

test('a prefetched document is read once', async () => {
  await controls.write({ 'counters/a': { count: 1 } });
  const initialReadCount = await controls.getReadCount();
  const counters = await runTransaction(dependencies, async (transaction) => {
    await transaction.prefetch(['counters/a', 'counters/b', 'counters/a']);
    return [await transaction.find('counters/a'), await transaction.find('counters/b')];
  });
  expect(counters).toEqual([{ count: 1 }, null]);
  expect((await controls.getReadCount()) - initialReadCount).toBe(2);
});
