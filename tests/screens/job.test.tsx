import { addDays, DAY_MS, getSeoulDate, getSeoulInstant, paths } from '@bulbit/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';

import { ActiveJobList } from '../../app/src/components/job/WorkLists';
import { PagedList } from '../../app/src/components/ui';
import { formatDate } from '../../app/src/lib/format';
import { eraseSampleAccount } from '../../dev/scenarios/account';
import { advanceJob, createJobInStatus } from '../../dev/scenarios/job';
import { saveSampleAccount } from '../../dev/scenarios/payout';
import { submitSampleReview } from '../../dev/scenarios/review';
import {
  advanceClock,
  controls,
  getRouteName,
  launchApp,
  openRoute,
  pressControl,
  pressAndroidBack,
  setNetworkMode,
  typeText,
} from '../support/phone';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

async function openJob(user, job, route = 'JobDetail') {
  await launchApp({ user });
  await openRoute(route, { jobId: job.id });
}

test('the professional copies the address, calls the customer and opens the map without the unit', async () => {
  const { pro, job } = await createJobInStatus(controls, 'scheduled');
  const { address, phone } = await controls.get(paths.requestContact(job.id));
  await openJob(pro, job);
  await pressControl('Call');
  await pressControl('Map');
  await pressControl('Copy');

  await screen.findByText('Address copied');
  expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining(address.unit));
  const [callUrl, mapUrl] = openURL.mock.calls.map(([url]) => decodeURIComponent(url));
  expect(callUrl).toBe(`tel:${phone}`);
  expect(mapUrl).toContain(address.street);
  expect(mapUrl).not.toContain(address.unit);
});

test('the address is hidden once chat has closed', async () => {
  const { pro, job } = await createJobInStatus(controls, 'completed');
  await advanceClock(14 * DAY_MS);
  await openJob(pro, job);
  await screen.findByText(/address and phone number are hidden/);
  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('a visit time replaces "To be confirmed" and leads My work', async () => {
  const { pro, job } = await createJobInStatus(controls, 'scheduled');
  const date = addDays(getSeoulDate(await controls.getTime()), 2);
  await openJob(pro, job);
  await screen.findByText('To be confirmed');
  await pressControl('Set the visit time');
  await pressControl(formatDate(date), 'radio');
  await pressControl('14:00', 'radio');
  await pressControl('Confirm this time');
  await screen.findByText('Start when you arrive');

  await openRoute('Tabs', { screen: 'Work' });
  await screen.findByText(`Next visit · ${formatDate(date)}`);
  expect((await controls.get(paths.job(job.id))).visit_at).toBe(getSeoulInstant(date, '14:00'));
});

test('a cancellation shows its reason and the refund', async () => {
  const { customer, job } = await createJobInStatus(controls, 'scheduled');
  await openJob(customer, job);
  await pressControl('More');
  await pressControl('Cancel the job');
  await typeText('Reason (the other person sees it)', 'We are moving');
  await pressControl('Cancel and refund');

  await screen.findByText('Canceled by the customer');
  expect(screen.getByText('We are moving')).toBeOnTheScreen();
  expect(screen.getByText('₩137,000 refund')).toBeOnTheScreen();
});

test('approval is disabled offline, with the reason', async () => {
  const { customer, job } = await createJobInStatus(controls, 'finished');
  await openJob(customer, job);
  await screen.findByRole('button', { name: 'Approve completion' });
  await setNetworkMode('offline');
  await screen.findByText('Connect to the internet to continue.');
  expect(screen.getByRole('button', { name: 'Approve completion' })).toBeDisabled();
});

test('a problem report survives a restart and is then sent', async () => {
  const { customer, job } = await createJobInStatus(controls, 'finished');
  await openJob(customer, job, 'ReportProblem');
  await pressControl('The work is faulty', 'radio');
  await typeText('What happened?', 'The light flickers');

  await openJob(customer, job);
  await pressControl('Report a problem');
  await pressControl('Send the report');

  await screen.findByText("We're looking into the problem");
  expect((await controls.get(paths.job(job.id))).dispute).toEqual({
    category: 'defect',
    text: 'The light flickers',
    photo_keys: [],
  });
});

test("the operator refunds a dispute, and the professional sees the decision's reason", async () => {
  const { pro, job } = await createJobInStatus(controls, 'disputed');
  await launchApp({ user: await controls.createUser('operator') });
  await openRoute('Tabs', { screen: 'Disputes' });
  await pressControl(/The work is faulty/);
  await pressControl('Resolve as refunded');
  await typeText('Reason (both parties see it)', 'The wiring is loose');
  await pressControl('Refund the customer');
  await screen.findByText('No open disputes');

  await openJob(pro, job);
  await screen.findByText("Bulbit's decision: refunded");
  expect(screen.getByText('The wiring is loose')).toBeOnTheScreen();
});

test('the operator records a transfer, and Earnings shows it with total, fee and net', async () => {
  const { pro } = await createJobInStatus(controls, 'completed');
  await saveSampleAccount(controls, pro);
  await launchApp({ user: await controls.createUser('operator') });
  await openRoute('OperatorPayouts');
  await pressControl('Record the transfer');
  await pressControl("Yes, it's sent");
  await screen.findByText('Nothing to transfer');

  await launchApp({ user: pro });
  await openRoute('Tabs', { screen: 'Earnings' });
  await screen.findByText('₩123,300 received');
  await pressControl(/Paid out/);
  await screen.findByText('₩137,000');
  expect(screen.getByText('−₩13,700')).toBeOnTheScreen();
});

test('the operator records the payout of an erased professional', async () => {
  const { pro } = await createJobInStatus(controls, 'completed');
  await eraseSampleAccount(controls, pro);
  await launchApp({ user: await controls.createUser('operator') });
  await openRoute('OperatorPayouts');
  await pressControl('Record the transfer');
  await screen.findByText(/deleted their account/);
  await pressControl("Yes, it's sent");
  expect(await screen.findByText('Nothing to transfer')).toBeOnTheScreen();
});

test('a short account number is explained, and a pasted one is saved', async () => {
  const pro = await controls.createUser('pro');
  await launchApp({ user: pro });
  await openRoute('BankAccount');
  await pressControl(/Choose a bank/);
  await pressControl('Shinhan Bank', 'radio');
  await typeText('Account holder', '박정호');
  await typeText('Account number', '110-123');
  await pressControl('Save');
  await screen.findByText(/has 10 to 16 digits/);

  await typeText('Account number', '신한 110-123-456789');
  await pressControl('Save');
  await screen.findByText('Bank account saved');
  await waitFor(() => expect(getRouteName()).not.toBe('BankAccount'));
  expect((await controls.get(paths.bankAccount(pro.id))).account_no).toBe('110123456789');
});

test('My work lists the jobs in progress, to schedule, by visit, finished and disputed', async () => {
  const { pro, job } = await createJobInStatus(controls, 'scheduled');
  const now = await controls.getTime();
  const changesById = {
    [job.id]: { status: 'in_progress', visit_at: now, started_at: now },
    unscheduled: {},
    sooner: { visit_at: now + DAY_MS },
    later: { visit_at: now + 2 * DAY_MS },
    finished: { status: 'finished', started_at: now, finished_at: now },
    disputed: { status: 'disputed', disputed_at: now },
  };
  const entries = Object.entries(changesById).map(([id, changes]) => [
    paths.job(id),
    { ...job, ...changes, id },
  ]);
  await controls.write(Object.fromEntries(entries));
  await launchApp({ user: pro });
  await openRoute('Tabs', { screen: 'Work' });

  // The list recycles its views, so their order in the tree is not their order on the screen.
  const listJobIds = () =>
    screen
      .UNSAFE_getByType(ActiveJobList)
      .findByType(PagedList)
      .props.resource.data.map(({ id }) => id);
  await waitFor(() => expect(listJobIds()).toEqual(Object.keys(changesById)));
});

test('leaving an edited bank account asks first', async () => {
  await launchApp({ user: await controls.createUser('pro') });
  await openRoute('BankAccount');
  await typeText('Account number', '110');
  await pressAndroidBack();
  await screen.findByText('Leave without saving?');
  await pressControl('Leave');
  await waitFor(() => expect(getRouteName()).not.toBe('BankAccount'));
});

test("a posted review counts in the professional's rating", async () => {
  const { customer, pro, job } = await createJobInStatus(controls, 'completed');
  await openJob(customer, job);

  await pressControl('Write a review');
  await pressControl('4 stars', 'radio');
  await typeText('Your review', 'Quick and tidy');
  await pressControl('Post the review');

  await screen.findByText('Thanks for your review');
  expect(await controls.get(paths.pro(pro.id))).toMatchObject({ rating_avg: 4, rating_count: 1 });
});

test('a profile is new until its first review, whose deleted author is "Former user"', async () => {
  const parties = await createJobInStatus(controls, 'scheduled');
  await launchApp({ user: await controls.createUser('customer') });
  await openRoute('ProProfile', { proId: parties.pro.id });
  await screen.findByText('New electrician');
  await screen.findByText('No reviews yet');

  await submitSampleReview(controls, await advanceJob(controls, parties, 'completed'));
  await controls.write({ [paths.review(parties.job.id)]: { author_name: null } });
  await screen.findByText('5.0 · 1 review');
  expect(await screen.findByText(/^Former user/)).toBeOnTheScreen();
});

test("the professional sees the job's review until it is hidden", async () => {
  const { pro, job } = await createJobInStatus(controls, 'completed');
  await submitSampleReview(controls, job, { text: 'Quick and tidy' });
  await openJob(pro, job);
  await screen.findByText('Quick and tidy');
  await controls.write({ [paths.review(job.id)]: { is_hidden: true } });
  await waitFor(() => expect(screen.queryByText('Quick and tidy')).not.toBeOnTheScreen());
});
