import {
  cancelRequestContract,
  collections,
  getNotificationId,
  getThreadId,
  paths,
  setUserBlockContract,
} from '@bulbit/domain';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';

import * as storedMessage from '../../app/src/components/chat/StoredMessage';
import { createSampleThread, sendSampleMessage, writeMessageHistory } from '../../dev/scenarios/chat';
import { advanceJob } from '../../dev/scenarios/job';
import { createPaidJob } from '../../dev/scenarios/payment';
import { listDocumentFiles } from '../support/mocks/media';
import { devicePush } from '../support/mocks/notification';
import {
  closeApp,
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  setAppState,
  setNetworkMode,
  typeText,
  waitForRoute,
} from '../support/phone';

const listMessages = (threadId) =>
  controls.list({ collection: collections.messages(threadId), orderBy: [['sequence', 'asc']] });
const waitUntilGone = (text) => waitFor(() => expect(screen.queryByText(text)).toBeNull());
const waitForToken = (user, token) =>
  waitFor(async () => expect((await controls.get(paths.user(user.id))).push_token).toBe(token));

async function openChat(user, threadId, wrapServices) {
  await launchApp({ user, wrapServices });
  await openRoute('Chat', { threadId });
  await screen.findByText(/^View the (quote|job)$/);
}

async function sendText(text) {
  await typeText('Message', text);
  await pressControl('Send');
}

/** Records each listener on a thread's messages, with the most documents that it has received. */
function createListenerSpy() {
  const listeners = [];
  function wrapServices({ backend, ...services }) {
    function watchQuery(query, listener) {
      if (!query.collection.endsWith('/messages')) return backend.watchQuery(query, listener);
      const record = { isActive: true, documentCount: 0 };
      listeners.push(record);
      const unsubscribe = backend.watchQuery(query, {
        ...listener,
        onData(documents, isFromCache) {
          record.documentCount = Math.max(record.documentCount, documents.length);
          listener.onData(documents, isFromCache);
        },
      });
      return () => {
        record.isActive = false;
        unsubscribe();
      };
    }
    return { ...services, backend: { ...backend, watchQuery } };
  }
  return { listeners, wrapServices };
}

function createMessagePush(user, threadId) {
  const event = 'message_received';
  return { id: getNotificationId(user.id, event, threadId), user_id: user.id, event, ref_id: threadId };
}

describe('sending', () => {
  test('failure case 8: a lost reply, a restart and both kinds of retry give each message once', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await controls.write({ [paths.user(pro.id)]: { push_token: 'pro-token' } });
    await openChat(customer, threadId);
    await setNetworkMode('losing_replies');
    await sendText('네');
    await sendText('네');
    await screen.findByRole('button', { name: 'Resend' });

    await openChat(customer, threadId);
    await screen.findAllByRole('button', { name: 'Resend' });
    await setNetworkMode('online');
    screen.queryAllByRole('button', { name: 'Resend' }).forEach((button) => fireEvent.press(button));
    await setAppState('active');
    await waitUntilGone(/^(Resend|Sending)$/);

    expect(screen.getAllByText('네')).toHaveLength(2);
    expect(await listMessages(threadId)).toHaveLength(2);
    expect(await controls.listPushes()).toHaveLength(2);
  });

  test('failure case 10: offline messages and the draft outlast a restart, and one can be deleted', async () => {
    const { customer, threadId } = await createSampleThread(controls);
    await openChat(customer, threadId);
    await setNetworkMode('offline');
    await sendText('Keep this');
    await sendText('Delete this');
    await typeText('Message', 'Still typing');

    await launchApp();
    await openRoute('Chat', { threadId });
    expect(await screen.findAllByRole('button', { name: 'Resend' })).toHaveLength(2);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('Still typing');

    fireEvent.press(screen.getAllByRole('button', { name: 'Delete the unsent message' })[0]);
    await pressControl('Delete');
    await setNetworkMode('online');
    await waitUntilGone(/^(Resend|Sending)$/);
    expect(await listMessages(threadId)).toMatchObject([{ body: 'Keep this' }]);
  });

  test('a photo queued offline arrives before the text behind it, and leaves the device', async () => {
    const { customer, threadId } = await createSampleThread(controls);
    await openChat(customer, threadId);
    await setNetworkMode('offline');
    await pressControl('Add a photo');
    await pressControl('Choose from library');
    await screen.findByRole('button', { name: 'Resend' });
    await sendText('This one');

    await setNetworkMode('online');
    await waitUntilGone(/^(Resend|Sending)$/);
    expect(await listMessages(threadId)).toMatchObject([
      { image_key: expect.any(String) },
      { body: 'This one' },
    ]);
    expect(listDocumentFiles()).toEqual([]);
  });

  test('a message shows before the server answers, and a double tap sends it once', async () => {
    const { customer, threadId } = await createSampleThread(controls);
    await openChat(customer, threadId);
    await setNetworkMode('stalled');
    await typeText('Message', 'At once');
    const sendButton = screen.getByRole('button', { name: 'Send' });
    act(() => [1, 2].forEach(() => fireEvent.press(sendButton)));
    expect(screen.getAllByText('At once')).toHaveLength(1);
  });

  test('the composer warns of masking and of an overlong text, which it keeps', async () => {
    const { customer, threadId } = await createSampleThread(controls);
    await openChat(customer, threadId);
    await typeText('Message', 'Call 010-1234-5678');
    expect(screen.getByText('Contact details will be hidden until payment.')).toBeVisible();

    await typeText('Message', 'a'.repeat(2003));
    expect(screen.getByText('The limit is 2,000 characters. Remove 3.')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
  });

  test('a message to a thread that closed meanwhile shows the reason, as does the composer', async () => {
    const { customer, pro, request, threadId } = await createSampleThread(controls);
    await openChat(pro, threadId);
    await setNetworkMode('offline');
    await pressControl('What time works for you?');
    await controls.call(customer, cancelRequestContract, { request_id: request.id });
    await setNetworkMode('online');

    await waitFor(() =>
      expect(screen.getAllByText('The request was canceled, so this chat is closed.')).toHaveLength(2),
    );
    expect(screen.queryByLabelText('Message')).toBeNull();
    expect(screen.queryByText('Resend')).toBeNull();
  });
});

describe('reading', () => {
  test('failure case 9: a message that arrives in the background shows once, on one listener', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    const { listeners, wrapServices } = createListenerSpy();
    await openChat(customer, threadId, wrapServices);
    await screen.findByText('Send the first message');
    await setAppState('background');
    await setNetworkMode('stalled');
    await sendSampleMessage(controls, pro, threadId, 'On my way');
    expect(screen.queryByText('On my way')).toBeNull();

    await setAppState('active');
    expect(await screen.findAllByText('On my way')).toHaveLength(1);
    expect(listeners.filter(({ isActive }) => isActive)).toHaveLength(1);
  });

  test('a thread of 5,000 messages reads one page at a time, and a new message leaves no gap between the pages', async () => {
    const thread = await createSampleThread(controls);
    await writeMessageHistory(controls, thread, 5000);
    const { listeners, wrapServices } = createListenerSpy();
    await openChat(thread.customer, thread.threadId, wrapServices);
    await screen.findByText('Message 5000');
    expect(listeners.map(({ documentCount }) => documentCount)).toEqual([30]);

    fireEvent(screen.UNSAFE_getByType(FlatList), 'endReached');
    await waitFor(() => expect(listeners.map(({ documentCount }) => documentCount)).toEqual([30, 30]));

    await sendSampleMessage(controls, thread.pro, thread.threadId, 'Newest');
    await waitFor(() => expect(listeners.map(({ documentCount }) => documentCount)).toEqual([30, 30, 60]));
    const sequences = screen.UNSAFE_getByType(FlatList).props.data.map(({ entry }) => entry.sequence);
    expect(sequences).toEqual(Array.from({ length: 61 }, (_, index) => 5001 - index));
  });

  test('typing renders no message row', async () => {
    const thread = await createSampleThread(controls);
    await writeMessageHistory(controls, thread, 5);
    const renderSpy = jest.spyOn(storedMessage, 'StoredMessage');
    await openChat(thread.customer, thread.threadId);
    await screen.findByText('Message 5');
    expect(renderSpy).toHaveBeenCalled();

    renderSpy.mockClear();
    for (const text of ['ㅊ', '차', '찯', '차다', '차단'])
      fireEvent.changeText(screen.getByLabelText('Message'), text);
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('차단');
    expect(renderSpy).not.toHaveBeenCalled();
    renderSpy.mockRestore();
  });

  test('failure case 20: markup and placeholders show as typed in the list and the thread', async () => {
    const text = '<b>x</b> {{count}} $t(common.back)';
    const { customer, threadId } = await createSampleThread(controls);
    await controls.write({ [paths.thread(threadId)]: { pro_name: '{{name}} $t(common.next)' } });
    await sendSampleMessage(controls, customer, threadId, text);
    await launchApp({ user: customer });
    await openRoute('Tabs', { screen: 'Threads' });

    fireEvent.press(await screen.findByText(`You: ${text}`));
    expect(await screen.findByText(text)).toBeVisible();
    expect(screen.getByRole('heading', { name: '{{name}} $t(common.next)' })).toBeVisible();
  });

  test('opening a thread clears its unread count and gives the sender a read mark', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await sendSampleMessage(controls, pro, threadId, 'Hello');
    await sendSampleMessage(controls, pro, threadId, 'Is Wednesday fine?');
    await launchApp({ user: customer });
    await pressControl(/^Chat, 2$/, 'tab');
    await pressControl(/2 unread messages/);
    await waitFor(async () =>
      expect((await controls.get(paths.thread(threadId))).customer_unread_count).toBe(0),
    );

    await openChat(pro, threadId);
    expect((await screen.findAllByText(/^Read \d\d:\d\d$/))[0]).toBeVisible();
  });

  test("an operator reads a disputed job's thread and cannot write", async () => {
    const parties = await createPaidJob(controls);
    const threadId = getThreadId(parties.request.id, parties.pro.id);
    await sendSampleMessage(controls, parties.customer, threadId, 'It still flickers');
    await advanceJob(controls, parties, 'disputed');
    await launchApp({ user: await controls.createUser('operator') });
    await openRoute('Chat', { threadId });

    expect(await screen.findByText('It still flickers')).toBeVisible();
    expect(screen.getByText('Work is finished')).toBeVisible();
    expect(screen.queryByLabelText('Message')).toBeNull();
  });
});

describe('notifications', () => {
  test('with the permission denied, the badge, the list and "Mark all as read" work', async () => {
    devicePush.state.permission = { granted: false, canAskAgain: false };
    const { customer, pro, threadId } = await createSampleThread(controls);
    await sendSampleMessage(controls, pro, threadId, 'Hello');
    await sendSampleMessage(controls, pro, threadId, 'Hello again');
    await launchApp({ user: customer });
    await openRoute('Tabs', { screen: 'Threads' });
    await screen.findByText('Notifications are off on this phone');

    await pressControl('Notifications, 2');
    expect(await screen.findAllByText('You have a new message')).toHaveLength(1);
    await pressControl('Mark all as read');
    await waitUntilGone('Mark all as read');
    await pressControl(/^You have a new quote/);
    await waitForRoute('QuoteDetail');
  });

  test('granting the permission registers the token, and a refreshed token replaces it', async () => {
    const { customer } = await createSampleThread(controls);
    await launchApp({ user: customer });
    await openRoute('Tabs', { screen: 'Threads' });
    await pressControl('Turn on notifications');
    await waitForToken(customer, 'device-token-1');
    await devicePush.changeToken('device-token-2');
    await waitForToken(customer, 'device-token-2');
  });

  test('a push shows no banner for the open thread or for another user', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await openChat(customer, threadId);
    expect(await devicePush.receive(createMessagePush(customer, threadId))).toBe(false);
    expect(await devicePush.receive(createMessagePush(pro, 'other:thread'))).toBe(false);
    expect(await devicePush.receive(createMessagePush(customer, 'other:thread'))).toBe(true);
  });

  test('an APNs push with its reference at the top level shows a banner', async () => {
    const customer = await controls.createUser('customer');
    await launchApp({ user: customer });
    const payload = { aps: { alert: 'Hello' }, ...createMessagePush(customer, 'other:thread') };
    expect(await devicePush.receiveApnsPayload(payload)).toBe(true);
  });

  test('the push that launches the app opens its thread', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await sendSampleMessage(controls, pro, threadId, 'Hello');
    await closeApp();
    await devicePush.tap(createMessagePush(customer, threadId));
    await launchApp({ user: customer });
    await waitForRoute('Chat');
  });

  test("a tap in the background opens the user's own push and ignores another user's", async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await sendSampleMessage(controls, pro, threadId, 'Hello');
    await launchApp({ user: customer });
    await setAppState('background');
    await devicePush.tap(createMessagePush(pro, threadId));
    expect(getRouteName()).toBe('Home');
    await devicePush.tap(createMessagePush(customer, threadId));
    await waitForRoute('Chat');
  });

  test('a sign-out while offline removes the token on reconnection', async () => {
    devicePush.state.permission = { granted: true, canAskAgain: false };
    const user = await controls.createUser('customer');
    await launchApp({ user });
    await waitForToken(user, 'device-token-1');
    await openRoute('Tabs', { screen: 'Profile' });
    await setNetworkMode('offline');
    await pressControl('Sign out');
    await screen.findByText('Go back');
    await pressControl('Sign out');
    await waitForRoute('Welcome');

    await setNetworkMode('online');
    await waitForToken(user, null);
  });
});

describe('moderation', () => {
  test('a reported message reaches the operator, who hides it', async () => {
    const { customer, pro, threadId } = await createSampleThread(controls);
    await sendSampleMessage(controls, pro, threadId, 'Pay me in cash');
    await openChat(customer, threadId);
    await pressControl('Chat menu');
    await pressControl('Report a message');
    await pressControl('Report this message');
    await pressControl('Send the report');
    await screen.findByText('Choose a reason.');
    await pressControl('Payment outside the app', 'radio');
    await pressControl('Send the report');
    await screen.findByText("Thanks. We'll look into your report.");

    await launchApp({ user: await controls.createUser('operator') });
    await openRoute('Reports');
    await pressControl(/Pay me in cash/);
    await pressControl('Hide the content');
    await typeText('Reason', 'Asks for cash');
    await pressControl('Hide the content');
    await screen.findByText('No reports are waiting');
    expect(await listMessages(threadId)).toMatchObject([{ is_hidden: true }]);
  });

  test('blocking replaces the composer until the block is lifted', async () => {
    const { customer, threadId } = await createSampleThread(controls);
    await openChat(customer, threadId);
    await pressControl('Chat menu');
    await pressControl('Block');
    await screen.findByText('Block this user?');
    await pressControl('Block');
    await screen.findByText('You blocked this person. Unblock them to chat again.');
    expect(screen.queryByLabelText('Message')).toBeNull();

    await pressControl('Unblock 밝은전기');
    expect(await screen.findByLabelText('Message')).toBeVisible();
  });

  test('the list of blocked users lifts a block', async () => {
    const { customer, pro } = await createSampleThread(controls);
    await controls.call(customer, setUserBlockContract, { user_id: pro.id, is_blocked: true });
    await launchApp({ user: customer });
    await openRoute('BlockedUsers');
    await pressControl('Unblock 밝은전기');
    expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
  });
});
