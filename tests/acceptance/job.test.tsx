import { HOUR_MS, paths } from '@bulbit/domain';
import { screen } from '@testing-library/react-native';

import { createJobInStatus } from '../../dev/scenarios/job';
import { submitSampleReview } from '../../dev/scenarios/review';
import { advanceClock, controls, getRouteName, launchApp, navigate, press, typeText } from '../support/phone';

test('acceptance check 9: start, finish and approval complete the job and open the review', async () => {
  const { customer, pro, job } = await createJobInStatus(controls, 'scheduled');
  await launchApp({ user: pro });
  await navigate('JobDetail', { jobId: job.id });
  await press('Start work');
  await press('Start now');
  await press('Mark finished');
  await press('Choose from library');
  await screen.findByText('Uploaded');
  await press('Ask for approval');
  await screen.findByText('Waiting for the customer to approve');

  await launchApp({ user: customer });
  await navigate('JobDetail', { jobId: job.id });
  await press('Approve completion');
  await press('Yes, approve');

  await screen.findByText('How did 밝은전기 do?');
  expect(getRouteName()).toBe('Review');
  expect(await controls.get(paths.job(job.id))).toMatchObject({
    status: 'completed',
    after_photo_keys: [expect.any(String)],
  });
});

test('acceptance check 10: the scheduled check completes a job after 72 hours, and it can still be reviewed', async () => {
  const { customer, pro, job } = await createJobInStatus(controls, 'finished');
  await launchApp({ user: customer });
  await navigate('JobDetail', { jobId: job.id });
  await screen.findByText(/^Auto-approves in 7[12] hours$/);

  await advanceClock(72 * HOUR_MS);
  await controls.runSweeps();

  await screen.findByText('Approved automatically');
  expect((await controls.get(paths.job(job.id))).status).toBe('completed');
  await press('Write a review');
  await press('4 stars', 'radio');
  await typeText('Your review', 'Quick and tidy');
  await press('Post the review');
  await screen.findByText('Your review is posted. Thank you');
  expect(await controls.get(paths.pro(pro.id))).toMatchObject({ rating_avg: 4, rating_count: 1 });
});

test('acceptance check 12: a second review is refused with "Already reviewed"', async () => {
  const { customer, job } = await createJobInStatus(controls, 'completed');
  await launchApp({ user: customer });
  await navigate('Review', { jobId: job.id });
  await press('2 stars', 'radio');
  await submitSampleReview(controls, job, { stars: 5 });

  await press('Post the review');

  await screen.findByText('Already reviewed');
  expect((await controls.get(paths.review(job.id))).stars).toBe(5);
});
