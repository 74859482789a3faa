import { randomUUID } from 'node:crypto';

import { collections, paths } from '@bulbit/domain';
import { expect, test } from 'vitest';

import { createJobInStatus } from '../../../dev/scenarios/job';
import { submitSampleReview } from '../../../dev/scenarios/review';
import { setUpBackend } from '../../../tests/support/functions';
import { runTransaction } from '../core/transaction';
import { hideReview } from './hideReview';

const { controls, dependencies } = setUpBackend();

test("a review shows neither contact details nor the author's full name", async () => {
  const parties = await createJobInStatus(controls, 'completed');
  await submitSampleReview(controls, parties.job, { text: '친절해요. 010-1234-5678로 연락하세요' });
  const review = await controls.get(paths.review(parties.job.id));
  expect(review.author_name).toBe('김**');
  expect(review.text).toContain('친절해요');
  expect(review.text).not.toContain('5678');
});

test('a repeated submission succeeds and counts once', async () => {
  const parties = await createJobInStatus(controls, 'completed');
  const submission = { submission_id: randomUUID() };
  await submitSampleReview(controls, parties.job, submission);
  await submitSampleReview(controls, parties.job, submission);
  expect(await controls.get(paths.pro(parties.pro.id))).toMatchObject({ rating_avg: 5, rating_count: 1 });
});

test(
  'of two concurrent reviews, one is stored and rated and the other is refused',
  { timeout: 30_000 },
  async () => {
    const parties = await createJobInStatus(controls, 'completed');
    const results = await Promise.allSettled(
      [1, 5].map((stars) => submitSampleReview(controls, parties.job, { stars })),
    );
    expect(results.flatMap((result) => result.reason?.reason ?? [])).toEqual(['already_reviewed']);
    const reviews = await controls.list({ collection: collections.reviews });
    expect(reviews).toHaveLength(1);
    expect(await controls.get(paths.pro(parties.pro.id))).toMatchObject({
      rating_avg: reviews[0].stars,
      rating_count: 1,
    });
  },
);

test('a job that is not completed cannot be reviewed', async () => {
  const { job } = await createJobInStatus(controls, 'finished');
  await expect(submitSampleReview(controls, job)).rejects.toMatchObject({ reason: 'job_not_completed' });
});

test('another customer cannot review the job', async () => {
  const { job } = await createJobInStatus(controls, 'completed');
  const customer = await controls.createUser('customer');
  await expect(submitSampleReview(controls, { ...job, customer_id: customer.id })).rejects.toMatchObject({
    reason: 'forbidden',
  });
});

test('hiding a review twice removes it from the rating once', async () => {
  const parties = await createJobInStatus(controls, 'completed');
  await controls.write({ [paths.pro(parties.pro.id)]: { rating_avg: 5, rating_count: 2, rating_sum: 10 } });
  await submitSampleReview(controls, parties.job, { stars: 1 });
  await runTransaction(dependencies, (transaction) => hideReview(transaction, parties.job.id));
  await runTransaction(dependencies, (transaction) => hideReview(transaction, parties.job.id));
  expect(await controls.get(paths.pro(parties.pro.id))).toMatchObject({ rating_avg: 5, rating_count: 2 });
});
