import {
  collections,
  markAllNotificationsReadContract,
  paths,
  registerPushTokenContract,
  revokePushTokenContract,
} from '@bulbit/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { createSampleThread, sendSampleMessage } from '../../../dev/scenarios/chat';
import { setUpBackend } from '../../../tests/support/functions';
import { runTransaction } from '../core/transaction';
import { notifyUser } from './notifyUser';

const { controls, dependencies, pushSender } = setUpBackend();

const getToken = async (user) => (await controls.get(paths.user(user.id))).push_token;
const listUnread = (user) =>
  controls.list({
    collection: collections.notifications,
    where: [
      ['user_id', '==', user.id],
      ['read', '==', false],
    ],
  });

async function createRegisteredUser(token = 'token', overrides) {
  const user = await controls.createUser('customer', overrides);
  await controls.call(user, registerPushTokenContract, { token });
  return user;
}

function sendNotification(user, event, overrides) {
  return runTransaction({ ...dependencies, ...overrides }, (transaction) =>
    notifyUser(transaction, { userId: user.id, event, refId: 'ref' }),
  );
}

test("a message's push has a title in the recipient's language, and no message text", async () => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  await controls.write({ [paths.user(pro.id)]: { language: 'en', push_token: 'token' } });
  await sendSampleMessage(controls, customer, threadId, '현관 비밀번호 알려 드릴게요');

  const reference = { id: expect.any(String), user_id: pro.id, event: 'message_received', ref_id: threadId };
  expect(await controls.listPushes()).toEqual([
    { token: 'token', title: 'You have a new message', reference },
  ]);
});

test.each([
  ['messages', 'message_received'],
  ['quotes', 'quote_received'],
  ['progress', 'job_started'],
])('with %s off, only %s gets no push, and the list has every entry', async (toggle, mutedEvent) => {
  const events = ['message_received', 'quote_received', 'job_started'];
  const user = await createRegisteredUser();
  await controls.write({ [paths.user(user.id)]: { notification_preferences: { [toggle]: false } } });
  for (const event of events) await sendNotification(user, event);

  const pushedEvents = (await controls.listPushes()).map(({ reference }) => reference.event);
  expect(pushedEvents).toEqual(events.filter((event) => event !== mutedEvent));
  expect(await listUnread(user)).toHaveLength(3);
});

test('a failed push does not fail the message', async () => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  await controls.call(customer, registerPushTokenContract, { token: 'token' });
  await controls.setPushFailing(true);

  await expect(sendSampleMessage(controls, pro, threadId, '안녕하세요')).resolves.toMatchObject({
    sequence: 1,
  });
  expect(await listUnread(customer)).toContainEqual(expect.objectContaining({ kind: 'new_message' }));
});

test.each([
  ['no push sender', null],
  ['a push sender that never answers', { send: () => new Promise(() => {}) }],
])('with %s the action ends and the list has the entry', async (_name, sender) => {
  const user = await createRegisteredUser();
  await sendNotification(user, 'quote_received', { pushSender: sender });
  expect(await listUnread(user)).toHaveLength(1);
});

test('a token that the vendor reports as invalid is cleared', async () => {
  const user = await createRegisteredUser('uninstalled');
  pushSender.invalidTokens.add('uninstalled');
  await sendNotification(user, 'quote_received');
  expect(await getToken(user)).toBeNull();
});

test('a token survives a failure of the vendor', async () => {
  const user = await createRegisteredUser('token');
  await controls.setPushFailing(true);
  await sendNotification(user, 'quote_received');
  expect(await getToken(user)).toBe('token');
});

test('registering a token takes it from its previous user', async () => {
  const first = await createRegisteredUser('shared');
  const second = await createRegisteredUser('shared');
  expect([await getToken(first), await getToken(second)]).toEqual([null, 'shared']);
});

test('a signed-out device can revoke its own token and no other', async () => {
  const user = await createRegisteredUser('current');
  await controls.call(null, revokePushTokenContract, { user_id: user.id, token: 'earlier' });
  expect(await getToken(user)).toBe('current');
  await controls.call(null, revokePushTokenContract, { user_id: user.id, token: 'current' });
  expect(await getToken(user)).toBeNull();
});

test("marking all as read covers several pages and no other user's entries", async () => {
  const [user, other] = [await controls.createUser('customer'), await controls.createUser('customer')];
  await runTransaction({ ...dependencies, pushSender: null }, (transaction) => {
    for (const index of range(105))
      notifyUser(transaction, { userId: user.id, event: 'job_started', refId: `${index}` });
  });
  await sendNotification(other, 'job_started');
  await controls.call(user, markAllNotificationsReadContract, {});
  expect([(await listUnread(user)).length, (await listUnread(other)).length]).toEqual([0, 1]);
});
