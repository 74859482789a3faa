import { randomUUID } from 'node:crypto';

import { collections, paths, Refusal, sendMessageContract } from '@bulbit/domain';
import { range } from 'es-toolkit';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';

import { createSampleThread } from '../../../../dev/scenarios/chat';
import { setUpBackend } from '../../../../tests/support/functions';
import { addQueuedMessage, useMessageQueueStore } from '../../stores/chat/messageQueue';
import { useConnectionStore } from '../../stores/connection';
import { closeUserStores, openUserStores } from '../../stores/persistence';
import { startMessageWorker } from './messageWorker';

const deviceStorage = vi.hoisted(() => new Map());
vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getItem: async (key) => deviceStorage.get(key) ?? null,
    async setItem(key, value) {
      await Promise.resolve();
      deviceStorage.set(key, value);
    },
  },
}));

const WAIT_OPTIONS = { timeout: 50_000, interval: 5 };

let worker;

async function restartApp(send) {
  worker?.stop();
  closeUserStores();
  await openUserStores('user');
  worker = startMessageWorker({ send, releasePhoto() {} });
}

function queueMessage(body, threadId = 'thread') {
  addQueuedMessage({ id: randomUUID(), threadId, body, photoId: null, createdAt: 0 });
}

const setOnline = (isOnline) => useConnectionStore.setState({ isOnline });
const listStatuses = () => useMessageQueueStore.getState().messages.map(({ status }) => status);
const waitForStatuses = (statuses) =>
  vi.waitFor(() => expect(listStatuses()).toEqual(statuses), WAIT_OPTIONS);

beforeEach(() => {
  deviceStorage.clear();
  setOnline(true);
});
afterEach(() => {
  worker.stop();
  vi.useRealTimers();
});

test('failure case 10: a message is on the device before it is sent', async () => {
  const storedAtSend = [];
  await restartApp(async (message) => {
    storedAtSend.push(deviceStorage.get('bulbit/user/messageQueue'));
    return message;
  });
  queueMessage('10시에 뵐게요');
  await waitForStatuses([]);
  expect(storedAtSend).toEqual([expect.stringContaining('10시에 뵐게요')]);
});

test('a refused message keeps its reason and does not hold back the next', async () => {
  await restartApp(async (message) => {
    if (message.body === 'first') throw new Refusal('chat_blocked');
    return message;
  });
  queueMessage('first');
  queueMessage('second');
  await waitForStatuses(['refused']);
  expect(useMessageQueueStore.getState().messages[0].refusal.reason).toBe('chat_blocked');
});

test('a rate-limited message is sent later, before the next', async () => {
  vi.useFakeTimers();
  const send = vi.fn(async (message) => message).mockRejectedValueOnce(new Refusal('rate_limited'));
  await restartApp(send);
  queueMessage('first');
  queueMessage('second');
  await vi.runAllTimersAsync();
  expect(send.mock.calls.map(([{ body }]) => body)).toEqual(['first', 'first', 'second']);
});

test('a failing thread does not hold back another', async () => {
  await restartApp(async (message) => {
    if (message.threadId === 'failing') throw new Refusal('internal');
    return message;
  });
  queueMessage('first', 'failing');
  queueMessage('second', 'other');
  await waitForStatuses(['failed']);
});

test('a failed message is sent again by the timer while the device stays online', async () => {
  vi.useFakeTimers();
  const send = vi.fn(async (message) => message).mockRejectedValueOnce(new Refusal('unreachable'));
  await restartApp(send);
  queueMessage('first');
  await vi.runAllTimersAsync();
  expect([send.mock.calls.length, listStatuses()]).toEqual([2, []]);
});

test('a reconnection at the moment of a failure still leads to a retry', async () => {
  vi.useFakeTimers();
  await restartApp(async (message) => message);
  setOnline(false);
  const unsubscribe = useMessageQueueStore.subscribe(() => {
    if (listStatuses().includes('failed')) queueMicrotask(() => setOnline(true));
  });
  queueMessage('first');
  await vi.runAllTimersAsync();
  unsubscribe();
  expect(listStatuses()).toEqual([]);
});

describe('with the real handler', () => {
  const { controls } = setUpBackend();

  const sendAs = (user, { id, threadId, body }) =>
    controls.call(user, sendMessageContract, { thread_id: threadId, message_id: id, body });

  test(
    '200 messages arrive exactly once and in order through seeded cuts and restarts',
    { timeout: 180_000 },
    async () => {
      const { customer, pro, threadId } = await createSampleThread(controls);
      const bodies = range(200).map((index) => `message ${index}`);
      const drawFrom = (values, seed) =>
        fc.sample(fc.noBias(fc.constantFrom(...values)), { seed, numRuns: 400 });
      const callFaults = drawFrom([...Array(14).fill('none'), 'lose_request', 'lose_reply', 'restart'], 8);
      const userSteps = drawFrom([...Array(6).fill('none'), 'disconnect', 'reconnect', 'restart'], 11);
      const appliedFaults = new Set();
      let isRestartDue = false;

      async function send(message) {
        const fault = callFaults.shift();
        appliedFaults.add(fault);
        const reply = fault === 'lose_request' ? null : await sendAs(customer, message);
        if (fault === 'restart') {
          // The app is killed after the server's commit, so it never sees the reply.
          isRestartDue = true;
          return new Promise(() => {});
        }
        if (fault !== 'lose_request' && fault !== 'lose_reply') return reply;
        setOnline(false);
        throw new Refusal('unreachable');
      }

      async function waitUntilIdle() {
        const isIdle = () =>
          isRestartDue || !useConnectionStore.getState().isOnline || listStatuses().length === 0;
        await vi.waitUntil(isIdle, WAIT_OPTIONS);
        if (!isRestartDue) return;
        isRestartDue = false;
        await restartApp(send);
      }

      await restartApp(send);
      for (const [index, body] of bodies.entries()) {
        queueMessage(body, threadId);
        await waitUntilIdle();
        if (userSteps[index] === 'restart') await restartApp(send);
        else if (userSteps[index] !== 'none') setOnline(userSteps[index] === 'reconnect');
      }
      while (listStatuses().length > 0) {
        setOnline(true);
        await waitUntilIdle();
      }

      const messages = await controls.list({
        collection: collections.messages(threadId),
        orderBy: [['sequence', 'asc']],
      });
      expect(messages.map(({ body }) => body)).toEqual(bodies);
      expect(await controls.get(paths.thread(threadId))).toMatchObject({
        pro_id: pro.id,
        pro_unread_count: 200,
      });
      expect([...appliedFaults].sort()).toEqual(['lose_reply', 'lose_request', 'none', 'restart']);
    },
  );
});
