import { randomUUID } from 'node:crypto';

import {
  cancelRequestContract,
  collections,
  DURATIONS_MS,
  getChatRequestStateContract,
  getNotificationId,
  getThreadId,
  markThreadReadContract,
  MINUTE_MS,
  paths,
  sendMessageContract,
  withdrawQuoteContract,
} from '@bulbit/domain';
import { describe, expect, test } from 'vitest';

import { createSampleThread, sendSampleMessage } from '../../../dev/scenarios/chat';
import { advanceJob } from '../../../dev/scenarios/job';
import { uploadSamplePhoto } from '../../../dev/scenarios/media';
import { createPaidJob } from '../../../dev/scenarios/payment';
import { createQuotedRequest, sendSampleQuote } from '../../../dev/scenarios/quote';
import { setUpBackend } from '../../../tests/support/functions';
import { getRateLimitPath } from '../core/rateLimit';
import { eraseUserChat } from './eraseUserChat';
import { MESSAGES_PER_MINUTE } from './sendMessage';

const { controls, dependencies } = setUpBackend();

const CONTACT_TEXT = '010-1234-5678로 전화 주세요, 101동 502호, 등 12개 220V';

const sendMessage = (user, threadId, body = '안녕하세요') =>
  sendSampleMessage(controls, user, threadId, body);
const listMessages = (threadId) =>
  controls.list({ collection: collections.messages(threadId), orderBy: [['sequence', 'asc']] });
const createInput = (threadId, changes) => ({
  thread_id: threadId,
  message_id: randomUUID(),
  body: '네',
  ...changes,
});
const expectRefusal = (promise, reason) => expect(promise).rejects.toMatchObject({ reason });

async function createJobThread(options) {
  const paid = await createPaidJob(controls, options);
  return { ...paid, threadId: getThreadId(paid.request.id, paid.pro.id) };
}

describe('sendMessage', () => {
  test('failure case 8: concurrent repeats store one message and send one push', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await controls.write({ [paths.user(pro.id)]: { push_token: 'pro-token' } });
    const input = createInput(threadId);
    await Promise.all([1, 2].map(() => controls.call(customer, sendMessageContract, input)));

    expect(await listMessages(threadId)).toHaveLength(1);
    expect(await controls.listPushes()).toHaveLength(1);
  });

  test('failure case 8: two messages with the same text both remain, under one notification', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await sendMessage(customer, threadId, '네');
    await sendMessage(customer, threadId, '네');

    expect(await listMessages(threadId)).toMatchObject([{ sequence: 1 }, { sequence: 2 }]);
    expect(
      await controls.list({ collection: collections.notifications, where: [['kind', '==', 'new_message']] }),
    ).toMatchObject([{ user_id: pro.id, ref_id: threadId }]);
  });

  test('messages of both parties at once get consecutive sequences and are each counted', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await Promise.all([sendMessage(customer, threadId), sendMessage(pro, threadId)]);

    expect(await listMessages(threadId)).toMatchObject([{ sequence: 1 }, { sequence: 2 }]);
    expect(await controls.get(paths.thread(threadId))).toMatchObject({
      customer_unread_count: 1,
      pro_unread_count: 1,
    });
  });

  test('a third user, another professional on the request and an operator cannot use the thread', async () => {
    const { pros, request } = await createQuotedRequest(controls, { quoteCount: 2 });
    const threadId = getThreadId(request.id, pros[0].id);
    for (const user of [
      await controls.createUser('customer'),
      pros[1],
      await controls.createUser('operator'),
    ]) {
      await expectRefusal(sendMessage(user, threadId), 'forbidden');
      await expectRefusal(
        controls.call(user, markThreadReadContract, { thread_id: threadId, sequence: 1 }),
        'forbidden',
      );
      await expectRefusal(
        controls.call(user, getChatRequestStateContract, { thread_id: threadId }),
        'forbidden',
      );
    }
  });

  test("the id of the other party's message is refused", async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    const { id } = await sendMessage(customer, threadId);
    await expectRefusal(
      controls.call(pro, sendMessageContract, createInput(threadId, { message_id: id })),
      'forbidden',
    );
  });

  test('a body has 1 to 2,000 characters', async () => {
    const { customer, threadId } = await createSampleThread(controls);
    await expectRefusal(sendMessage(customer, threadId, ' \n '), 'invalid_input');
    await expectRefusal(sendMessage(customer, threadId, '가'.repeat(2001)), 'invalid_input');
    expect((await sendMessage(customer, threadId, '가'.repeat(2000))).body).toHaveLength(2000);
  });

  test("a photo must be the sender's own", async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    const input = createInput(threadId, {
      body: '',
      image_key: await uploadSamplePhoto(controls, customer, 'chat'),
    });
    await expect(controls.call(pro, sendMessageContract, input)).rejects.toHaveProperty('reason');
    expect(await controls.call(customer, sendMessageContract, input)).toMatchObject({
      image_key: input.image_key,
    });
  });
});

describe('contact details', () => {
  test('before payment a thread holds no phone number, unit or full name', async () => {
    const { customer, threadId } = await createSampleThread(controls);
    const message = await sendMessage(customer, threadId, CONTACT_TEXT);
    const stored = JSON.stringify([await listMessages(threadId), await controls.get(paths.thread(threadId))]);

    expect(stored).not.toMatch(/1234-5678|502호|김서연/);
    expect(message).toMatchObject({ is_masked: true, body: expect.stringContaining('등 12개 220V') });
  });

  test("before payment the request's own street is masked, even without a number", async () => {
    const { customer, request, threadId } = await createSampleThread(controls);
    await controls.write({ [paths.requestContact(request.id)]: { address: { street: '한강 그린빌라' } } });
    expect((await sendMessage(customer, threadId, '한강그린빌라로 오시면 돼요')).body).toBe(
      '***로 오시면 돼요',
    );
  });

  test('after payment a message is stored as typed and the name is whole', async () => {
    const { customer, threadId } = await createJobThread();
    expect(await sendMessage(customer, threadId, CONTACT_TEXT)).toMatchObject({
      body: CONTACT_TEXT,
      is_masked: false,
    });
    expect(await controls.get(paths.thread(threadId))).toMatchObject({ customer_name: '김서연' });
  });
});

describe('closing', () => {
  test('payment closes the thread of a declined professional for both parties', async () => {
    const { customer, pro, request } = await createJobThread({ quoteCount: 2 });
    const declinedId = request.quoted_pro_ids.find((id) => id !== pro.id);
    for (const user of [customer, { id: declinedId }]) {
      await expectRefusal(sendMessage(user, getThreadId(request.id, declinedId)), 'chat_quote_declined');
    }
  });

  test('a cancelled request refuses a new message and still confirms a repeat', async () => {
    const { customer, request, threadId } = await createSampleThread(controls);
    const input = createInput(threadId);
    await controls.call(customer, sendMessageContract, input);
    await controls.call(customer, cancelRequestContract, { request_id: request.id });

    await expectRefusal(sendMessage(customer, threadId), 'chat_request_cancelled');
    expect(await controls.call(customer, sendMessageContract, input)).toMatchObject({ sequence: 1 });
  });

  test.each(['completed', 'refunded'])('a %s job keeps its chat for 14 days', async (status) => {
    const parties = await createJobThread();
    await advanceJob(controls, parties, status);
    await controls.advanceClock(DURATIONS_MS.chatAfterJob - 60_000);
    await sendMessage(parties.pro, parties.threadId);
    await controls.advanceClock(60_000);
    await expectRefusal(sendMessage(parties.pro, parties.threadId), 'chat_period_ended');
  });
});

test('a sender at the limit of messages is refused until the minute has passed', async () => {
  const { customer, threadId } = await createSampleThread(controls);
  const used_at = Array(MESSAGES_PER_MINUTE).fill(await controls.getTime());
  await controls.write({ [getRateLimitPath(`message:${customer.id}`)]: { used_at } });
  await expectRefusal(sendMessage(customer, threadId), 'rate_limited');
  await controls.advanceClock(MINUTE_MS);
  expect(await sendMessage(customer, threadId)).toMatchObject({ sequence: 1 });
});

test('a replacement quote keeps the thread and its messages', async () => {
  const { customer, pro, request, quote, threadId } = await createSampleThread(controls);
  await sendMessage(customer, threadId);
  await controls.call(pro, withdrawQuoteContract, { quote_id: quote.id });
  const replacement = await sendSampleQuote(controls, pro, request);
  expect(await controls.get(paths.thread(threadId))).toMatchObject({
    quote_id: replacement.id,
    last_sequence: 1,
  });
});

test('job events appear in order and do not count as unread', async () => {
  const parties = await createJobThread();
  await advanceJob(controls, parties, 'scheduled');
  await advanceJob(controls, parties, 'finished');

  const kinds = (await listMessages(parties.threadId)).map(({ job_event }) => job_event.kind);
  expect(kinds).toEqual(['created', 'visit_set', 'started', 'finished']);
  expect(await controls.get(paths.thread(parties.threadId))).toMatchObject({ customer_unread_count: 0 });
});

describe('markThreadRead', () => {
  test('leaves a message that the reader has not seen, and their own, unread', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    for (const sender of [customer, pro, pro]) await sendMessage(sender, threadId);
    await controls.call(customer, markThreadReadContract, { thread_id: threadId, sequence: 2 });

    expect((await listMessages(threadId)).map(({ read_at }) => read_at !== null)).toEqual([
      false,
      true,
      false,
    ]);
    expect(await controls.get(paths.thread(threadId))).toMatchObject({
      customer_unread_count: 1,
      pro_unread_count: 1,
    });
  });

  test("marks the thread's notification with the last unread message", async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await sendMessage(pro, threadId);
    await controls.call(customer, markThreadReadContract, { thread_id: threadId, sequence: 1 });
    const path = paths.notification(getNotificationId(customer.id, 'message_received', threadId));
    expect(await controls.get(path)).toMatchObject({ read: true });
  });
});

test("erasing a user leaves only the other party's messages, in a closed thread", async () => {
  const { customer, pro, threadId } = await createSampleThread(controls);
  await sendMessage(pro, threadId);
  await sendMessage(customer, threadId);
  await eraseUserChat(dependencies, customer);

  expect(await listMessages(threadId)).toMatchObject([{ sender_id: pro.id }]);
  expect(await controls.get(paths.thread(threadId))).toMatchObject({
    customer_name: null,
    last_message: null,
  });
  await expectRefusal(sendMessage(pro, threadId), 'chat_party_deleted');
});
