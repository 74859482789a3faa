import {
  DURATIONS_MS,
  getThreadId,
  paths,
  requestDeletionContract,
  submitReviewContract,
} from '@bulbit/domain';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'expo-crypto';

import { getPhotoFileName } from '../../app/src/lib/media/queuedPhoto';
import { navigationRef } from '../../app/src/lib/navigationRef';
import { setMessageDraft, useMessageDraftStore } from '../../app/src/stores/chat/messageDrafts';
import { eraseSampleAccount } from '../../dev/scenarios/account';
import { getLatestCode, getWrongCode } from '../../dev/scenarios/auth';
import { sendSampleMessage } from '../../dev/scenarios/chat';
import { advanceJob } from '../../dev/scenarios/job';
import { createPaidJob } from '../../dev/scenarios/payment';
import { listCachedFiles, listDocumentFiles } from '../support/mocks/media';
import { devicePush } from '../support/mocks/notification';
import {
  advanceClock,
  closeApp,
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  pressAndroidBack,
  setNetworkMode,
  typeText,
  waitForRoute,
} from '../support/phone';

const PHONE = '010-1234-5678';
const CONTACT_LABEL = 'Phone number or e-mail';
const CODE_LABEL = '6-digit code';

const listStoredKeys = async (user) =>
  (await AsyncStorage.getAllKeys()).filter((key) => key.includes(user.id));

async function requestCode(contact = PHONE) {
  await pressControl('Get started');
  await typeText(CONTACT_LABEL, contact);
  await pressControl('Send code');
}

async function openCodeScreen(contact) {
  await requestCode(contact);
  await screen.findByLabelText(CODE_LABEL);
}

/** Launches the app, and returns the names of the functions that it calls. */
async function launchWithCallLog() {
  const names = [];
  const wrapServices = ({ backend, ...services }) => ({
    ...services,
    backend: {
      ...backend,
      call(contract, input) {
        names.push(contract.name);
        return backend.call(contract, input);
      },
    },
  });
  await launchApp({ wrapServices });
  return names;
}

describe('sign-in', () => {
  test('failure case 20: a new user signs up, and a name that looks like markup is shown as typed', async () => {
    const name = '<b>x</b> {{count}} $t(key)';
    await launchApp();
    await openCodeScreen(' Kim@Example.com ');
    await typeText(CODE_LABEL, await getLatestCode(controls));
    await pressControl(/^Customer/, 'radio');
    await pressControl('Next');
    await typeText('Name', name);
    await pressControl('Next');
    expect(await screen.findByRole('button', { name: 'Agree and start' })).toBeDisabled();
    await pressAndroidBack();
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue(name);
    await pressControl('Next');
    await pressControl('Agree to all', 'checkbox');
    await pressControl('Agree and start');
    await pressControl('Profile', 'tab');
    expect(await screen.findByText(name)).toBeOnTheScreen();
    expect(screen.getByText('kim@example.com')).toBeOnTheScreen();
  });

  test('failure case 1: five digits send nothing, and a pasted message is verified once', async () => {
    const calledNames = await launchWithCallLog();
    await openCodeScreen();
    const code = await getLatestCode(controls);
    await typeText(CODE_LABEL, code.slice(0, 5));
    const input = screen.getByLabelText(CODE_LABEL);
    fireEvent.changeText(input, `[Web발신] 인증번호 [${code}] 10분 안에 입력`);
    fireEvent.changeText(input, code);
    await waitForRoute('SignUp');
    expect(calledNames).toEqual(['requestCode', 'verifyCode']);
  });

  test('a number that cannot be texted gets its reason beside the field', async () => {
    await launchApp();
    await requestCode('+1 202 555 0123');
    expect(await screen.findByText(/only text Korean mobile numbers/)).toBeOnTheScreen();
  });

  test('an unreachable function shows "Try again" and keeps the number, and the retry uses the sent code', async () => {
    await launchApp();
    await setNetworkMode('losing_replies');
    await requestCode();
    await screen.findByRole('button', { name: 'Try again' });
    expect(screen.getByLabelText(CONTACT_LABEL)).toHaveDisplayValue(PHONE);
    await setNetworkMode('online');
    await pressControl('Try again');
    await screen.findByLabelText(CODE_LABEL);
    expect(await controls.listCodes()).toHaveLength(1);
  });

  test('a code that did not reach the server is kept for "Try again"', async () => {
    await launchApp();
    await openCodeScreen();
    await setNetworkMode('failing');
    await typeText(CODE_LABEL, await getLatestCode(controls));
    await screen.findByRole('button', { name: 'Try again' });
    await setNetworkMode('online');
    await pressControl('Try again');
    expect(await screen.findByText('How will you use Bulbit?')).toBeOnTheScreen();
  });

  test('a wrong code shows the attempts left and empties the boxes', async () => {
    await launchApp();
    await openCodeScreen();
    await typeText(CODE_LABEL, await getWrongCode(controls));
    expect(await screen.findByText("That code isn't right. 4 attempts left.")).toBeOnTheScreen();
    expect(screen.getByLabelText(CODE_LABEL)).toHaveDisplayValue('');
  });

  test('an expired code gives its reason, and a new one signs in', async () => {
    await launchApp();
    await openCodeScreen();
    expect(screen.getByText(/You can get a new code in/)).toBeOnTheScreen();
    await advanceClock(DURATIONS_MS.codeLifetime);
    await screen.findByText(/That code has expired/);
    await pressControl('Send a new code');
    await screen.findByText('We sent a new code');
    await typeText(CODE_LABEL, await getLatestCode(controls));
    await waitForRoute('SignUp');
  });
});

describe('the session', () => {
  test('failure case 16: a restart stays signed in, and the first screen is Home', async () => {
    const customer = await controls.createUser('customer');
    await launchApp();
    await openCodeScreen(customer.phone);
    await typeText(CODE_LABEL, await getLatestCode(controls));
    await waitForRoute('Home');
    await closeApp();

    const routeNames = new Set();
    const unsubscribe = navigationRef.addListener('state', () => routeNames.add(getRouteName()));
    await launchApp();
    unsubscribe();
    expect([...routeNames.add(getRouteName())]).toEqual(['Home']);
  });

  test('failure case 16: the next user finds no draft, cache or push of the first', async () => {
    const first = await controls.createUser('customer');
    const second = await controls.createUser('customer', { display_name: '최민준' });
    devicePush.state.permission = { granted: true, canAskAgain: false };
    const { media } = await launchApp({ user: first });
    await waitFor(async () => expect((await controls.get(paths.user(first.id))).push_token).not.toBeNull());
    act(() => setMessageDraft('thread', 'unsent'));
    const { uris } = await media.picker.pickPhotos('library', 1);
    await media.files.save(uris[0], getPhotoFileName(first.id, 'photo', 'request', uris[0]));

    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    await screen.findByText(/erased from this device/);
    fireEvent.press(within(screen.getByLabelText('Sign out?')).getByRole('button', { name: 'Sign out' }));
    await openCodeScreen(second.phone);
    expect((await controls.get(paths.user(first.id))).push_token).toBeNull();
    await typeText(CODE_LABEL, await getLatestCode(controls));
    await pressControl('Profile', 'tab');
    await screen.findByText('최민준');

    expect(await listStoredKeys(first)).toEqual([]);
    expect(useMessageDraftStore.getState().draftsByThreadId).toEqual({});
    expect([...listDocumentFiles(), ...listCachedFiles()]).toEqual([]);
  });
});

describe('settings', () => {
  async function openProfile() {
    const user = await controls.createUser('customer', { language: 'en' });
    await launchApp({ user });
    await pressControl('Profile', 'tab');
    return (expected) =>
      waitFor(async () => expect(await controls.get(paths.user(user.id))).toMatchObject(expected));
  }

  test('a new name is saved trimmed', async () => {
    const waitForProfile = await openProfile();
    await pressControl('Change name');
    await typeText('Name', ' 김하늘 ');
    await pressControl('Save');
    await waitForProfile({ display_name: '김하늘' });
  });

  test('a notification toggle is saved', async () => {
    const waitForProfile = await openProfile();
    fireEvent(await screen.findByLabelText('Chat messages'), 'valueChange', false);
    await waitForProfile({ notification_preferences: { quotes: true, messages: false, progress: true } });
  });

  test('the chosen language applies to the app and to the profile', async () => {
    const waitForProfile = await openProfile();
    await pressControl(/^Language/);
    await pressControl('한국어', 'radio');
    await screen.findByText('글자 크기');
    await waitForProfile({ language: 'ko' });
  });
});

describe('account deletion', () => {
  test('a blocked deletion names the job and opens it', async () => {
    const { customer } = await createPaidJob(controls);
    await launchApp({ user: customer });
    await openRoute('DeleteAccount');
    await screen.findByText("You can't delete your account yet");
    await pressControl(/3 lights/);
    await waitForRoute('JobDetail');
  });

  test('a requested deletion restricts the account until it is cancelled', async () => {
    await launchApp({ user: await controls.createUser('customer') });
    await openRoute('DeleteAccount');
    await pressControl('Request deletion');
    await pressControl('Delete my account');
    await screen.findByText(/Your account will be erased on/);
    await pressControl('Cancel deletion');
    await waitForRoute('Home');
  });

  test("an erased account's device signs out and keeps none of its data", async () => {
    const customer = await controls.createUser('customer');
    await launchApp({ user: customer });
    await eraseSampleAccount(controls, customer);
    await waitForRoute('Welcome');
    await waitFor(async () => expect(await listStoredKeys(customer)).toEqual([]));
  });

  async function createCompletedJob() {
    const parties = await createPaidJob(controls);
    const { customer, pro, job } = parties;
    const threadId = getThreadId(job.id, pro.id);
    await sendSampleMessage(controls, customer, threadId, 'From the customer');
    await sendSampleMessage(controls, pro, threadId, 'From the professional');
    await advanceJob(controls, parties, 'completed');
    await controls.call(customer, submitReviewContract, {
      job_id: job.id,
      submission_id: randomUUID(),
      stars: 5,
      text: 'Tidy work',
    });
    return { ...parties, threadId };
  }

  async function expectScreenText(name, params, text) {
    await openRoute(name, params);
    expect(await screen.findAllByText(text)).not.toHaveLength(0);
    expect(screen.queryByText("Couldn't load this")).toBeNull();
    await openRoute('Tabs');
  }

  test("the professional's screens open after the customer is erased", async () => {
    const { customer, pro, job, quote, threadId } = await createCompletedJob();
    await eraseSampleAccount(controls, customer);
    await launchApp({ user: pro });
    await expectScreenText('ProProfile', { proId: pro.id }, /Former user/);
    await expectScreenText('Chat', { threadId }, 'From the professional');
    await expectScreenText('JobDetail', { jobId: job.id }, /123,300/);
    await expectScreenText('ProQuote', { quoteId: quote.id }, /35,000/);
  });

  test("the customer's screens open after the professional is erased", async () => {
    const { customer, pro, job, quote, threadId } = await createCompletedJob();
    await eraseSampleAccount(controls, pro);
    await launchApp({ user: customer });
    await expectScreenText('JobDetail', { jobId: job.id }, /Former user/);
    await expectScreenText('Chat', { threadId }, 'From the customer');
    await expectScreenText('QuoteDetail', { quoteId: quote.id }, /Former user/);
    await expectScreenText('RequestDetail', { requestId: job.id }, /Apartment/);
  });

  test('an operator sees a delayed deletion and the action log', async () => {
    const { pro } = await createCompletedJob();
    await controls.call(pro, requestDeletionContract, {});
    await launchApp({ user: await controls.createUser('operator') });
    await pressControl('More', 'tab');
    await within(await screen.findByRole('button', { name: 'Delayed deletions' })).findByText('1');
    await pressControl('Delayed deletions');
    expect(await screen.findByText('Not paid out')).toBeOnTheScreen();
    await openRoute('ActionLog');
    await pressControl('Approved a professional');
    await waitForRoute('VerificationDetail');
  });
});
